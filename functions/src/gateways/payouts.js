// The payout gateway's client. Only a well-formed answer about the right key is certain. Anything
// else, a time-out or an error status too, leaves a transfer pending.
import { warn } from 'firebase-functions/logger';
import PQueue from 'p-queue';
import pRetry from 'p-retry';
import { PROVIDER_FAILURES } from '../../domain/pay/payoutAccount.js';
import { refuse } from '../../domain/refusal.js';
import { integer, v } from '../../domain/schemas/fields.js';
import { postSigned } from './signing.js';

const TOO_MANY_REQUESTS = 429;

const MOST_IN_FLIGHT = 100;

const BACK_OFF = {
    retries: 6,
    minTimeout: 250,
    randomize: true,
    shouldRetry: ({ status }) => status === TOO_MANY_REQUESTS,
};

const about = (status, facts) => v.object({ key: v.string(), status: v.literal(status), ...facts });

const transferReply = v.variant('status', [
    about('paid', { reference: v.pipe(v.string(), v.minLength(1), v.maxLength(100)) }),
    about('failed', { failure: v.fallback(v.picklist(PROVIDER_FAILURES), 'declined') }),
    about('pending'),
    about('missing'),
]);

const checkoutReply = v.object({ url: v.pipe(v.string(), v.trim(), v.url(), v.regex(/^https?:\/\//i)) });

const totalsReply = v.object({ paidInFen: integer, paidOutFen: integer });

export const createPayoutGateway = ({ perSecond, ...gateway }, clock) => {
    const ask = async (action, payload, reply) => {
        const { status, text } = await postSigned(gateway, action, payload, clock.now());
        if (status !== 200) {
            throw Object.assign(new Error(`The payout gateway answered ${action} with ${status}.`), {
                status,
            });
        }
        return v.parse(reply, JSON.parse(text));
    };

    const pace = new PQueue({ concurrency: MOST_IN_FLIGHT, intervalCap: perSecond, interval: 1000 });

    const askAboutTransfer = async (action, payload) => {
        try {
            const paced = () => pace.add(() => ask(action, payload, transferReply));
            const { key, ...answer } = await pRetry(paced, BACK_OFF);
            return key === payload.key
                ? answer
                : { status: 'pending', doubt: 'The answer names another key.' };
        } catch (error) {
            return { status: 'pending', doubt: error.message };
        }
    };

    return {
        transfer: ({ key, employerId, workerId, amountFen, payee }) =>
            askAboutTransfer('transfer', { key, employerId, workerId, amountFen, payee }),
        statusOf: ({ key }) => askAboutTransfer('status', { key }),
        totalsOf: (employerId) => pRetry(() => ask('totals', { employerId }, totalsReply), BACK_OFF),
        checkout: (topUp) =>
            ask('checkout', topUp, checkoutReply).catch((error) => {
                warn('A top-up could not be started.', error);
                return refuse('provider-unavailable');
            }),
    };
};
