import { test } from 'node:test';
import { expect } from 'expect';
import { newShift } from '../../functions/domain/attendance/shifts.js';
import { newCrewRecord } from '../../functions/domain/crew.js';
import { addDays, chinaInstant, datesFrom, HOUR_MS } from '../../functions/domain/dates.js';
import { LIMITS } from '../../functions/domain/limits.js';
import { shareOf } from '../../functions/domain/money.js';
import { sumOf } from '../../functions/domain/numbers.js';
import { advanceStateOf, approvedStatusOf } from '../../functions/domain/pay/advances.js';
import { crewChangesForPayslip } from '../../functions/domain/pay/claim.js';
import { earningsOf, totalOf } from '../../functions/domain/pay/earnings.js';
import { earnedOn, figuresOf } from '../../functions/domain/pay/figures.js';
import { draftLineOf, recheckLine, workIn } from '../../functions/domain/pay/lines.js';
import { netOf, owedAfter } from '../../functions/domain/pay/net.js';
import { confirmedStatusOf } from '../../functions/domain/pay/runs.js';
import { payMonthOf, upTo } from '../../functions/domain/pay/spans.js';
import { earningsIn, traceOf } from '../../functions/domain/pay/trace.js';
import { canMend, isDatePaid, mayStillEarn } from '../../functions/domain/pay/unpaid.js';
import { fc, forAll } from '../support/property.js';

const day = (number) => addDays('2027-02-28', number);

const termsOf = (payType, wageFen, changes) => ({
    employmentId: 'e',
    jobTitle: '木工',
    payType,
    wageFen,
    startDate: day(1),
    endDate: '2029-02-28',
    monthStartDay: 1,
    ...changes,
});

const crewOn = (payType, wageFen, changes) => ({
    ...newCrewRecord({ workerId: 'w', workerName: '王建国' }),
    terms: [termsOf(payType, wageFen)],
    ...changes,
});

const shift = (number, changes, lengthMs = 8 * HOUR_MS) => {
    const inAt = chinaInstant(day(number), '08:00');
    return { ...newShift({ date: day(number), inAt }), outAt: inAt + lengthMs, ...changes };
};

const withIds = (entries) => entries.map((entry, index) => ({ ...entry, id: String(index) }));

const sheet = (shifts, tallies = []) => ({
    month: '2027-03',
    shifts: withIds(shifts),
    tallies: withIds(tallies),
});

const SUSPECT = { reasons: ['accuracy'] };

// A shift of 8 hours: what it earns at ¥25 an hour, at ¥280 a day, and whether its month stays open.
const STANDINGS = [
    ['ok', {}, 20000, 28000, true],
    ['suspect', SUSPECT, 20000, 0, true],
    ['approved', { ...SUSPECT, held: true, verdict: 'approve' }, 20000, 28000, true],
    ['held', { ...SUSPECT, held: true }, 0, 0, true],
    ['missed', { reasons: ['missed-out'] }, 0, 0, true],
    ['open', { outAt: null }, 0, 0, true],
    ['rejected', { verdict: 'reject' }, 0, 0, false],
    ['evidence', { evidence: true }, 0, 0, false],
    ['paid', { payslipId: 'p' }, 0, 0, false],
];

for (const [name, changes, hourlyFen, dailyFen, staysOpen] of STANDINGS) {
    test(`a shift that is ${name} has ${hourlyFen} fen to come by the hour, and ${dailyFen} by the day`, () => {
        const timesheet = sheet([shift(1, changes)]);
        const crews = [crewOn('hourly', 2500), crewOn('daily', 28000)];
        expect(crews.map((crew) => figuresOf(crew, [timesheet], day(1)).earnedFen)).toEqual([
            hourlyFen,
            dailyFen,
        ]);
        expect(crews.map((crew) => mayStillEarn(crew, timesheet))).toEqual([staysOpen, staysOpen]);
    });
}

test('a second shift on a paid date earns by the hour, and not by the day', () => {
    const timesheet = sheet([shift(1, { payslipId: 'p' }), shift(1)]);
    const [hourly, daily] = [crewOn('hourly', 2500), crewOn('daily', 28000)];
    expect(earnedOn(hourly, timesheet, day(1))).toEqual({ amountFen: 40000, unpaidFen: 20000 });
    expect(earnedOn(daily, timesheet, day(1))).toEqual({ amountFen: 28000, unpaidFen: 0 });
    expect([hourly, daily].map((crew) => isDatePaid(crew, timesheet, day(1)))).toEqual([false, true]);
    expect(mayStillEarn(daily, timesheet)).toBe(false);
});

