// Contracts and employments, which the server writes and their two parties read.
import { partyFieldOf } from '@gongdao/functions/domain/crew.js';
import { serverCall } from './calls.service.js';
import { answerOf, liveDoc, liveQuery } from './sources.service.js';

const NEWEST_FIRST = [['sentAt', 'desc']];

// A row holds the whole text, so a worker's stored list is what lets each contract open offline.
export const contractsOf = ({ uid, role }, { statuses, nameFilter } = {}) => {
    const party = partyFieldOf(role);
    const where = [[party, '==', uid], statuses && ['status', 'in', statuses], nameFilter].filter(Boolean);
    const kept = role === 'seeker' && !statuses;
    return liveQuery('contracts', { where, orderBy: NEWEST_FIRST }, kept ? { stored: 'always' } : {});
};

export const contractsToSign = (workerId) =>
    contractsOf({ uid: workerId, role: 'seeker' }, { statuses: ['sent'] });

export const contractById = (contractId) => liveDoc(`contracts/${contractId}`);

export const employmentUnder = (contractId) => liveDoc(`employments/${contractId}`);

// A signature never changes.
export const signatureOn = (contractId) =>
    answerOf('contracts.signature', { contractId }, { freshFor: Infinity });

const offerOrNewTerms = (offerCall, newTermsCall) => (input, context) =>
    serverCall(input.crewId ? newTermsCall : offerCall)(input, context);

export const previewContract = offerOrNewTerms('contracts.previewOffer', 'contracts.previewNewTerms');

export const issueContract = offerOrNewTerms('contracts.send', 'contracts.sendNewTerms');

export const signContract = serverCall('contracts.sign', { timeoutMs: 60_000 });

export const declineContract = serverCall('contracts.decline');

export const voidContract = serverCall('contracts.void');

export const endEmployment = serverCall('contracts.endEmployment');
