// The employer adds workers to one site, or takes them off it.
import { FieldValue } from 'firebase-admin/firestore';
import { crewIdOf } from '../../domain/crew.js';
import { refuse } from '../../domain/refusal.js';
import { assignWorkersSchema } from '../../domain/schemas/attendance.js';
import { readDocs, readOwnDoc } from '../core/documents.js';
import { enrolLatecomers } from '../training/enrolLatecomers.js';
import { crewRef } from './workBook.js';

export default {
    who: 'employer',
    verified: true,
    input: assignWorkersSchema,
    async run({ input: { siteId, workerIds, assigned }, caller: { uid } }, server) {
        const { db } = server;
        await readOwnDoc(db, db.doc(`sites/${siteId}`), uid, 'employerId');
        const refs = [...new Set(workerIds)].map((workerId) => crewRef(db, crewIdOf(uid, workerId)));
        if ((await readDocs(db, refs)).includes(null)) {
            refuse('not-found');
        }
        const siteIds = assigned ? FieldValue.arrayUnion(siteId) : FieldValue.arrayRemove(siteId);
        const batch = db.batch();
        refs.forEach((ref) => batch.update(ref, { siteIds }));
        await batch.commit();
        await enrolLatecomers(uid, refs, server);
        return { count: refs.length };
    },
};
