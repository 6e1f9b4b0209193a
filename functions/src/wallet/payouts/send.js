// Sends pending payouts to the provider, and records the answers that are certain.
import { warn } from 'firebase-functions/logger';
import { readDocs } from '../../core/documents.js';
import { withoutLocks } from '../../core/withoutLocks.js';
import { canStep, takeSteps } from './steps.js';

const MOST_SENDS = 2;

// A key that may have been sent is asked about, and goes out again only if it never arrived.
const answerFor = async (payout, { payouts: provider }) => {
    if (!payout.payee) {
        return { status: 'failed', failure: 'unverified' };
    }
    let answer = payout.justIssuedAt ? { status: 'missing' } : await provider.statusOf(payout);
    for (let sends = 0; answer.status === 'missing' && sends < MOST_SENDS; sends += 1) {
        answer = await provider.transfer(payout);
        if (answer.doubt) {
            answer = await provider.statusOf(payout);
        }
    }
    return answer;
};

// Those that this process has just issued are read only after a commit has found that something changed.
const currentOf = (transaction, payouts, firstTry, { db }) => {
    const refs = payouts.map(({ id }) => db.doc(`payouts/${id}`));
    if (firstTry && payouts.every(({ justIssuedAt }) => justIssuedAt)) {
        refs.forEach((ref, index) => transaction.knows(ref, payouts[index].justIssuedAt));
        return payouts;
    }
    return readDocs(transaction, refs, ['key', 'status']);
};

const record = (outcomes, server) => {
    let tries = 0;
    return withoutLocks(server.db, async (transaction) => {
        tries += 1;
        const now = server.clock.now();
        const payouts = outcomes.map(({ payout }) => payout);
        const stored = await currentOf(transaction, payouts, tries === 1, server);
        const steps = outcomes
            // Someone else may have recorded this answer, and even begun the next attempt.
            .filter(
                ({ payout, answer }, index) =>
                    stored[index].key === payout.key && canStep(stored[index], answer.status),
            )
            .map(({ payout, answer }) => ({
                payout,
                event: answer.status,
                by: 'provider',
                changes: answer.status === 'paid' ? { ...answer, paidAt: now } : answer,
            }));
        if (steps.length > 0) {
            await takeSteps(transaction, steps, server);
        }
    });
};

// `payouts` are one chunk of a run's, or one advance's. Resolves to whether all of them are settled.
export const sendPayouts = async (payouts, server) => {
    const outcomes = await Promise.all(
        payouts.map(async (payout) => ({ payout, answer: await answerFor(payout, server) })),
    );
    const certain = outcomes.filter(({ answer }) => ['paid', 'failed'].includes(answer.status));
    if (certain.length > 0) {
        await record(certain, server);
    }
    const doubtful = outcomes.filter(({ answer }) => answer.doubt);
    if (doubtful.length > 0) {
        warn('Payouts stay pending.', {
            keys: doubtful.map(({ payout }) => payout.key),
            cause: doubtful[0].answer.doubt,
        });
    }
    return certain.length === payouts.length;
};
