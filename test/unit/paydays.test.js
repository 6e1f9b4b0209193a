import { test } from 'node:test';
import { expect } from 'expect';
import { earningsOf, totalOf } from '../../functions/domain/pay/earnings.js';
import { fundingOf } from '../../functions/domain/pay/jobHolds.js';
import { duesOf, payPeriodOf } from '../../functions/domain/pay/paydays.js';
import { accountOf, payRecordOf } from '../../functions/domain/pay/payRecord.js';
import { billOf, coverOf } from '../../functions/domain/pay/wageBill.js';

test('work falls due on the payday that its contract names', () => {
    for (const [payCycle, payday, monthStartDay, date, due] of [
        ['day', null, 1, '2027-02-28', '2027-03-01'],
        ['week', 5, 1, '2027-03-01', '2027-03-12'],
        ['week', 1, 1, '2027-03-07', '2027-03-08'],
        ['week', 7, 1, '2027-03-07', '2027-03-14'],
        ['month', 10, 1, '2027-12-05', '2028-01-10'],
        ['month', 1, 1, '2027-03-31', '2027-04-01'],
        ['month', 28, 26, '2027-03-25', '2027-03-28'],
        ['month', 25, 26, '2027-03-25', '2027-04-25'],
        ['month', 10, 26, '2027-03-26', '2027-05-10'],
    ]) {
        expect([date, payPeriodOf({ payCycle, payday, monthStartDay }, date).payday]).toEqual([date, due]);
    }
});

test('a monthly wage that is paid weekly is shared among its paydays, and an advance covers the earliest', () => {
    const terms = { employmentId: 'a', payType: 'monthly', wageFen: 310001, payCycle: 'week', payday: 5 };
    const crew = { terms: [{ ...terms, startDate: '2027-03-01', endDate: '2027-12-31' }], paidSpans: [] };
    const earnings = earningsOf(crew, [], [{ first: '2027-03-20', last: '2027-04-02' }]);
    expect(totalOf(duesOf(crew, earnings, 0))).toBe(totalOf(earnings));
    expect(duesOf(crew, earnings, 25000)).toEqual([
        { payday: '2027-04-02', first: '2027-03-22', last: '2027-03-28', amountFen: 65000 },
        { payday: '2027-04-09', first: '2027-03-29', last: '2027-04-02', amountFen: 30000 + 20667 },
    ]);
});

test('a record shows 100% only for all, and overdue wages even for a new employer', () => {
    const paid = { paid: true, dues: [] };
    const owed = (payday) => ({ paid: false, dues: [{ payday, amountFen: 1 }] });
    const recordOf = (...accounts) =>
        Object.values(payRecordOf(accounts, { onTimeFen: 1e6, lateFen: 0 }, '2027-09-01'));
    expect(recordOf(paid, paid, paid, paid, paid, owed('2027-09-01'))).toEqual([5, 100, false]);
    expect(recordOf(paid, paid, paid, paid, owed('2027-08-31'))).toEqual([4, 99, true]);
    expect(recordOf(paid, paid, paid, paid, owed('2027-01-01'))).toEqual([4, null, true]);
});

test('a suspect day that nobody reviews falls due, and a rejected one does not', () => {
    const terms = {
        payType: 'daily',
        wageFen: 20000,
        payCycle: 'day',
        startDate: '2027-03-01',
        endDate: '2027-03-02',
    };
    const crew = { terms: [terms], paidSpans: [], owedAdvances: [] };
    const late = { inAt: 0, outAt: 1, reasons: ['late'] };
    const shifts = [
        { ...late, date: '2027-03-01' },
        { ...late, date: '2027-03-02', verdict: 'reject' },
    ];
    expect(accountOf(crew, [{ shifts }], '2027-03-09').dues).toMatchObject([
        { payday: '2027-03-02', amountFen: 20000 },
    ]);
});

test('an hourly night job’s bill is its places × days × hours, with one to spare, × rate', () => {
    const job = { payType: 'hourly', payFen: 2501, shiftStart: '20:30', shiftEnd: '05:00', headcount: 3 };
    expect(billOf(coverOf({ ...job, firstDate: '2027-02-28', lastDate: '2027-03-01' }))).toBe(3 * 2 * 23760);
});

test('a payment draws no more than is asked, is left or is to be paid, whatever a job’s id', () => {
    const jobHolds = ['constructor', 'a', 'b'].map((jobId) => ({ jobId, leftFen: 100 }));
    const after = (fen) => {
        const funding = fundingOf({ jobHolds }, fen, { a: 150, b: 60 });
        return [...funding.jobHolds.map(({ leftFen }) => leftFen), funding.fromBalanceFen];
    };
    expect([after(300), after(120)]).toEqual([
        [100, 0, 40, 140],
        [100, 0, 80, 0],
    ]);
});
