// A span is a run of dates, { first, last }, with both ends included.
import { addDays, addMonths, earlierOf, laterOf, monthOf } from '../dates.js';

const BEFORE_ALL_WORK = '2000-01-01';

const hasDays = ({ first, last }) => first <= last;

export const upTo = (last) => ({ first: BEFORE_ALL_WORK, last });

export const covers = (spans, date) => spans.some(({ first, last }) => first <= date && date <= last);

export const within = (spans, bounds) =>
    spans
        .map(({ first, last }) => ({
            first: laterOf(first, bounds.first),
            last: earlierOf(last, bounds.last),
        }))
        .filter(hasDays);

const around = (span, hole) =>
    [
        { first: span.first, last: earlierOf(span.last, addDays(hole.first, -1)) },
        { first: laterOf(span.first, addDays(hole.last, 1)), last: span.last },
    ].filter(hasDays);

export const without = (spans, holes) =>
    holes.reduce((left, hole) => left.flatMap((span) => around(span, hole)), spans);

// In order, with those that touch or overlap made one.
export const joined = (spans) => {
    const result = [];
    for (const { first, last } of [...spans].sort((one, other) => (one.first < other.first ? -1 : 1))) {
        const previous = result[result.length - 1];
        if (previous && first <= addDays(previous.last, 1)) {
            previous.last = laterOf(previous.last, last);
        } else {
            result.push({ first, last });
        }
    }
    return result;
};

export const payMonthOf = (date, startDay = 1) => {
    const day = String(startDay).padStart(2, '0');
    const month = addMonths(monthOf(date), date.slice(8) < day ? -1 : 0);
    return { first: `${month}-${day}`, last: addDays(`${addMonths(month, 1)}-${day}`, -1) };
};
