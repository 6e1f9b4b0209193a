// Reading and changing an advance. Every change adds to the history that both sides see.
import { crewIdOf } from '../../../domain/crew.js';
import { approvedStatusOf } from '../../../domain/pay/advances.js';
import { addAlert } from '../../alerts/addAlert.js';
import { readOwnDoc } from '../../core/documents.js';

export const crewRefOf = ({ employerId, workerId }, { db }) =>
    db.doc(`crew/${crewIdOf(employerId, workerId)}`);

export const readOwnAdvance = (reader, { input, caller }, { db }) =>
    readOwnDoc(reader, db.doc(`advances/${input.advanceId}`), caller.uid, 'employerId', 'workerId');

// Returns the advance as it then is.
export const changeAdvance = (transaction, advance, changes, { note, ...entry }, { db, clock }) => {
    const changed = { ...advance, ...changes };
    const update = {
        ...changes,
        ...(changed.payoutStatus && { status: approvedStatusOf(changed) }),
        history: [...advance.history, { ...entry, ...(note && { note }), at: clock.now() }],
    };
    transaction.update(db.doc(`advances/${advance.id}`), update);
    return { ...advance, ...update };
};

export const requestAlertOf = ({ id, employerId, workerName, amountFen }) => ({
    to: employerId,
    kind: 'advance-requested',
    key: id,
    params: { advanceId: id, workerName, amountFen },
});

export const tellWorker = (transaction, kind, { id, workerId, companyName, amountFen }, server) =>
    addAlert(
        transaction,
        { to: workerId, kind, key: id, params: { advanceId: id, companyName, amountFen } },
        server,
    );
