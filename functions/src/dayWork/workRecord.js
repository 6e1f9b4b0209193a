// A worker's record. A profile holds it only while its owner shows it, and cards copy it from there.
import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { UNDECIDED } from '../../domain/jobs/applications.js';
import { showRecordInput } from '../../domain/schemas/dayWork.js';
import { v } from '../../domain/schemas/fields.js';
import { pagesOf, readDoc } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { countRecord } from './workHistory.js';

const PAGE_ROWS = 200;

// Resolves to the profile, with its record counted afresh if it shows one.
export const withFreshRecord = async (profile, server) => {
    const workRecord = profile?.workRecord && (await countRecord(profile.id, server));
    if (isDeepStrictEqual(workRecord, profile?.workRecord)) {
        return profile;
    }
    return withoutLocks(server.db, async (transaction) => {
        const ref = server.db.doc(`profiles/${profile.id}`);
        const latest = await readDoc(transaction, ref);
        // It may have been hidden while it was being counted.
        if (!latest.workRecord) {
            return latest;
        }
        transaction.update(ref, { workRecord });
        return { ...latest, workRecord };
    });
};

const freshRecordOf = async (profile, server) =>
    (await withFreshRecord(profile, server)).workRecord ?? countRecord(profile.id, server);

export const ownRecord = {
    who: 'seeker',
    whileSuspended: true,
    input: v.object({}),
    run: ({ caller }, server) => freshRecordOf(caller.profile, server),
};

// Showing reaches the applications that are still undecided; hiding reaches them all.
export const showRecord = {
    who: 'seeker',
    whileSuspended: true,
    input: showRecordInput,
    async run({ input: { shown }, caller: { uid } }, server) {
        const { db } = server;
        const workRecord = shown ? await countRecord(uid, server) : FieldValue.delete();
        await db.doc(`profiles/${uid}`).update({ workRecord });
        for await (const page of pagesOf(
            db.collection('applications').where('seekerId', '==', uid),
            PAGE_ROWS,
        )) {
            const batch = db.batch();
            page.filter(({ status, card }) => (shown ? UNDECIDED.includes(status) : card.workRecord)).forEach(
                ({ id }) => batch.update(db.doc(`applications/${id}`), { 'card.workRecord': workRecord }),
            );
            await batch.commit();
        }
        return {};
    },
};

export const recountAfterEmployment = {
    on: 'written',
    document: 'employments/{employmentId}',
    async run({ before, after }, server) {
        if (before?.active && after?.active === false) {
            const profile = await readDoc(server.db, server.db.doc(`profiles/${after.workerId}`));
            // A hidden record is counted too, so that no later count has much to catch up on.
            if (profile && !profile.deletedAt) {
                await freshRecordOf(profile, server);
            }
        }
    },
};
