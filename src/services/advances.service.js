// Wage advances, from both sides.
import { serverCall } from './calls.service.js';
import { countOf, liveDoc, liveQuery } from './sources.service.js';

const NEWEST_FIRST = [['createdAt', 'desc']];

const VIEWS = {
    pending: ['status', '==', 'requested'],
    failed: ['payoutStatus', '==', 'failed'],
    history: ['status', 'in', ['approved', 'rejected', 'paid', 'repaid']],
};

const viewOf = (employerId, view) => ({
    where: [['employerId', '==', employerId], VIEWS[view]],
    orderBy: NEWEST_FIRST,
});

// `view` is 'pending', 'failed' or 'history'.
export const advancesAskedOf = (employerId, view) => liveQuery('advances', viewOf(employerId, view));

export const advanceCount = (employerId, view) => countOf('advances', viewOf(employerId, view));

// An employer names itself, since it may read only its own.
export const advancesOf = (workerId, employerId) =>
    liveQuery('advances', {
        where: [employerId && ['employerId', '==', employerId], ['workerId', '==', workerId]],
        orderBy: NEWEST_FIRST,
    });

export const advanceById = (advanceId) => liveDoc(`advances/${advanceId}`);

export const requestAdvance = serverCall('wallet.requestAdvance');
export const cancelAdvance = serverCall('wallet.cancelAdvance');
export const decideAdvance = serverCall('wallet.decideAdvance');
export const retryAdvance = serverCall('wallet.retryAdvance');
export const writeOffAdvance = serverCall('wallet.writeOffAdvance');
