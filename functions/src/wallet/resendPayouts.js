// A worker who has mended their wallet asks for what failed to arrive, without waiting for the employer.
import { LIMITS } from '../../domain/limits.js';
import { v } from '../../domain/schemas/fields.js';
import { takeOneOfToday } from '../core/dailyCounters.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { retryPayoutsOfWorker } from './payouts/retry.js';

// Each failure costs a transfer, an alert and perhaps a text.
const DAILY_LIMIT = { name: 'payoutResends', max: LIMITS.payoutResendsPerDay, reason: 'resends-used-up' };

export const resendPayouts = {
    who: 'seeker',
    verified: true,
    input: v.object({}),
    async run({ caller: { uid } }, server) {
        await withoutLocks(server.db, (transaction) =>
            takeOneOfToday(transaction, { ...DAILY_LIMIT, uid }, server),
        );
        await retryPayoutsOfWorker(uid, server);
        return {};
    },
};
