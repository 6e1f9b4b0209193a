// Pay at check-out, and wages held for a job.
import '../server/stayLocal.js';
import { setTimeout as pause } from 'node:timers/promises';
import { billOf, coverOf } from '../../functions/domain/pay/wageBill.js';
import { settled } from './money.js';

const PATIENCE_MS = 240_000;

// Waits until every day that is due has been paid or set aside, and its payout has settled.
export const paidAtCheckOut = async (world) => {
    const deadline = performance.now() + PATIENCE_MS;
    const marked = world.db.collection('crew').where('payDue', '==', true).limit(1);
    while (!(await marked.get()).empty) {
        if (performance.now() > deadline) {
            throw new Error('Some days are still due.');
        }
        await pause(50);
    }
    await settled(world);
};

export const holdWages = (employer, job) =>
    employer.call('wallet.holdWages', { jobId: job.id, agreedFen: billOf(coverOf(job)) });

export const returnHeldWages = (employer, job) => employer.call('wallet.returnHeldWages', { jobId: job.id });
