// Applies for a job. However often it is tapped there is one application; a withdrawn one is renewed.
import { applicationIdOf } from '../../domain/jobs/applications.js';
import { refuse } from '../../domain/refusal.js';
import { applySchema } from '../../domain/schemas/jobs.js';
import { addAlert } from '../alerts/addAlert.js';
import { untilUnopposed, writeIfUnchanged } from '../core/clashes.js';
import { withFreshRecord } from '../dayWork/workRecord.js';
import { newApplication, notePayType, readOpenJob } from './newApplication.js';

const fileApplication = (transaction, { earlier, job, seeker }, server) => {
    const application = newApplication(job, seeker, server);
    const { jobId, jobTitle, seekerName } = application;
    writeIfUnchanged(transaction, earlier, application);
    notePayType(transaction, job, seeker, server);
    addAlert(
        transaction,
        {
            to: job.employerId,
            kind: 'application-received',
            key: earlier.id,
            params: { applicationId: earlier.id, jobId, jobTitle, seekerName },
            naming: application.seekerId,
        },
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
        const seeker = await withFreshRecord(caller.profile, server);
        await untilUnopposed(async () => {
            // Read outside the transaction, so that repeated taps do not queue for its lock.
            const earlier = await db.doc(`applications/${applicationId}`).get();
            if (earlier.get('status') === 'rejected') {
                refuse('application-rejected');
            }
            if (!earlier.exists || earlier.get('status') === 'withdrawn') {
                await db.runTransaction(async (transaction) => {
                    const job = await readOpenJob(transaction, jobId, server);
                    fileApplication(transaction, { earlier, job, seeker }, server);
                });
            }
        });
        return { applicationId };
    },
};
