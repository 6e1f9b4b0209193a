// The company's wallet, and what a worker's Wallet is worked out from.
import { IDS_PER_QUERY } from '@gongdao/functions/domain/chunks.js';
import { refuse } from '@gongdao/functions/domain/refusal.js';
import { serverCall } from './calls.service.js';
import { liveDoc, liveQuery } from './sources.service.js';

const MOST_TIMESHEETS = 300;

export const statementOf = (employerId) =>
    liveQuery(`employers/${employerId}/ledger`, { orderBy: [['writtenAt', 'desc']] });

export const topUpById = (topUpId) => liveDoc(`topUps/${topUpId}`, { stored: false });

export const startTopUp = serverCall('wallet.topUp');

export const openPayment = ({ url }, { device }) =>
    device.openAddress(url).catch(() => refuse('payment-unopened'));

// `crews` are crew records of one worker. Null when none of them has a month with unpaid work.
export const unpaidTimesheetsOf = (crews) => {
    const months = [...new Set(crews.flatMap(({ unpaidMonths }) => unpaidMonths))].sort();
    if (months.length === 0) {
        return null;
    }
    // A day labourer's month has timesheets with many employers who have paid.
    const owing = crews
        .filter(({ unpaidMonths }) => unpaidMonths.length > 0)
        .map(({ employerId }) => employerId)
        .sort();
    return liveQuery('timesheets', {
        where: [
            owing.length === 1
                ? ['employerId', '==', owing[0]]
                : owing.length * months.length <= IDS_PER_QUERY && ['employerId', 'in', owing],
            ['workerId', '==', crews[0].workerId],
            months.length <= IDS_PER_QUERY && ['month', 'in', months],
        ],
        limit: MOST_TIMESHEETS,
    });
};

export const changePayoutAccount = serverCall('wallet.changePayoutAccount');

export const resendPayouts = serverCall('wallet.resendPayouts');

export const stopPayout = serverCall('wallet.stopPayout');

export const resumePayout = serverCall('wallet.resumePayout');

const failedTo = (workerId) => [
    ['workerId', '==', workerId],
    ['payoutStatus', '==', 'failed'],
];

export const someFailedPayslipsOf = (workerId) =>
    liveQuery('payslips', { where: failedTo(workerId), limit: 3 });
export const someFailedAdvancesOf = (workerId) =>
    liveQuery('advances', { where: failedTo(workerId), limit: 3 });

export const failedPayslipsIn = ({ employerId, workerId }) =>
    liveQuery('payslips', { where: [['employerId', '==', employerId], ...failedTo(workerId)] });
