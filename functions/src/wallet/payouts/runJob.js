// Works a payout job off. A trigger starts it, and the sweep takes it up again if that died or left
// payouts in doubt. Two at once waste requests, and pay nobody twice.
import { LIMITS } from '../../../domain/limits.js';
import { chunksOf, readDocs, rowsOf } from '../../core/documents.js';
import { closeRun } from '../../payroll/closeRun.js';
import { issuePayslips } from '../../payroll/issuePayslips.js';
import { CHUNK_SIZE, inLanes, LEASE_MS, leaseEnd, resumeEach } from '../../payroll/longWork.js';
import { sendPayouts } from './send.js';

// Yields them a chunk at a time.
async function* pendingPayoutsOf({ runId, payoutIds }, server) {
    const payouts = server.db.collection('payouts');
    if (payoutIds) {
        const named = await readDocs(
            server.db,
            payoutIds.map((id) => payouts.doc(id)),
        );
        yield named.filter(({ status }) => status === 'pending');
        return;
    }
    const leftOver = payouts
        .where('runId', '==', runId)
        .where('status', '==', 'pending')
        .limit(LIMITS.workersPerRun);
    yield* chunksOf(rowsOf(await leftOver.get()), CHUNK_SIZE);
    yield* issuePayslips(runId, server);
}

export const runPayoutJob = async ({ id, ...job }, server) => {
    const ref = server.db.doc(`payoutJobs/${id}`);
    // The job is gone if someone else finished it. Any other failure only changes when the sweep comes.
    const resumeAt = (instant) => ref.update({ resumeAt: instant }).catch(() => null);
    let leasedUntil = job.resumeAt;
    const keepLease = () => {
        const until = leaseEnd(server);
        return until - leasedUntil >= LEASE_MS / 4 && resumeAt((leasedUntil = until));
    };

    await keepLease();
    const settled = await inLanes(pendingPayoutsOf(job, server), async (payouts) => {
        const [allSettled] = await Promise.all([sendPayouts(payouts, server), keepLease()]);
        return allSettled;
    });
    const runEnded = job.runId && (await closeRun(job.runId, server));
    const finished = job.payoutIds ? settled.every(Boolean) : runEnded;
    await (finished ? ref.delete() : resumeAt(server.clock.now()));
};

export const resumePayoutJobs = (server) => resumeEach('payoutJobs', runPayoutJob, server);
