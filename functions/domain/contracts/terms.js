// How signing and ending change a crew record's terms, which never overlap.
import { addDays, latestOf } from '../dates.js';
import { refuse } from '../refusal.js';

const hasDays = ({ startDate, endDate }) => startDate <= endDate;

const cutAt = (terms, lastDate) => (terms.endDate > lastDate ? { ...terms, endDate: lastDate } : terms);

// A record always keeps one entry, so that it can name the job of someone who never began.
const thoseWithDays = (allTerms) =>
    allTerms.some(hasDays) ? allTerms.filter(hasDays) : allTerms.slice(0, 1);

const overlap = (one, other) => one.startDate <= other.endDate && other.startDate <= one.endDate;

export const lastDateOfTerms = (allTerms) => latestOf(allTerms.map(({ endDate }) => endDate));

// In force, or still to come.
export const isActive = (terms, today) => hasDays(terms) && terms.endDate >= today;

// On the last day there is nothing left to cut short.
export const canEndEarly = (crew, terms, today) => isActive(terms, today) && crew.lastDate > today;

// Work that is done or paid keeps its rate. Null when there is none.
export const earliestStartFor = (crew) => {
    const settled = latestOf([crew.lastWorkDate, crew.openShift?.date, crew.lastPaidDate]);
    return settled && addDays(settled, 1);
};

export const earliestEndFor = (crew, today) => latestOf([today, crew.lastPaidDate]);

// New terms replace the last ones to have begun by their start date.
export const termsReplacedFrom = (crew, date) =>
    crew.terms.filter(({ startDate }) => startDate <= date).pop() ?? crew.terms[0];

// New terms keep the place on the job of those that they replace. A cancelled booking gave its place back.
const placeAfter = ({ cancelled, placeless, placeFrom } = {}) =>
    cancelled || placeless ? { placeless: true } : placeFrom && { placeFrom };

// `replaces` is the id of the employment that ends the day before, if any.
export const termsAfterSigning = (crew, added, { replaces, today }) => {
    const { workerName } = crew;
    const earliest = earliestStartFor(crew);
    if (added.endDate < today) {
        refuse('term-over', { field: 'endDate' });
    }
    const kept = crew.terms
        .map((terms) =>
            terms.employmentId === replaces ? cutAt(terms, addDays(added.startDate, -1)) : terms,
        )
        .filter(hasDays);
    const clash = kept.find((terms) => overlap(terms, added));
    if (clash) {
        refuse('terms-overlap', { workerName, startDate: clash.startDate, endDate: clash.endDate });
    }
    if (earliest && added.startDate < earliest) {
        refuse('start-too-early', { field: 'startDate', workerName, earliest });
    }
    const signed = {
        ...added,
        ...placeAfter(crew.terms.find(({ employmentId }) => employmentId === replaces)),
    };
    return [...kept, signed].sort((one, other) => (one.startDate < other.startDate ? -1 : 1));
};

// Terms that would have begun after the last date end with the rest.
export const termsAfterEnding = (crew, lastDate, today) => {
    const earliest = earliestEndFor(crew, today);
    if (lastDate < earliest) {
        refuse('end-too-early', { field: 'lastDate', earliest });
    }
    if (lastDate > crew.lastDate) {
        refuse('ends-sooner', { field: 'lastDate', lastDate: crew.lastDate });
    }
    return thoseWithDays(crew.terms.map((terms) => cutAt(terms, lastDate)));
};

// Ends one employment, and leaves the others as they are.
export const termsAfterCancelling = (crew, employmentId, lastDate) =>
    thoseWithDays(
        crew.terms.map((terms) =>
            terms.employmentId === employmentId ? { ...cutAt(terms, lastDate), cancelled: true } : terms,
        ),
    );
