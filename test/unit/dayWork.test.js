import { test } from 'node:test';
import { expect } from 'expect';
import { USUAL_JOB } from '../../dev/actors/hiring.js';
import { seededRandom } from '../../dev/seededRandom.js';
import { newShift } from '../../functions/domain/attendance/shifts.js';
import { addDays, chinaInstant, datesFrom, HOUR_MS } from '../../functions/domain/dates.js';
import { bookingFor } from '../../functions/domain/dayWork/booking.js';
import { firstDayToCancel } from '../../functions/domain/dayWork/cancelling.js';
import { clashOf } from '../../functions/domain/dayWork/clashes.js';
import { readCrewCode } from '../../functions/domain/dayWork/crewCode.js';
import { nextReminderAt } from '../../functions/domain/dayWork/reminders.js';
import { stillOwedOn } from '../../functions/domain/dayWork/stillOwed.js';
import { historyWith, NO_HISTORY, workRecordOf } from '../../functions/domain/dayWork/workRecord.js';
import { traceOf } from '../../functions/domain/pay/trace.js';
import { refusalOf } from '../support/outcomes.js';

const day = (number) => addDays('2027-02-28', number);
const at = (number, time) => chinaInstant(day(number), time);
const terms = (first, last, changes) => ({
    startDate: day(first),
    endDate: day(last),
    shiftStart: '08:00',
    shiftEnd: '17:00',
    ...changes,
});
const shift = (number, changes) => ({
    ...newShift({ date: day(number), inAt: at(number, '08:00') }),
    outAt: at(number, '17:00'),
    ...changes,
});

test('a booking takes the job’s days from the first that is still open', () => {
    const job = {
        ...USUAL_JOB,
        flexible: true,
        instantBooking: true,
        firstDate: day(2),
        lastDate: day(4),
        hiredCount: 0,
        offeredCount: 0,
    };
    const steady = { flexible: false, firstDate: null, lastDate: null };
    const holding = (...spans) => ({ crew: { terms: spans.map((span) => terms(...span)) } });
    for (const [changes, asked, outcome] of [
        [{}, { now: at(1, '12:00') }, day(2)],
        [{}, {}, day(2)],
        [{}, { fromTomorrow: true }, day(3)],
        [{}, { now: at(2, '08:01') }, day(3)],
        [{}, { now: at(4, '08:01') }, 'shift-begun'],
        [{}, { now: at(4, '08:01'), invited: true }, day(4)],
        [{}, { now: at(4, '17:01'), invited: true }, 'shift-begun'],
        [{}, holding([1, 2], [3, 3]), day(4)],
        [{}, holding([1, 4]), 'already-booked'],
        [{}, holding([3, 3]), 'already-booked'],
        [{}, holding([5, 5]), day(2)],
        [{ hiredCount: 4, offeredCount: 6 }, {}, 'places-held'],
        [{ hiredCount: 8, freedFrom: [day(3)] }, {}, day(2)],
        [{ hiredCount: 8, offeredCount: 1, freedFrom: [day(3)] }, {}, day(3)],
        [{ instantBooking: false }, {}, 'booking-closed'],
        [{ unlisted: true }, {}, 'booking-closed'],
        [steady, { invited: true, ...holding([1, 2]) }, day(3)],
        [steady, { invited: true, ...holding([1, 300]) }, 'already-booked'],
    ]) {
        const { values, obstacle } = bookingFor({ ...job, ...changes }, { now: at(2, '08:00'), ...asked });
        expect([changes, asked, obstacle ?? values.startDate]).toEqual([changes, asked, outcome]);
    }
});

test('two contracts clash exactly when they share an hour', () => {
    const random = seededRandom(9);
    const time = (hour) => `${String(hour % 24).padStart(2, '0')}:00`;
    const draw = () => {
        const [first, start, length] = [random.between(1, 8), random.between(0, 23), random.between(1, 14)];
        const drawn = terms(first, first + random.between(0, 4), {
            shiftStart: time(start),
            shiftEnd: time(start + length),
        });
        const hours = datesFrom(drawn.startDate, drawn.endDate).flatMap((date) =>
            Array.from({ length }, (_, hour) => chinaInstant(date) / HOUR_MS + start + hour),
        );
        return { ...drawn, hours };
    };
    for (let round = 0; round < 1000; round += 1) {
        const [wanted, held] = [draw(), draw()];
        const clash = clashOf(wanted, 'new', [{ employerId: 'other', terms: [held] }]);
        expect(Boolean(clash)).toBe(wanted.hours.some((hour) => held.hours.includes(hour)));
    }
});

