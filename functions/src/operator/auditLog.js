// The audit log, newest first, a page at a time. Reading it is logged too.
import { refuse } from '../../domain/refusal.js';
import { auditRequest } from '../../domain/schemas/operator.js';
import { readDocs, rowsOf } from '../core/documents.js';
import { lookingCall } from './operatorCalls.js';

const PAGE_ROWS = 50;

const queryFor = async ({ kind, uid, after }, db) => {
    const log = db.collection('auditLog');
    const query = [
        ['accountIds', 'array-contains', uid],
        ['kind', '==', kind],
    ]
        .filter(([, , value]) => value)
        .reduce((narrowed, filter) => narrowed.where(...filter), log.orderBy('at', 'desc'));
    if (!after) {
        return query;
    }
    const last = await log.doc(after).get();
    return last.exists ? query.startAfter(last) : refuse('not-found');
};

export const auditLog = lookingCall('audit-log', auditRequest, async (input, { db }) => {
    const found = rowsOf(await (await queryFor(input, db)).limit(PAGE_ROWS + 1).get());
    const page = found.slice(0, PAGE_ROWS);
    const uids = [...new Set(page.map(({ subjectId }) => subjectId).filter(Boolean))];
    const profiles = await readDocs(
        db,
        uids.map((uid) => db.doc(`profiles/${uid}`)),
        ['legalName'],
    );
    const entries = page.map((entry) => ({
        ...entry,
        subjectName: profiles[uids.indexOf(entry.subjectId)]?.legalName ?? '',
    }));
    return { shown: { entries, hasMore: found.length > PAGE_ROWS }, subjectId: input.uid };
});
