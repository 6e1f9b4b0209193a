// Closes an offer that will not be signed, and frees its place on the job.
import { FieldValue } from 'firebase-admin/firestore';
import { dropAlert } from '../alerts/addAlert.js';
import { readDocs } from '../core/documents.js';

// The request to sign goes too, or it would still be texted to the worker.
export const settleContract = (transaction, { id, workerId }, outcome, server) => {
    transaction.update(server.db.doc(`contracts/${id}`), { ...outcome, lapsesAt: FieldValue.delete() });
    dropAlert(transaction, { to: workerId, kind: 'contract-sent', key: id }, server);
};

export const voided = (voidCause) => ({ status: 'void', voidCause });

const freePlace = (transaction, jobId, { db }) =>
    transaction.update(db.doc(`jobs/${jobId}`), { offeredCount: FieldValue.increment(-1) });

// For a caller that has read `application` in this transaction and sets its status itself. It only
// writes, and does nothing unless an offer is open. `cause` is 'withdrawn' or 'rejected'.
export const voidOffer = (transaction, application, cause, server) => {
    if (application.status === 'offered') {
        const contract = { id: application.contractId, workerId: application.seekerId };
        settleContract(transaction, contract, voided(cause), server);
        freePlace(transaction, application.jobId, server);
    }
};

// Reads, then writes. The application, if there is one, goes back to `applied`.
export const closeOffer = async (transaction, contract, outcome, server) => {
    const { db, clock } = server;
    const { applicationId, jobId } = contract;
    const refs = applicationId ? [db.doc(`jobs/${jobId}`), db.doc(`applications/${applicationId}`)] : [];
    // Either may have gone with its owner's account.
    const [job, application] = await readDocs(transaction, refs);
    settleContract(transaction, contract, outcome, server);
    if (job) {
        freePlace(transaction, jobId, server);
    }
    if (application) {
        transaction.update(refs[1], { status: 'applied', contractId: null, updatedAt: clock.now() });
    }
};