test('each date earns by the contract in force on it', () => {
    const terms = [
        termsOf('piece', 35, { endDate: day(2) }),
        termsOf('monthly', 310000, { employmentId: 'f', startDate: day(3), endDate: day(5) }),
    ];
    const tallies = [1, 3].map((number) => ({ date: day(number), count: 100, payslipId: null }));
    expect(
        figuresOf(crewOn('', 0, { terms }), [sheet([shift(1)], tallies), null], day(9)).earnings,
    ).toMatchObject([
        { payType: 'piece', quantity: 100, amountFen: 3500 },
        { payType: 'monthly', quantity: 3, amountFen: 30000 },
    ]);
});

test('the cap is half of what is earned, rounded down, less what is owed, and never below zero', () => {
    const capOwing = (amountFen) =>
        figuresOf(
            crewOn('daily', 1001, { owedAdvances: [{ amountFen }] }),
            [sheet([shift(1), shift(2)])],
            day(1),
        ).capFen;
    expect([0, 499, 501].map(capOwing)).toEqual([500, 1, 0]);
});

test('a line takes back pay up to the last period end, and only points out what lies between', () => {
    const crew = crewOn('monthly', 310000, {
        lastPeriodEnd: day(5),
        paidSpans: [{ first: day(3), last: day(5) }],
    });
    expect(draftLineOf(crew, [], { periodStart: day(10), periodEnd: day(12), today: day(11) })).toMatchObject(
        {
            workFen: 50000,
            backPayFen: 20000,
            earlierFen: 40000,
            earlierFrom: day(6),
            flags: ['earlier', 'back-pay', 'ahead'],
        },
    );
});

test('a shift with no check-out is pointed out once it has lapsed, on the draft and in the Wallet', () => {
    const [crew, open] = [crewOn('daily', 28000), shift(1, { outAt: null })];
    const after = (hours) => {
        const [timesheets, today, now] = [[sheet([open])], day(2), open.inAt + hours * HOUR_MS];
        const line = draftLineOf(crew, timesheets, { periodStart: today, periodEnd: today, today, now });
        return [line.flags, figuresOf(crew, timesheets, today, now).waitingShifts.length];
    };
    expect(after(16)).toEqual([[], 0]);
    expect(after(17)).toEqual([['unreviewed'], 1]);
});

test('an addition mends only a paid date on which no shift still waits', () => {
    const mends = (...shifts) => canMend(crewOn('hourly', 2500), sheet(shifts), day(1), chinaInstant(day(3)));
    const paid = shift(1, { payslipId: 'p' });
    expect([mends(shift(1)), mends(paid), mends(paid, shift(2, { held: true }))]).toEqual([
        false,
        true,
        true,
    ]);
    for (const waiting of [{ held: true }, { reasons: ['missed-out'] }, { outAt: null }]) {
        expect(mends(paid, shift(1, waiting))).toBe(false);
    }
});

const REJECTED = { verdict: 'reject' };

// After a draft of one shift on 1 March: the shifts and the crew record now, and whether the line holds.
const SINCE_THE_DRAFT = [
    ['hourly', 'more work', [shift(1), shift(1), shift(2)], {}, true],
    ['hourly', 'a shorter shift', [shift(1, {}, HOUR_MS)], {}, false],
    ['hourly', 'another shift in its place', [shift(1, REJECTED), shift(1)], {}, false],
    ['hourly', 'another payslip', [shift(1)], { payslipCount: 1 }, false],
    ['hourly', 'an advance', [shift(1)], { owedAdvances: [{ amountFen: 1 }] }, false],
    ['daily', 'more work', [shift(1), shift(2)], {}, true],
    ['daily', 'another shift in its place', [shift(1, REJECTED), shift(1)], {}, true],
    ['daily', 'a rejection', [shift(1, REJECTED), shift(2)], {}, false],
    ['monthly', 'an earlier last day', [], { terms: [termsOf('monthly', 3100, { endDate: day(2) })] }, false],
];

