// Reads what pay is worked out from. `reader` is the database or a transaction.
import { crewIdOf, timesheetIdOf } from '../../domain/crew.js';
import { refuse } from '../../domain/refusal.js';
import { dataOf, readDocs } from '../core/documents.js';

const WORK_FIELDS = ['month', 'packed'];

// All that drafting and claiming need of a crew record.
export const CREW_PAY_FIELDS = [
    'employerId',
    'workerId',
    'workerName',
    'packedTerms',
    'lastDate',
    'siteIds',
    'unpaidMonths',
    'lastPaidDate',
    'lastPeriodEnd',
    'paidSpans',
    'payslipCount',
    'owedAdvances',
    'drawn',
    'waitingDays',
    'waitReasons',
];

export const timesheetRefOf = (crew, month, { db }) => db.doc(`timesheets/${timesheetIdOf(crew.id, month)}`);

export const readCrews = async (reader, employerId, workerIds, { db }, fields) => {
    const crews = await readDocs(
        reader,
        workerIds.map((workerId) => db.doc(`crew/${crewIdOf(employerId, workerId)}`)),
        fields,
    );
    return crews.every((crew) => crew?.employerId === employerId) ? crews : refuse('not-found');
};

// Resolves to what `work(crew, timesheets, index)` makes of each crew record and its unpaid months. They are
// unpacked one worker at a time: a whole chunk's shifts would outlive several rounds of garbage collection.
export const withUnpaidTimesheets = async (reader, crews, work, server) => {
    const refs = crews.flatMap((crew) =>
        crew.unpaidMonths.map((month) => timesheetRefOf(crew, month, server)),
    );
    const stored = refs.length === 0 ? [] : await reader.getAll(...refs, { fieldMask: WORK_FIELDS });
    return crews.map((crew, index) =>
        work(crew, stored.splice(0, crew.unpaidMonths.length).map(dataOf).filter(Boolean), index),
    );
};

export const readUnpaidTimesheets = (reader, crews, server) =>
    withUnpaidTimesheets(reader, crews, (crew, timesheets) => timesheets, server);
