// A job is written in the commit that makes payouts due, and lasts until they are settled, so none
// can be forgotten. Without `payoutIds` it is for the whole run.
import { leaseEnd } from '../../payroll/longWork.js';

export const queuePayoutJob = (transaction, { runId = null, payoutIds = null }, server) =>
    transaction.create(server.db.collection('payoutJobs').doc(), {
        runId,
        payoutIds,
        resumeAt: leaseEnd(server),
    });

// A job with nothing to send, which brings the status and the alert of a payout's run up to date.
export const queueRunUpdate = (transaction, { runId }, server) =>
    runId && queuePayoutJob(transaction, { runId, payoutIds: [] }, server);
