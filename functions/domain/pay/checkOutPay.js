// Which days of a contract with pay at check-out are paid by themselves, and why the others wait.
import { timeWorkedIn } from '../attendance/shifts.js';
import { awaitsReview, standingOf } from '../attendance/standing.js';
import { entriesOf } from '../attendance/timesheet.js';
import { termsOn } from '../crew.js';
import { HOUR_MS, MINUTE_MS } from '../dates.js';
import { earnedOn } from './figures.js';
import { isDatePaid } from './unpaid.js';

const MOST_SHORT_MS = 30 * MINUTE_MS;
export const MOST_OVER_MS = HOUR_MS;

// The first that holds is the reason. A run pays a suspect hourly shift, so one holds up its whole day.
const WAITS = {
    suspect: ({ doubted, hourly, short }) => doubted && (hourly || short),
    short: ({ short }) => short,
    over: ({ hourly, overMs }) => hourly && overMs > MOST_OVER_MS,
};

// Only the server knows of the last two: too little money, and an employer who may not pay.
export const WAIT_REASONS = [...Object.keys(WAITS), 'wallet', 'account'];

const paysAtCheckOut = (crew, date) => Boolean(termsOn(crew, date)?.payAtCheckOut);

export const waitingDaysOf = (crew) => crew.waitingDays ?? [];

export const waitingDayOn = (crew, date) => waitingDaysOf(crew).find((day) => day.date === date);

// The fields of a crew record with these days waiting.
export const waitingFieldsFor = (waitingDays) => ({
    waitingDays,
    waitReasons: [...new Set(waitingDays.map(({ reason }) => reason))],
});

// A check-in counts only on a day that waits, which it takes up again, as after a meal break.
export const makesPayDue = (crew, { date, outAt }) =>
    paysAtCheckOut(crew, date) && (outAt !== null || Boolean(waitingDayOn(crew, date)));

// Gives { date, amountFen, workedMs, shiftMs, reason }, with a null reason for a day to be paid now.
// Gives null while a shift is open, and when nothing is left to pay or to review.
export const judgeDay = (crew, timesheet, date) => {
    const shifts = entriesOf(timesheet, 'shifts', date);
    const doubted = shifts.some(awaitsReview);
    if (!paysAtCheckOut(crew, date) || shifts.some(({ outAt }) => outAt === null)) {
        return null;
    }
    const amountFen = earnedOn(crew, timesheet, date).unpaidFen;
    if (amountFen === 0 && (!doubted || isDatePaid(crew, timesheet, date))) {
        return null;
    }
    const { payType, shiftMs } = termsOn(crew, date);
    const workedMs = timeWorkedIn(shifts.filter((shift) => standingOf(shift) === 'ok'));
    const overMs = workedMs - shiftMs;
    const short = amountFen === 0 || overMs < -MOST_SHORT_MS;
    const facts = { doubted, short, overMs, hourly: payType === 'hourly' };
    const reason = Object.keys(WAITS).find((name) => WAITS[name](facts)) ?? null;
    return { date, amountFen, workedMs, shiftMs, reason };
};

// Every such day in the timesheets of the unpaid months, earliest first.
export const judgeDays = (crew, timesheets) =>
    timesheets
        .flatMap((timesheet) => {
            const unpaid = entriesOf(timesheet, 'shifts').filter(({ payslipId }) => !payslipId);
            return [...new Set(unpaid.map(({ date }) => date))].map((date) =>
                judgeDay(crew, timesheet, date),
            );
        })
        .filter(Boolean)
        .sort((one, other) => (one.date < other.date ? -1 : 1));
