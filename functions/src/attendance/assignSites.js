// The employer says where one worker may punch. No sites means any.
import { crewIdOf } from '../../domain/crew.js';
import { refuse } from '../../domain/refusal.js';
import { assignSitesSchema } from '../../domain/schemas/attendance.js';
import { readDocs, readOwnDoc } from '../core/documents.js';
import { enrolLatecomers } from '../training/enrolLatecomers.js';
import { tellOfSites } from './tellOfSites.js';
import { crewRef } from './workBook.js';

export default {
    who: 'employer',
    verified: true,
    input: assignSitesSchema,
    async run({ input, caller: { uid } }, server) {
        const { db } = server;
        const siteIds = [...new Set(input.siteIds)];
        const ref = crewRef(db, crewIdOf(uid, input.workerId));
        const crew = await readOwnDoc(db, ref, uid, 'employerId');
        const sites = await readDocs(
            db,
            siteIds.map((id) => db.doc(`sites/${id}`)),
        );
        if (sites.some((site) => site?.employerId !== uid)) {
            refuse('not-found');
        }
        const batch = db.batch().update(ref, { siteIds });
        tellOfSites(batch, crew, siteIds, server);
        await batch.commit();
        await enrolLatecomers(uid, [ref], server);
        return { siteIds };
    },
};
