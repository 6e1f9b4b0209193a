// Wages that can be counted on: pay at check-out, wages held for a job, and what is due.
import { WAIT_REASONS } from '@gongdao/functions/domain/pay/checkOutPay.js';
import { countOf, liveQuery } from './sources.service.js';

const withWaitingDays = (employerId) => ({
    where: [
        ['employerId', '==', employerId],
        ['waitReasons', 'array-contains-any', WAIT_REASONS],
    ],
});

export const waitingWorkersOf = (employerId) => liveQuery('crew', withWaitingDays(employerId));

export const waitingWorkerCount = (employerId) => countOf('crew', withWaitingDays(employerId));
