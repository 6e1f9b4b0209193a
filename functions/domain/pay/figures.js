// What a worker has earned, owes and may ask for.
import { earningsOf, totalOf } from './earnings.js';
import { upTo } from './spans.js';
import { waitingShiftsOf } from './unpaid.js';

// `timesheets` are those of the crew record's `unpaidMonths`.
export const figuresOf = (crew, timesheets, today, now) => {
    const earnings = earningsOf(crew, timesheets, [upTo(today)]);
    const earnedFen = totalOf(earnings);
    const owedFen = totalOf(crew.owedAdvances);
    return {
        earnings,
        earnedFen,
        owedFen,
        capFen: Math.max(0, Math.floor(earnedFen / 2) - owedFen),
        waitingShifts: waitingShiftsOf(crew, timesheets, now),
    };
};

// What one date earned, paid or not, from the timesheet of its month.
export const earnedOn = (crew, timesheet, date) => {
    const valued = (options) =>
        totalOf(earningsOf(crew, [timesheet], [{ first: date, last: date }], options));
    return { amountFen: valued({ withPaid: true }), unpaidFen: valued() };
};
