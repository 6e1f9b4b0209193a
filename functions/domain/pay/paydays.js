// When a contract says that work is to be paid. Wages are on time until the end of their payday.
import { addDays, daysBetween, earlierOf, weekdayOf } from '../dates.js';
import { shareOf } from '../money.js';
import { payMonthOf } from './spans.js';

// Each gives the `last` date of the pay period that holds a date, and that period's `payday`.
const CYCLES = {
    day: (terms, date) => ({ last: date, payday: addDays(date, 1) }),
    week({ payday }, date) {
        const last = addDays(date, 6 - weekdayOf(date));
        return { last, payday: addDays(last, payday) };
    },
    month({ payday, monthStartDay }, date) {
        const { last } = payMonthOf(date, monthStartDay ?? 1);
        return { last, payday: addDays(payMonthOf(last, payday).last, 1) };
    },
};

export const payPeriodOf = (terms, date) => CYCLES[terms.payCycle](terms, date);

// A stretch of monthly pay can span several paydays, and is then shared out by its days.
const duesUnder = (terms, work) => {
    const dues = [];
    let period = { last: '' };
    for (const { date, lastDate = date, quantity, amountFen } of work) {
        let sharedFen = 0;
        for (let first = date; first; first = period.last < lastDate && addDays(period.last, 1)) {
            if (first > period.last) {
                period = payPeriodOf(terms, first);
                dues.push({ payday: period.payday, first, amountFen: 0 });
            }
            const due = dues[dues.length - 1];
            due.last = earlierOf(lastDate, period.last);
            const soFarFen =
                due.last === lastDate
                    ? amountFen
                    : shareOf(amountFen, daysBetween(date, due.last) + 1, quantity);
            due.amountFen += soFarFen - sharedFen;
            sharedFen = soFarFen;
        }
    }
    return dues;
};

export const byPayday = (one, other) => Number(one.payday > other.payday) - Number(one.payday < other.payday);

// A worker's earnings as [{ payday, first, last, amountFen }], earliest first. What was advanced counts
// as paid already, against the earliest.
export const duesOf = (crew, earnings, advancedFen) => {
    let restFen = advancedFen;
    return earnings
        .flatMap(({ employmentId, work }) =>
            duesUnder(
                crew.terms.find((terms) => terms.employmentId === employmentId),
                work,
            ),
        )
        .sort(byPayday)
        .map((due) => {
            const coveredFen = Math.min(restFen, due.amountFen);
            restFen -= coveredFen;
            return { ...due, amountFen: due.amountFen - coveredFen };
        })
        .filter(({ amountFen }) => amountFen > 0);
};

export const overdueAmong = (dues, today) => dues.filter(({ payday }) => payday < today);
