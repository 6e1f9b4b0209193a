// A run's documents: the run, the draft that it points to, and that draft's parts and lines.
import { LIMITS } from '../../domain/limits.js';
import { packed } from '../../domain/packed.js';
import { draftPathOf, linesPathOf } from '../../domain/pay/runs.js';
import { refuse } from '../../domain/refusal.js';
import { searchTermsOf } from '../../domain/searchTerms.js';
import { readDocs, readOwnDoc, rowsOf } from '../core/documents.js';

export const runRefOf = (runId, { db }) => db.doc(`payrollRuns/${runId}`);

export const lineRefOf = (run, workerId, { db }) => db.doc(`${linesPathOf(run)}/${workerId}`);

export const partsOf = (run, { db }) => db.collection(`${draftPathOf(run)}/parts`);

export const readOwnRun = (reader, { employerId, runId }, server) =>
    readOwnDoc(reader, runRefOf(runId, server), employerId, 'employerId');

export const readOwnDraft = async (reader, target, server) => {
    const run = await readOwnRun(reader, target, server);
    return run.status === 'draft' ? run : refuse('run-confirmed');
};

export const readParts = async (run, stage, server) =>
    rowsOf(
        await partsOf(run, server)
            .where('stage', '==', stage)
            .select('workerIds', 'sums')
            .limit(LIMITS.workersPerRun)
            .get(),
    );

export const readLines = (run, workerIds, server) =>
    readDocs(
        server.db,
        workerIds.map((workerId) => lineRefOf(run, workerId, server)),
        ['packed', 'trace'],
    );

// The draft's screen sorts, searches and filters by the fields that are left open.
export const writeLine = (writer, run, { id, nameTerms, trace, ...line }, server) =>
    writer.set(lineRefOf(run, line.workerId, server), {
        workerName: line.workerName,
        payable: line.payable,
        flags: line.flags,
        nameTerms: searchTermsOf(line.workerName),
        trace,
        ...packed(line),
    });

export const addPart = (writer, run, workerIds, server) =>
    writer.create(partsOf(run, server).doc(), { workerIds, stage: 'drafted', undo: null });
