// The employer adds workers to one site, or takes them off it.
import { FieldValue } from 'firebase-admin/firestore';
import { crewIdOf } from '../../domain/crew.js';
import { refuse } from '../../domain/refusal.js';
import { assignWorkersSchema } from '../../domain/schemas/attendance.js';
import { readDocs, readOwnDoc } from '../core/documents.js';
import { enrolLatecomers } from '../training/enrolLatecomers.js';
import { tellOfSites } from './tellOfSites.js';
import { crewRef } from './workBook.js';

export default {
    who: 'employer',
    verified: true,
    input: assignWorkersSchema,
    async run({ input: { siteId, workerIds, assigned }, caller: { uid } }, server) {
        const { db } = server;
        await readOwnDoc(db, db.doc(`sites/${siteId}`), uid, 'employerId');
        const refs = [...new Set(workerIds)].map((workerId) => crewRef(db, crewIdOf(uid, workerId)));
        const crews = await readDocs(db, refs);
        if (crews.includes(null)) {
            refuse('not-found');
        }
        const siteIds = assigned ? FieldValue.arrayUnion(siteId) : FieldValue.arrayRemove(siteId);
        const batch = db.batch();
        refs.forEach((ref) => batch.update(ref, { siteIds }));
        for (const crew of crews) {
            const others = crew.siteIds.filter((id) => id !== siteId);
            tellOfSites(batch, crew, assigned ? [...others, siteId] : others, server);
        }
        await batch.commit();
        await enrolLatecomers(uid, refs, server);
        return { count: refs.length };
    },
};
