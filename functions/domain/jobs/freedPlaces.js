// A booking that is cancelled partway frees its place only from a date. A job's `freedFrom` has one date
// for each such place, the earliest first, and whoever takes it has that date as `placeFrom`.
import { addDays, laterOf } from '../dates.js';

const without = (dates, unwanted) => dates.filter((_, index) => index !== unwanted);

const freedOf = (job) => job.freedFrom ?? [];

const unusedPlacesOf = (job) => Math.max(0, job.headcount - job.hiredCount - freedOf(job).length);

// From when the next offer has a place, if that is not from the start. Open offers have the earlier ones.
export const nextPlaceFrom = (job) => freedOf(job)[job.offeredCount - unusedPlacesOf(job)];

export const hasPlaceBy = (job, date) => (nextPlaceFrom(job) ?? date) <= date;

// Nothing for a place that nobody has used.
const freeAfter = ({ startDate, endDate, placeFrom = '' }) =>
    endDate < startDate ? placeFrom : laterOf(addDays(endDate, 1), placeFrom);

// Terms that were cancelled once already move their place's date, unless someone has taken it.
export const freedAfterCancelling = (job, terms, endDate) => {
    const freed = freedOf(job);
    const own = terms.cancelled ? freed.indexOf(freeAfter(terms)) : freed.length;
    return own < 0
        ? freed
        : [...without(freed, own), freeAfter({ ...terms, endDate })].filter(Boolean).sort();
};

// A hire takes the last place to be free by its start, which leaves the longer ones for others.
export const placeFor = (job, startDate) => {
    const freed = freedOf(job);
    const fitting = freed.filter((date) => date <= startDate).length - 1;
    const taken = fitting < 0 && unusedPlacesOf(job) === 0 ? 0 : fitting;
    return { placeFrom: freed[taken], freedFrom: without(freed, taken) };
};
