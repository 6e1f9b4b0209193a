// A worker's month with one employer, and the fields by which the attendance table finds it.
import { packed } from '../packed.js';
import { searchTermsOf } from '../searchTerms.js';
import { anomaliesOf, awaitsDecision } from './shifts.js';
import { LONGEST_SHIFT_MS } from './suspicion.js';

export const newTimesheet = ({ employerId, workerId, workerName }, month) => ({
    employerId,
    workerId,
    workerName,
    nameTerms: searchTermsOf(workerName),
    month,
    shifts: [],
    tallies: [],
    requests: [],
});

const startOf = (entry) => entry.inAt ?? entry.createdAt;

// A sheet's 'shifts', 'tallies' or 'requests', earliest first; with `date`, that day's.
export const entriesOf = (sheet, kind, date) =>
    (sheet?.[kind] ?? [])
        .filter((entry) => !date || entry.date === date)
        .sort((one, other) => startOf(one) - startOf(other));

export const entryIn = (entries, id) => entries?.find((entry) => entry.id === id);

// In place of the one with its id, or else at the end.
export const withEntry = (entries, entry) =>
    entryIn(entries, entry.id)
        ? entries.map((old) => (old.id === entry.id ? entry : old))
        : [...entries, entry];

// A form gives a worker one tally for a date, however often it is saved.
export const tallyIdOf = (formId, date) => `${formId}-${date}`;

export const isUnanswered = (request) => request.answer === null;

export const isAskedAbout = (sheet, date) => entriesOf(sheet, 'requests', date).length > 0;

// A query can ask an array for one value only, so each mix of day, site and flag has a mark of its own.
export const markOf = ({ date, siteId, flag }) => `${date?.slice(8) ?? ''}|${siteId ?? ''}|${flag ?? ''}`;

const flagsOf = (shift) => [
    ...(shift.outAt === null ? ['open'] : []),
    ...(anomaliesOf(shift).length > 0 ? ['odd'] : []),
];

export const marksOf = (kind, entry) => {
    const flags = [null, ...(kind === 'shifts' ? flagsOf(entry) : [])];
    return [null, entry.siteId].flatMap((siteId) => [
        markOf({ siteId }),
        ...flags.map((flag) => markOf({ date: entry.date, siteId, flag })),
    ]);
};

// From when the sheet needs the employer: at once (0), when its open shift lapses, or never (null).
const reviewAtOf = (shifts, requests) => {
    if (shifts.some(awaitsDecision) || requests.some(isUnanswered)) {
        return 0;
    }
    const open = shifts.find(({ outAt }) => outAt === null);
    return open ? open.inAt + LONGEST_SHIFT_MS : null;
};

// The stored fields that change when work is marked as paid, since paid work waits for nobody.
export const storedEntriesOf = ({ shifts, tallies, requests }) => ({
    ...packed({ shifts, tallies, requests }),
    reviewAt: reviewAtOf(shifts, requests),
});

// The stored fields that change with any entry.
export const storedWorkOf = (sheet) => {
    const marksIn = (kind) => sheet[kind].flatMap((entry) => marksOf(kind, entry));
    const open = sheet.shifts.find(({ outAt }) => outAt === null);
    return {
        ...storedEntriesOf(sheet),
        marks: [...new Set([...marksIn('shifts'), ...marksIn('tallies')])],
        // These tell last night's shift from a forgotten one. An index of the time with all the marks would
        // be rewritten whole at every punch.
        openSince: open?.inAt ?? null,
        openMarks: open ? [null, open.siteId].map((siteId) => markOf({ date: open.date, siteId })) : [],
    };
};

export const storedTimesheetOf = (sheet) => {
    const { shifts, tallies, requests, ...whose } = sheet;
    return { ...whose, ...storedWorkOf(sheet) };
};
