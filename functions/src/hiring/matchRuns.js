// Walks a city's seekers or jobs a page at a time, and records how far it got, so that it may die anywhere.
import { FieldPath } from 'firebase-admin/firestore';
import { chinaDate, MINUTE_MS } from '../../domain/dates.js';
import { idFrom, readDoc, rowsOf } from '../core/documents.js';
import { sendMatchAlerts } from './matchAlerts.js';
import { DIRECTIONS } from './matchDirections.js';

export const MATCH_PAGE = 250;
const STALLED_AFTER_MS = 2 * MINUTE_MS;
const RESUMED_AT_ONCE = 5;

// Resolves to the id after which to go on, or to null at the end.
const matchPage = async ({ direction, subjectId, cursor }, server) => {
    const { db, clock } = server;
    const { subjects, isCurrent, candidatesIn, alertOf } = DIRECTIONS[direction];
    const subject = await readDoc(db, db.doc(`${subjects}/${subjectId}`));
    if (!subject || !isCurrent(subject, chinaDate(clock.now()))) {
        return null;
    }
    const all = candidatesIn(db, subject.city).orderBy(FieldPath.documentId()).limit(MATCH_PAGE);
    const page = rowsOf(await (cursor ? all.startAfter(cursor) : all).get());
    await sendMatchAlerts(page.map((candidate) => alertOf(subject, candidate)).filter(Boolean), server);
    return page.length === MATCH_PAGE ? page.at(-1).id : null;
};

const carryOn = async ({ id, direction, subjectId, cursor }, server) => {
    const ref = server.db.doc(`matchRuns/${id}`);
    const run = { direction, subjectId, cursor };
    do {
        await ref.set({ ...run, stalledAt: server.clock.now() + STALLED_AFTER_MS });
        run.cursor = await matchPage(run, server);
    } while (run.cursor);
    await ref.delete();
};

// A repeat with the same `grounds` goes on from where the first got to.
export const runMatching = async ({ direction, subjectId, grounds }, server) => {
    const id = idFrom(direction, subjectId, grounds);
    const begun = await readDoc(server.db, server.db.doc(`matchRuns/${id}`));
    await carryOn(begun ?? { id, direction, subjectId, cursor: null }, server);
};

export const resumeMatching = async (server) => {
    const stalled = server.db.collection('matchRuns').where('stalledAt', '<=', server.clock.now());
    for (const run of rowsOf(await stalled.limit(RESUMED_AT_ONCE).get())) {
        await carryOn(run, server);
    }
};
