// How much waits in each of the operator's queues. Counts show nobody's data, so they are not logged.
import { v } from '../../domain/schemas/fields.js';
import { MOST_LISTED } from '../../domain/schemas/operator.js';
import { findStuckPayouts } from './money.js';

const PENDING_SAMPLE = 100;

export const countWaiting = async (server) => {
    const withStatus = (path, status) => server.db.collection(path).where('status', '==', status);
    const count = async (query) => (await query.limit(MOST_LISTED).count().get()).data().count;
    const [person, company, disputes, failed, unanswered] = await Promise.all([
        count(withStatus('verifications', 'pending').where('kind', '==', 'person')),
        count(withStatus('verifications', 'pending').where('kind', '==', 'company')),
        count(withStatus('disputes', 'open')),
        count(withStatus('payouts', 'failed')),
        findStuckPayouts({ status: 'pending', limit: PENDING_SAMPLE }, server),
    ]);
    return { person, company, disputes, payouts: failed + unanswered.length };
};

export const waiting = {
    who: 'operator',
    input: v.object({}),
    run: async ({ caller: { email } }, server) => ({ email, counts: await countWaiting(server) }),
};
