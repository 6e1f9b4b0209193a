// Whether new work falls in the hours of a worker's other contracts. Only the worker's own phone asks
// this, so no employer learns of another.
import { addDays, datesFrom, laterOf } from '../dates.js';
import { shiftOn } from '../jobs/shiftHours.js';

// Shifts repeat each day, so if two runs of them ever meet, they meet in their first days together.
const firstClashOf = (wanted, held) => {
    const together = laterOf(wanted.startDate, held.startDate);
    const shiftsOf = (terms) =>
        datesFrom(addDays(together, -1), addDays(together, 1))
            .filter((date) => terms.startDate <= date && date <= terms.endDate)
            .map((date) => ({ date, ...shiftOn(terms, date) }));
    return shiftsOf(held).find((one) =>
        shiftsOf(wanted).some((other) => one.startAt < other.endAt && other.startAt < one.endAt),
    );
};

// `wanted` is a contract's values, and `crews` the worker's records. Returns the terms that clash,
// with their `companyName` and the first `date`.
export const clashOf = (wanted, employerId, crews) =>
    crews
        .filter((crew) => crew.employerId !== employerId)
        .flatMap(({ companyName, terms }) =>
            terms.map((held) => ({ ...held, companyName, date: firstClashOf(wanted, held)?.date })),
        )
        .find(({ date }) => date);
