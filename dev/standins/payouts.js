// Answers the payout gateway's contract, keeps books of its own, and goes wrong when it is told to.
import { setTimeout as pause } from 'node:timers/promises';
import express from 'express';
import { PROVIDER_FAILURES } from '../../functions/domain/pay/payoutAccount.js';
import { createCheckout } from './checkout.js';
import { openPayoutBooks } from './payoutBooks.js';
import { signedOnly } from './signedOnly.js';

// What an answer enters in the books. What is lost ends in a dropped connection, so nobody waits for a time-out.
const ANSWERS = {
    pay: { entry: { status: 'paid' } },
    fail: { entry: { status: 'failed', failure: 'no-account' } },
    ...Object.fromEntries(
        PROVIDER_FAILURES.map((failure) => [failure, { entry: { status: 'failed', failure } }]),
    ),
    // Taken, and paid when it is next asked about.
    linger: { entry: { status: 'pending' } },
    'lose-reply': { entry: { status: 'paid' }, lost: true },
    'lose-request': { lost: true },
};

const replyOf = ({ key, status, reference, failure }) => ({ key, status, reference, failure });

export const createPayoutStandIn = (context) => {
    const books = openPayoutBooks(context.dir);
    const checkout = createCheckout(books, context);
    const scripts = new Map();

    const payouts = {
        down: false,
        latencyMs: 0,
        perSecond: Infinity,
        throttledCount: 0,
        // Transfers that came with a key that was in the books already.
        repeatCount: 0,
        nextFails: false,
        usualAnswer: () => 'pay',
        failNext: (fails = true) => {
            payouts.nextFails = fails;
        },
        // How the next transfers to a worker go. It replaces any unused answers.
        script(workerId, answers) {
            const unknown = answers.find((answer) => !Object.hasOwn(ANSWERS, answer));
            if (unknown) {
                throw new Error(`The payout stand-in has no answer "${unknown}".`);
            }
            scripts.set(workerId, [...answers]);
        },
        transfers: () => books.all('transfer'),
        receivedBy: (workerId) => books.paidFen('transfer', 'workerId', workerId),
        totalsOf: (employerId) => ({
            paidInFen: books.paidFen('top-up', 'employerId', employerId),
            paidOutFen: books.paidFen('transfer', 'employerId', employerId),
        }),
        payTopUp: checkout.pay,
    };

    const answerTo = (transfer) => {
        if (payouts.nextFails) {
            payouts.nextFails = false;
            return ANSWERS.fail;
        }
        return ANSWERS[scripts.get(transfer.workerId)?.shift() ?? payouts.usualAnswer(transfer)];
    };

    let traffic = { second: 0, count: 0 };
    const underLoad = async (request, response, next) => {
        const second = Math.floor(performance.now() / 1000);
        traffic = { second, count: second === traffic.second ? traffic.count + 1 : 1 };
        if (traffic.count > payouts.perSecond) {
            payouts.throttledCount += 1;
            return response.sendStatus(429);
        }
        if (payouts.latencyMs > 0) {
            await pause(payouts.latencyMs);
        }
        return next();
    };

    const signed = signedOnly(context.clock);
    payouts.router = express
        .Router()
        .use((request, response, next) => (payouts.down ? response.sendStatus(503) : next()))
        .post('/transfer', signed, underLoad, ({ body, socket }, response) => {
            const known = books.find(body.key);
            if (known) {
                payouts.repeatCount += 1;
                return response.json(replyOf(known));
            }
            const { entry, lost } = answerTo(body);
            const written = entry && books.write({ ...body, kind: 'transfer', ...entry });
            return lost ? socket.destroy() : response.json(replyOf(written));
        })
        .post('/status', signed, underLoad, ({ body: { key } }, response) => {
            const known = books.find(key) ?? { key, status: 'missing' };
            response.json(
                replyOf(known.status === 'pending' ? books.write({ ...known, status: 'paid' }) : known),
            );
        })
        .post('/totals', signed, ({ body }, response) => response.json(payouts.totalsOf(body.employerId)))
        .use(checkout.router);
    return payouts;
};
