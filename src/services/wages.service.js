// Wages that can be counted on: pay at check-out, wages held for a job, and what is due.
import { WAIT_REASONS } from '@gongdao/functions/domain/pay/checkOutPay.js';
import { hasWageBill, outgrows } from '@gongdao/functions/domain/pay/wageBill.js';
import { refuse } from '@gongdao/functions/domain/refusal.js';
import { serverCall } from './calls.service.js';
import { saveJob } from './jobs.service.js';
import { countOf, liveDoc, liveQuery } from './sources.service.js';

const withWaitingDays = (employerId) => ({
    where: [
        ['employerId', '==', employerId],
        ['waitReasons', 'array-contains-any', WAIT_REASONS],
    ],
});

export const waitingWorkersOf = (employerId) => liveQuery('crew', withWaitingDays(employerId));

export const waitingWorkerCount = (employerId) => countOf('crew', withWaitingDays(employerId));

export const wagesDueOf = (employerId) => liveDoc(`wagesDue/${employerId}`);

export const holdWages = serverCall('wallet.holdWages');

export const returnHeldWages = serverCall('wallet.returnHeldWages', { timeoutMs: 60_000 });

// The server makes the part of the edit that raises the wage bill, for at most `agreedFen` more.
export const saveHeldJob = (job, agreedFen) => async (edit, context) => {
    if (!hasWageBill(edit)) {
        refuse('held-job-kind');
    }
    if (outgrows(edit, job)) {
        await holdWages({ jobId: job.id, agreedFen, edit }, context);
    }
    return saveJob(edit, context);
};
