// The operator closes a payout that can never succeed, against proof that the worker was paid another way.
import { refuse } from '../../../domain/refusal.js';
import { readDoc } from '../../core/documents.js';
import { queueRunUpdate } from './queueJob.js';
import { canStep, takeSteps } from './steps.js';

// Takes the caller's transaction, before any write, so that the audit entry commits with it, and a
// `paidOutsideInput` with the `operatorId`. A repeat changes nothing, and resolves to false.
export const closeAsPaidOutside = async (transaction, { payoutId, proof, operatorId }, server) => {
    const payout = (await readDoc(transaction, server.db.doc(`payouts/${payoutId}`))) ?? refuse('not-found');
    if (payout.outside) {
        return false;
    }
    // A pending payout may yet arrive.
    if (!canStep(payout, 'paid-outside')) {
        refuse('payout-not-failed');
    }
    const changes = {
        status: 'paid',
        failure: null,
        paidAt: server.clock.now(),
        outside: { proof, operatorId },
    };
    await takeSteps(transaction, [{ payout, event: 'paid-outside', by: 'operator', changes }], server);
    queueRunUpdate(transaction, payout, server);
    return true;
};
