// Disputes and reports.
import { partyFieldOf } from '@gongdao/functions/domain/crew.js';
import { subjectKeyOf } from '@gongdao/functions/domain/disputes.js';
import { serverCall } from './calls.service.js';
import { countOf, liveDoc, liveQuery } from './sources.service.js';

export const openDispute = serverCall('disputes.open');
export const addToDispute = serverCall('disputes.add');
export const withdrawDispute = serverCall('disputes.withdraw');

const own = ({ uid, role }) => [partyFieldOf(role), '==', uid];

export const disputesOf = (account) =>
    liveQuery('disputes', { where: [own(account)], orderBy: [['createdAt', 'desc']] });

export const openDisputeCount = (account) =>
    countOf('disputes', { where: [own(account), ['status', '==', 'open']] });

export const openDisputesOn = (subject, account) =>
    liveQuery(
        'disputes',
        {
            where: [own(account), ['subjectKey', '==', subjectKeyOf(subject)], ['status', '==', 'open']],
            limit: 1,
        },
        { stored: false },
    );

export const disputeById = (disputeId) => liveDoc(`disputes/${disputeId}`, { stored: false });
