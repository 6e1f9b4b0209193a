// Sends pending payouts to the provider, and records the answers that are certain.
import { warn } from 'firebase-functions/logger';
import { readDocs } from '../../core/documents.js';
import { canStep, takeSteps } from './steps.js';

const MOST_SENDS = 2;

// A key that may have been sent is asked about, and goes out again only if it never arrived.
const answerFor = async (payout, { payouts: provider }) => {
    if (!payout.payee) {
        return { status: 'failed', failure: 'unverified' };
    }
    let answer = payout.neverSent ? { status: 'missing' } : await provider.statusOf(payout);
    for (let sends = 0; answer.status === 'missing' && sends < MOST_SENDS; sends += 1) {
        answer = await provider.transfer(payout);
        if (answer.doubt) {
            answer = await provider.statusOf(payout);
        }
    }
    return answer;
};

const record = (answers, server) =>
    server.db.runTransaction(async (transaction) => {
        const now = server.clock.now();
        const payouts = await readDocs(
            transaction,
            answers.map(({ id }) => server.db.doc(`payouts/${id}`)),
        );
        // Someone else may have recorded this answer, and even begun the next attempt.
        const steps = answers.flatMap(({ id, key, ...answer }, index) => {
            const payout = payouts[index];
            const changes = { ...answer, ...(answer.status === 'paid' && { paidAt: now }) };
            return payout.key === key && canStep(payout, answer.status)
                ? [{ payout, event: answer.status, by: 'provider', changes }]
                : [];
        });
        if (steps.length > 0) {
            await takeSteps(transaction, steps, server);
        }
    });

// `payouts` are one chunk of a run's, or one advance's. Resolves to whether all of them are settled.
export const sendPayouts = async (payouts, server) => {
    const answers = await Promise.all(
        payouts.map(async (payout) => ({
            ...(await answerFor(payout, server)),
            id: payout.id,
            key: payout.key,
        })),
    );
    const certain = answers.filter(({ status }) => status === 'paid' || status === 'failed');
    if (certain.length > 0) {
        await record(certain, server);
    }
    const doubtful = answers.filter(({ doubt }) => doubt);
    if (doubtful.length > 0) {
        warn('Payouts stay pending.', { keys: doubtful.map(({ key }) => key), cause: doubtful[0].doubt });
    }
    return certain.length === payouts.length;
};
