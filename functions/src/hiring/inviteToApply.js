// Invites a suggested seeker to apply, once for each job, and never across a block.
import { chinaDate } from '../../domain/dates.js';
import { applicationIdOf } from '../../domain/jobs/applications.js';
import { isFindableFor } from '../../domain/jobs/matching.js';
import { LIMITS } from '../../domain/limits.js';
import { refuse } from '../../domain/refusal.js';
import { inviteToApplySchema } from '../../domain/schemas/jobs.js';
import { blockIdOf } from '../../domain/talk/parties.js';
import { addAlert } from '../alerts/addAlert.js';
import { untilUnopposed } from '../core/clashes.js';
import { readDocs } from '../core/documents.js';
import { countOneMore, countToday, dailyCounterOf } from './dailyCounters.js';
import { jobInAlerts } from './jobInAlerts.js';
import { readOwnOpenJob } from './ownOpenJob.js';

const invite = async (job, seekerId, server) => {
    const { db, clock } = server;
    const [invitation, counter] = await db.getAll(
        db.doc(`jobInvitations/${applicationIdOf(job.id, seekerId)}`),
        dailyCounterOf(db, job.employerId, 'jobInvitations'),
    );
    const today = chinaDate(clock.now());
    if (invitation.exists) {
        return;
    }
    if (countToday(counter, today) >= LIMITS.invitationsPerDay) {
        refuse('invitations-used-up', { max: LIMITS.invitationsPerDay });
    }
    const batch = db.batch();
    countOneMore(batch, counter, today);
    batch.create(invitation.ref, {
        jobId: job.id,
        seekerId,
        employerId: job.employerId,
        createdAt: clock.now(),
    });
    addAlert(batch, { to: seekerId, kind: 'job-invitation', key: job.id, params: jobInAlerts(job) }, server);
    await batch.commit();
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
        await untilUnopposed(() => invite(job, seekerId, server));
        return {};
    },
};
