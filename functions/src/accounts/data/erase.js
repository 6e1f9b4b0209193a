// Erases what a deleted account leaves behind. Every step can be repeated, and a sweep finishes an
// erasure whose function died.
import { FieldValue } from 'firebase-admin/firestore';
import { pagesOf, rowsOf } from '../../core/documents.js';
import { FOLDERS, holdingsOf } from './holdings.js';

const PAGE_ROWS = 50;
const ERASURES_A_SWEEP = 10;

const eraseFromInboxes = async (uid, db) => {
    const { docs } = await db.collectionGroup('alerts').where('naming', '==', uid).limit(PAGE_ROWS).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
    if (docs.length === PAGE_ROWS) {
        await eraseFromInboxes(uid, db);
    }
};

export const erase = async (profile, { db, auth, files }) => {
    for (const { path, query } of (await holdingsOf(profile, db)).filter(({ stays }) => !stays)) {
        for await (const rows of pagesOf(query, PAGE_ROWS)) {
            await Promise.all(rows.map(({ id }) => db.recursiveDelete(db.doc(`${path}/${id}`))));
        }
    }
    await eraseFromInboxes(profile.id, db);
    for (const folder of Object.keys(FOLDERS).filter((name) => !FOLDERS[name].stays)) {
        await files.remove(`${folder}/${profile.id}`);
    }
    await auth
        .deleteUser(profile.id)
        .catch((error) => error.code === 'auth/user-not-found' || Promise.reject(error));
    await db.doc(`profiles/${profile.id}`).update({ eraseAt: FieldValue.delete() });
};

export const finishErasures = async (server) => {
    const due = server.db.collection('profiles').where('eraseAt', '<=', server.clock.now());
    for (const profile of rowsOf(await due.limit(ERASURES_A_SWEEP).get())) {
        await erase(profile, server);
    }
};
