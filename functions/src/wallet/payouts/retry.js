// Tries failed payouts again, under a new key and to the worker's account as it is now.
import { LIMITS } from '../../../domain/limits.js';
import { refuse } from '../../../domain/refusal.js';
import { chunksOf, readDocs, rowsOf } from '../../core/documents.js';
import { withoutLocks } from '../../core/withoutLocks.js';
import { CHUNK_SIZE } from '../../payroll/longWork.js';
import { nextAttemptOf } from './attempts.js';
import { queuePayoutJob } from './queueJob.js';
import { canStep, takeSteps } from './steps.js';

// `payouts` are at most a chunk of one run's, or one advance's. Resolves to whether any could take the step.
const sendAgain = async (transaction, payouts, { event, by }, server) => {
    const { db } = server;
    const due = payouts.filter((payout) => payout && canStep(payout, event));
    if (due.length === 0) {
        return false;
    }
    const profiles = await readDocs(
        db,
        due.map(({ workerId }) => db.doc(`profiles/${workerId}`)),
    );
    const steps = due.map((payout, index) => ({
        payout,
        event,
        by,
        changes: nextAttemptOf(payout, profiles[index]),
    }));
    await takeSteps(transaction, steps, server);
    queuePayoutJob(transaction, { runId: due[0].runId, payoutIds: due.map(({ id }) => id) }, server);
    return true;
};

export const resumeStopped = (transaction, payout, by, server) =>
    payout.outside
        ? refuse('payout-closed')
        : sendAgain(transaction, [payout], { event: 'resumed', by }, server);

export const retryPayouts = (ids, by, server) =>
    withoutLocks(server.db, async (transaction) => {
        const refs = ids.map((id) => server.db.doc(`payouts/${id}`));
        await sendAgain(transaction, await readDocs(transaction, refs), { event: 'retried', by }, server);
    });

const retryAll =
    ({ field, together, by }) =>
    async (value, server) => {
        const query = server.db
            .collection('payouts')
            .where(field, '==', value)
            .where('status', '==', 'failed');
        const ids = rowsOf(await query.select().limit(LIMITS.workersPerRun).get()).map(({ id }) => id);
        for (const chunk of chunksOf(ids, together)) {
            await retryPayouts(chunk, by, server);
        }
    };

export const retryPayoutsOfRun = retryAll({ field: 'runId', together: CHUNK_SIZE, by: 'employer' });

export const retryPayoutsOfWorker = retryAll({ field: 'workerId', together: 1, by: 'worker' });
