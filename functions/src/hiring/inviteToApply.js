// Invites a suggested seeker to apply, once for each job, and never across a block.
import { applicationIdOf } from '../../domain/jobs/applications.js';
import { isFindableFor } from '../../domain/jobs/matching.js';
import { LIMITS } from '../../domain/limits.js';
import { refuse } from '../../domain/refusal.js';
import { inviteToApplySchema } from '../../domain/schemas/jobs.js';
import { blockIdOf } from '../../domain/talk/parties.js';
import { addAlert } from '../alerts/addAlert.js';
import { takeOneOfToday } from '../core/dailyCounters.js';
import { readDoc, readDocs } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { jobInAlerts } from './jobInAlerts.js';
import { readOwnOpenJob } from './ownOpenJob.js';

const INVITATIONS = { name: 'jobInvitations', max: LIMITS.invitationsPerDay, reason: 'invitations-used-up' };

const invite = async (transaction, job, seekerId, server) => {
    const { id: jobId, employerId } = job;
    const ref = server.db.doc(`jobInvitations/${applicationIdOf(jobId, seekerId)}`);
    if (await readDoc(transaction, ref)) {
        return;
    }
    await takeOneOfToday(transaction, { uid: employerId, ...INVITATIONS }, server);
    transaction.create(ref, { jobId, seekerId, employerId, createdAt: server.clock.now() });
    addAlert(
        transaction,
        { to: seekerId, kind: 'job-invitation', key: jobId, params: jobInAlerts(job) },
        server,
    );
};

export const inviteToApply = {
    who: 'employer',
    verified: true,
    input: inviteToApplySchema,
    async run({ input: { jobId, seekerId }, caller }, server) {
        const job = await readOwnOpenJob(jobId, caller.uid, server);
        const { db } = server;
        const [seeker, block] = await readDocs(db, [
            db.doc(`profiles/${seekerId}`),
            db.doc(`blocks/${blockIdOf({ employerId: caller.uid, seekerId })}`),
        ]);
        if (!isFindableFor(job, seeker) || block) {
            refuse('seeker-not-findable');
        }
        await withoutLocks(db, (transaction) => invite(transaction, job, seekerId, server));
        return {};
    },
};
