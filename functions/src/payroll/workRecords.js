// Reads what pay is worked out from. `reader` is the database or a transaction.
import { crewIdOf, timesheetIdOf } from '../../domain/crew.js';
import { refuse } from '../../domain/refusal.js';
import { readDocs } from '../core/documents.js';

const WORK_FIELDS = ['month', 'packed'];

export const timesheetRefOf = (crew, month, { db }) => db.doc(`timesheets/${timesheetIdOf(crew.id, month)}`);

export const readCrews = async (reader, employerId, workerIds, { db }) => {
    const crews = await readDocs(
        reader,
        workerIds.map((workerId) => db.doc(`crew/${crewIdOf(employerId, workerId)}`)),
    );
    return crews.every((crew) => crew?.employerId === employerId) ? crews : refuse('not-found');
};

// For each crew record, the timesheets of its unpaid months.
export const readUnpaidTimesheets = async (reader, crews, server) => {
    const refs = crews.flatMap((crew) =>
        crew.unpaidMonths.map((month) => timesheetRefOf(crew, month, server)),
    );
    const timesheets = await readDocs(reader, refs, WORK_FIELDS);
    return crews.map(({ unpaidMonths }) => timesheets.splice(0, unpaidMonths.length).filter(Boolean));
};
