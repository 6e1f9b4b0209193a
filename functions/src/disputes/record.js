// A dispute's document, and the steps that its parties and the operator share.
import { LIMITS } from '../../domain/limits.js';
import { refuse } from '../../domain/refusal.js';
import { addAlert } from '../alerts/addAlert.js';

export const disputeRef = (db, disputeId) => db.doc(`disputes/${disputeId}`);

export const copyRef = (db, disputeId) => db.doc(`disputes/${disputeId}/evidence/copy`);

export const checkOpen = ({ status }) => status === 'open' || refuse('dispute-closed');

// Tells whoever can read the dispute, but for the side that it was done `by`.
export const tellParties = (transaction, dispute, { kind, key, by }, server) => {
    const params = { disputeId: dispute.id, subjectKind: dispute.subject.kind };
    Object.entries({ employer: dispute.employerId, seeker: dispute.workerId })
        .filter(([side, to]) => to && side !== by)
        .forEach(([, to]) => addAlert(transaction, { to, kind, key, params }, server));
};

// `by` is a role, or 'operator'. A repeat adds nothing.
export const addStatement = (transaction, dispute, { id, by, text }, server) => {
    const { statements } = dispute;
    if (statements.some((statement) => statement.id === id)) {
        return false;
    }
    checkOpen(dispute);
    if (statements.filter((statement) => statement.by === by).length >= LIMITS.statementsPerSide) {
        refuse('dispute-full', { max: LIMITS.statementsPerSide });
    }
    transaction.update(disputeRef(server.db, dispute.id), {
        statements: [...statements, { id, by, text, at: server.clock.now() }],
    });
    tellParties(transaction, dispute, { kind: 'dispute-added-to', key: id, by }, server);
    return true;
};