test('the next reminder is two hours before a shift, even across midnight', () => {
    expect(nextReminderAt(terms(2, 3), at(1, '09:00'))).toBe(at(2, '06:00'));
    expect(nextReminderAt(terms(2, 3), at(2, '06:00'))).toBe(at(3, '06:00'));
    expect(nextReminderAt(terms(2, 3), at(3, '06:00'))).toBe(null);
    expect(nextReminderAt(terms(2, 3, { shiftStart: '01:00' }), at(1, '23:00'))).toBe(at(2, '23:00'));
});

test('only a worker who has not begun can cancel today', () => {
    const firstDay = (crew, role, time) => firstDayToCancel(crew, terms(1, 3), { role, now: at(2, time) });
    expect(firstDay({ lastWorkDate: day(1) }, 'seeker', '07:00')).toBe(day(2));
    expect(firstDay({ openShift: { date: day(2) } }, 'seeker', '07:50')).toBe(day(3));
    expect(firstDay({}, 'seeker', '08:01')).toBe(day(3));
    expect(firstDay({}, 'employer', '07:00')).toBe(day(3));
});

test('a crew code is read however it is typed or pasted', () => {
    for (const typed of [
        '123456789',
        ' 123 456-789',
        '１２３　４５６　７８９',
        '58同城邀请你入职：123 456 789',
    ]) {
        expect(readCrewCode(typed)).toBe('123456789');
    }
    for (const typed of ['', '12345678', '1234567890']) {
        expect(refusalOf(() => readCrewCode(typed))).toEqual({ reason: 'crew-code-incomplete' });
    }
});

test('a record counts each real day once, and jobs that ran to their end', () => {
    const doubtful = [
        shift(3, { verdict: 'reject' }),
        shift(4, { reasons: ['mocked'] }),
        shift(5, { outAt: at(5, '08:10') }),
    ];
    const timesheets = [
        { employerId: 'one', month: '2027-03', shifts: [shift(1), shift(2), ...doubtful] },
        {
            employerId: 'two',
            month: '2027-03',
            shifts: [shift(2)],
            tallies: [{ date: day(6), count: 5 }],
        },
    ];
    const employments = [
        terms(1, 1, { employerId: 'one', jobId: 'renewed' }),
        terms(2, 2, { employerId: 'one', jobId: 'renewed' }),
        terms(3, 5, { employerId: 'one', jobId: 'not worked' }),
        terms(2, 2, { employerId: 'two', jobId: 'left', ending: { by: 'seeker' } }),
        terms(6, 7, { employerId: 'two', jobId: 'not over' }),
    ];
    expect(workRecordOf(historyWith(NO_HISTORY, { timesheets, employments }, day(7)))).toEqual({
        daysWorked: 3,
        jobsCompleted: 1,
    });
});

test('work stays owed until a payslip shows it and its money has arrived', () => {
    const owed = (payType, wageFen, record) =>
        stillOwedOn(
            {
                employment: terms(1, 10, { id: 'e', payType, wageFen }),
                timesheets: [],
                advances: [],
                ...record,
            },
            day(40),
        ).totalFen;
    const work = [{ date: day(1), lastDate: day(4) }];
    const payslip = {
        id: 'p',
        netFen: 400,
        payoutStatus: 'paid',
        trace: traceOf([{ employmentId: 'e', payType: 'monthly', work }]),
    };
    expect(owed('monthly', 3100, { payslips: [payslip] })).toBe(600);
    expect(owed('monthly', 3100, { payslips: [{ ...payslip, payoutStatus: 'failed' }] })).toBe(1000);

    const timesheets = [{ shifts: [shift(1, { payslipId: 'p' }), shift(2, { payslipId: 'being made' })] }];
    const advance = {
        employmentId: 'e',
        status: 'approved',
        amountFen: 50,
        deductedFen: 0,
        writtenOffFen: 0,
    };
    const after = (payoutStatus) =>
        owed('daily', 200, { timesheets, payslips: [payslip], advances: [{ ...advance, payoutStatus }] });
    expect([after('paid'), after('failed')]).toEqual([150, 200]);
});
