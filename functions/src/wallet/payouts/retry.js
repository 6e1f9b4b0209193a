// Tries failed payouts again, under a new key and to the worker's account as it is now.
import { LIMITS } from '../../../domain/limits.js';
import { chunksOf, readDocs, rowsOf } from '../../core/documents.js';
import { withoutLocks } from '../../core/withoutLocks.js';
import { CHUNK_SIZE } from '../../payroll/longWork.js';
import { nextAttemptOf } from './attempts.js';
import { queuePayoutJob } from './queueJob.js';
import { canStep, takeSteps } from './steps.js';

// `ids` are at most a chunk of one run's payouts, or one advance's.
export const retryPayouts = (ids, by, server) =>
    withoutLocks(server.db, async (transaction) => {
        const { db } = server;
        const payouts = await readDocs(
            transaction,
            ids.map((id) => db.doc(`payouts/${id}`)),
        );
        const failed = payouts.filter((payout) => payout && canStep(payout, 'retried'));
        if (failed.length === 0) {
            return;
        }
        const profiles = await readDocs(
            db,
            failed.map(({ workerId }) => db.doc(`profiles/${workerId}`)),
        );
        const steps = failed.map((payout, index) => ({
            payout,
            event: 'retried',
            by,
            changes: nextAttemptOf(payout, profiles[index]),
        }));
        await takeSteps(transaction, steps, server);
        queuePayoutJob(
            transaction,
            { runId: failed[0].runId, payoutIds: failed.map(({ id }) => id) },
            server,
        );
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
