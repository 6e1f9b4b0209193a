// A timesheet summed up by day and by month, for the calendar and the table.
import { datesFrom, earlierOf, laterOf, lastDateOf } from '../dates.js';
import { sumOf } from '../numbers.js';
import { earningsOf, totalOf } from '../pay/earnings.js';
import { earnedOn } from '../pay/figures.js';
import { anomaliesOf, lengthOf, needsEmployer, overlapOf, takesTime, timeWorkedIn } from './shifts.js';
import { entriesOf, isUnanswered, withEntry } from './timesheet.js';

const KINDS = ['shifts', 'tallies', 'requests'];

export const datesOfMonth = (month) => datesFrom(`${month}-01`, lastDateOf(month));

// Shifts, tallies and requests together, each with its `kind`.
export const everythingOn = (sheet, date) =>
    KINDS.flatMap((kind) => entriesOf(sheet, kind, date).map((entry) => ({ ...entry, kind })));

const WAITS = { shifts: needsEmployer, tallies: () => false, requests: isUnanswered };

export const waitingOn = (sheet, now, date) =>
    everythingOn(sheet, date).filter((entry) => WAITS[entry.kind](entry, now));

// The work of a whole sheet, or of one date or site.
export const workIn = (sheet, { date, siteId } = {}) => {
    const shifts = entriesOf(sheet, 'shifts', date).filter((shift) => !siteId || shift.siteId === siteId);
    const tallies = siteId ? [] : entriesOf(sheet, 'tallies', date).filter(({ count }) => count > 0);
    return {
        dates: [...new Set([...shifts.filter(takesTime), ...tallies].map((entry) => entry.date))],
        timeMs: timeWorkedIn(shifts),
        pieces: sumOf(tallies, ({ count }) => count),
        anomalies: shifts.filter((shift) => anomaliesOf(shift).length > 0).length,
    };
};

// The first that holds is the day's state.
const STATES = {
    review: ({ sheet, date, now }) => waitingOn(sheet, now, date).length > 0,
    open: ({ sheet, date }) => entriesOf(sheet, 'shifts', date).some(({ outAt }) => outAt === null),
    unpaid: ({ unpaidFen }) => unpaidFen > 0,
    paid: ({ amountFen }) => amountFen > 0,
    nothing: ({ sheet, date }) => everythingOn(sheet, date).length > 0,
};

export const dayOf = (crew, sheet, date, { now, today }) => {
    const earned = earnedOn(crew, sheet, date);
    // A day of monthly pay that is still to come shows only if it was paid in advance.
    const pay = date > today && earned.unpaidFen > 0 ? { amountFen: 0, unpaidFen: 0 } : earned;
    const state = Object.keys(STATES).find((name) => STATES[name]({ sheet, date, now, ...pay }));
    return { date, state, ...pay, ...workIn(sheet, { date }) };
};

export const earnedInMonth = (crew, sheet, month, today) => {
    const last = earlierOf(lastDateOf(month), laterOf(today, crew.lastPaidDate ?? today));
    return totalOf(earningsOf(crew, [sheet], [{ first: `${month}-01`, last }], { withPaid: true }));
};

// What a shift's date would earn under a verdict.
export const earnedIf = (verdict, crew, sheet, shift) => {
    const shifts = withEntry(sheet.shifts, { ...shift, verdict, evidence: false });
    return earnedOn(crew, { ...sheet, shifts }, shift.date).amountFen;
};

// The shift that a request is about: the one it names, one that its times overlap, or one with no end.
export const shiftAskedAbout = (request, shifts) =>
    shifts.find(({ id }) => id === request.shiftId) ??
    shifts.find((shift) => request.inAt && request.outAt && overlapOf(request, [shift]) > 0) ??
    shifts.find((shift) => takesTime(shift) && lengthOf(shift) === 0);