for (const [payType, name, shifts, changes, holds] of SINCE_THE_DRAFT) {
    test(`after ${name}, a line of ${payType} pay ${holds ? 'holds' : 'is stale'}`, () => {
        const line = draftLineOf(crewOn(payType, 3100), [sheet([shift(1)])], {
            periodStart: day(1),
            periodEnd: day(7),
            today: day(1),
        });
        expect(recheckLine(line, crewOn(payType, 3100, changes), [sheet(shifts)]) !== null).toBe(holds);
    });
}

test('a run and an advance take their status from their payouts', () => {
    const runs = [
        [1, 1],
        [3, 0],
        [2, 1],
        [0, 3],
    ].map(([paidCount, failedCount]) => ({ count: 3, paidCount, failedCount }));
    expect(runs.map(confirmedStatusOf)).toEqual(['paying', 'paid', 'partial', 'failed']);
    const advances = [
        ['failed', 9],
        ['paid', 8],
        ['paid', 9],
    ].map(([payoutStatus, deductedFen]) => ({ amountFen: 9, payoutStatus, deductedFen }));
    expect(advances.map(approvedStatusOf)).toEqual(['approved', 'paid', 'repaid']);
    expect(
        [{ cancelled: true }, advances[0], { writtenOffFen: 1 }, { status: 'paid' }].map(advanceStateOf),
    ).toEqual(['cancelled', 'failed', 'written-off', 'paid']);
});

const wages = fc.integer({ min: 1, max: LIMITS.wageFen });

test('hourly pay is rounded once, its shifts add up to it, and the trace gives all of that back', () =>
    forAll(wages, fc.array(fc.nat(16 * HOUR_MS), { minLength: 1, maxLength: 31 }), (wageFen, lengths) => {
        const timesheet = sheet(lengths.map((lengthMs, index) => shift(index + 1, {}, lengthMs)));
        const earnings = earningsOf(crewOn('hourly', wageFen), [timesheet], [upTo(day(31))]);
        const wholeFen = shareOf(wageFen, sumOf(lengths, Number), HOUR_MS);
        expect([totalOf(earnings), totalOf(workIn(earnings))]).toEqual([wholeFen, wholeFen]);
        expect(earningsIn({ trace: traceOf(earnings) })).toEqual(earnings);
    }));

test('a pay month paid in any parts, in any order and overlapping, pays the wage exactly', () =>
    forAll(
        wages,
        fc.integer({ min: 1, max: 28 }),
        fc.nat(400),
        fc.array(fc.tuple(fc.nat(27), fc.nat(27))),
        (wageFen, monthStartDay, offset, parts) => {
            const month = payMonthOf(day(40 + offset), monthStartDay);
            const dates = datesFrom(month.first, month.last);
            let crew = crewOn('', 0, { terms: [termsOf('monthly', wageFen, { monthStartDay })] });
            let paidFen = 0;
            for (const span of [
                ...parts.map(([from, to]) => ({ first: dates[from], last: dates[to] })),
                month,
            ]) {
                const earnings = earningsOf(crew, [], [span]);
                paidFen += totalOf(earnings);
                crew = { ...crew, ...crewChangesForPayslip(crew, [], { earnings, repayments: [] }) };
            }
            expect({ paidFen, spans: crew.paidSpans, lastPaidDate: crew.lastPaidDate }).toEqual({
                paidFen: wageFen,
                spans: [month],
                lastPaidDate: month.last,
            });
        },
    ));

test('advances come off after deductions, oldest first, and none is lost or taken twice', () =>
    forAll(
        fc.nat(9000),
        fc.nat(9000),
        fc.array(fc.integer({ min: 1, max: 4000 })),
        (workFen, deductFen, amounts) => {
            fc.pre(deductFen <= workFen + 500);
            const owed = amounts.map((amountFen, advanceId) => ({ advanceId, amountFen }));
            const net = netOf(
                { workFen, additions: [{ amountFen: 500 }], deductions: [{ amountFen: deductFen }] },
                owed,
            );
            const left = owedAfter(owed, net.repayments);
            expect(net.netFen).toBe(Math.max(0, workFen + 500 - deductFen - totalOf(owed)));
            expect(net.grossFen).toBe(net.netFen + net.otherDeductFen + net.advanceDeductFen);
            expect(totalOf(left)).toBe(totalOf(owed) - net.advanceDeductFen);
            expect(left.slice(1)).toEqual(owed.slice(owed.length - left.length + 1));
        },
    ));
