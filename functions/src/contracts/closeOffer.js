// Closes an offer that will not be signed, and frees its place on the job.
import { FieldValue } from 'firebase-admin/firestore';
import { dropAlert } from '../alerts/addAlert.js';
import { readDoc } from '../core/documents.js';

// The request to sign goes too, or it would still be texted to the worker.
export const settleContract = (transaction, { id, workerId }, outcome, server) => {
    transaction.update(server.db.doc(`contracts/${id}`), { ...outcome, lapsesAt: FieldValue.delete() });
    dropAlert(transaction, { to: workerId, kind: 'contract-sent', key: id }, server);
};

export const voided = (voidCause) => ({ status: 'void', voidCause });

// For a caller that has read `application` in this transaction and sets its status itself. It only
// writes, and does nothing unless an offer is open. `cause` is 'withdrawn' or 'rejected'.
export const voidOffer = (transaction, application, cause, server) => {
    if (application.status === 'offered') {
        const contract = { id: application.contractId, workerId: application.seekerId };
        settleContract(transaction, contract, voided(cause), server);
        transaction.update(server.db.doc(`jobs/${application.jobId}`), {
            offeredCount: FieldValue.increment(-1),
        });
    }
};

// Reads, then writes, in a turn on the contract's job. The application, if there is one, goes back to `applied`.
export const closeOffer = async (transaction, { contract, job }, outcome, server) => {
    const ref = contract.applicationId && server.db.doc(`applications/${contract.applicationId}`);
    // It and the job may each have gone with their owner's account.
    const application = ref && (await readDoc(transaction, ref));
    settleContract(transaction, contract, outcome, server);
    if (ref && job) {
        transaction.changeJob(({ offeredCount }) => ({ offeredCount: offeredCount - 1 }));
    }
    if (application) {
        transaction.update(ref, { status: 'applied', contractId: null, updatedAt: server.clock.now() });
    }
};
