// The one way that assignments change: in step with their course, and with the alert that the change calls for.
import { isDeepStrictEqual } from 'node:util';
import pMap from 'p-map';
import { chinaDate } from '../../domain/dates.js';
import { sumOf } from '../../domain/numbers.js';
import { alertKindFor, assignmentIdOf, inStepWith } from '../../domain/training/assignments.js';
import { addAlert } from '../alerts/addAlert.js';
import { pagesOf, readDocs } from '../core/documents.js';

export const WORKERS_AT_ONCE = 200;
const CHUNKS_AT_ONCE = 4;

export const assignmentRef = (db, courseId, workerId) =>
    db.doc(`courseAssignments/${assignmentIdOf(courseId, workerId)}`);

export const assignmentsIn = (db, courseId) =>
    db.collection('courseAssignments').where('courseId', '==', courseId);

// `workers` are rows with a `workerId`. `revise` gets { assignment, worker, course, today } and returns
// the changes, or nothing to leave that worker alone. Resolves to how many workers were alerted.
export const reviseAssignments = (courseId, workers, revise, server) => {
    const { db, clock } = server;
    const today = chinaDate(clock.now());
    const refs = workers.map(({ workerId }) => assignmentRef(db, courseId, workerId));

    return db.runTransaction(async (transaction) => {
        const [course, ...assignments] = await readDocs(transaction, [
            db.doc(`courses/${courseId}`),
            ...refs,
        ]);
        let alerted = 0;
        assignments.forEach((assignment, index) => {
            const { id, ...before } = assignment ?? {};
            const changes = revise({ assignment, worker: workers[index], course, today });
            const after = changes ? inStepWith(course, { ...before, ...changes }) : before;
            if (isDeepStrictEqual(before, after)) {
                return;
            }
            transaction.set(refs[index], after);
            const kind = alertKindFor(before, after, today);
            if (kind) {
                const { workerId, courseTitle, companyName, dueDate } = after;
                const params = { courseId, courseTitle, companyName, dueDate };
                addAlert(transaction, { to: workerId, kind, key: [courseId, today], params }, server);
                alerted += 1;
            }
        });
        return alerted;
    });
};

// `chunks` of workers may still be being read.
export const reviseInChunks = async (courseId, chunks, revise, server) => {
    const reviseChunk = async (workers) => ({
        count: workers.length,
        alerted: await reviseAssignments(courseId, workers, revise, server),
    });
    const done = await pMap(chunks, reviseChunk, { concurrency: CHUNKS_AT_ONCE });
    return { count: sumOf(done, ({ count }) => count), alerted: sumOf(done, ({ alerted }) => alerted) };
};

// With a `status`, only the assignments that have it.
export const reviseWholeCourse = async ({ courseId, status }, revise, server) => {
    const all = assignmentsIn(server.db, courseId).select('workerId');
    const chunks = pagesOf(status ? all.where('status', '==', status) : all, WORKERS_AT_ONCE);
    return (await reviseInChunks(courseId, chunks, revise, server)).alerted;
};
