// Applies for a job. However often it is tapped there is one application; a withdrawn one is renewed.
import { FieldValue } from 'firebase-admin/firestore';
import { chinaDate } from '../../domain/dates.js';
import { applicationIdOf, personCardOf } from '../../domain/jobs/applications.js';
import { takesApplications } from '../../domain/jobs/places.js';
import { refuse } from '../../domain/refusal.js';
import { applySchema } from '../../domain/schemas/jobs.js';
import { addAlert } from '../alerts/addAlert.js';
import { readDoc } from '../core/documents.js';
import { untilUnopposed, writeIfUnchanged } from './conflicts.js';

const readOpenJob = async (transaction, jobId, { db, clock }) => {
    const job = await readDoc(transaction, db.doc(`jobs/${jobId}`));
    if (!job || job.status === 'draft') {
        refuse('not-found');
    }
    const owner = await readDoc(db, db.doc(`profiles/${job.employerId}`));
    const open = owner && !owner.suspended && takesApplications(job, chinaDate(clock.now()));
    return open ? job : refuse('job-not-open');
};

const fileApplication = (transaction, { earlier, job, seeker }, server) => {
    const { db, clock } = server;
    const about = { jobId: job.id, jobTitle: job.title, seekerName: seeker.legalName };
    writeIfUnchanged(transaction, earlier, {
        ...about,
        seekerId: seeker.id,
        employerId: job.employerId,
        companyName: job.companyName,
        payType: job.payType,
        payFen: job.payFen,
        card: personCardOf(seeker),
        status: 'applied',
        vacancy: 'open',
        contractId: null,
        appliedAt: clock.now(),
        updatedAt: clock.now(),
    });
    if (!seeker.appliedPayTypes?.includes(job.payType)) {
        transaction.update(db.doc(`profiles/${seeker.id}`), {
            appliedPayTypes: FieldValue.arrayUnion(job.payType),
        });
    }
    addAlert(
        transaction,
        { to: job.employerId, kind: 'application-received', key: earlier.id, params: about },
        server,
    );
};

export const apply = {
    who: 'seeker',
    verified: true,
    input: applySchema,
    async run({ input: { jobId }, caller }, server) {
        const { db } = server;
        const applicationId = applicationIdOf(jobId, caller.uid);
        await untilUnopposed(async () => {
            // Read outside the transaction, so that repeated taps do not queue for its lock.
            const earlier = await db.doc(`applications/${applicationId}`).get();
            if (earlier.get('status') === 'rejected') {
                refuse('application-rejected');
            }
            if (!earlier.exists || earlier.get('status') === 'withdrawn') {
                await db.runTransaction(async (transaction) => {
                    const job = await readOpenJob(transaction, jobId, server);
                    fileApplication(transaction, { earlier, job, seeker: caller.profile }, server);
                });
            }
        });
        return { applicationId };
    },
};
