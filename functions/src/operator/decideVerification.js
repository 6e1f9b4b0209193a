// The operator approves or rejects a person or a company.
import { refuse } from '../../domain/refusal.js';
import { companyDecision, personDecision } from '../../domain/schemas/operator.js';
import { hashIdNumber } from '../accounts/hashes.js';
import { idClaimRef, subjectRef, submissionRef } from '../accounts/verification/records.js';
import { addAlert } from '../alerts/addAlert.js';
import { readDoc, readDocs } from '../core/documents.js';
import { startCounting } from '../payroll/record/dueRecord.js';
import { auditAction } from './audit.js';

// Each approval returns what it adds to the profile or employer.
const approvePerson = async (transaction, { input, subject, submission }, server) => {
    const { uid, legalName, idNumberHash } = submission;
    if (input.seenHash !== idNumberHash) {
        refuse('id-differs', { field: 'idNumber' });
    }
    const claim = await readDoc(transaction, idClaimRef(server.db, submission));
    if (claim && claim.uid !== uid) {
        refuse('id-taken', { holderId: claim.uid });
    }
    transaction.set(idClaimRef(server.db, submission), { uid });
    return { legalName, idNumberHash, displayName: subject.displayName || legalName };
};

const approveCompany = (transaction, { submission: { uid, companyName, address } }, server) => {
    const { db, clock } = server;
    transaction.set(db.doc(`companyCards/${uid}`), { companyName, address, verifiedAt: clock.now() });
    startCounting(transaction, uid, server);
    return {};
};

const APPROVALS = { person: approvePerson, company: approveCompany };

// For a person, `input.seenHash` is the hash of the number that the operator read on the photo.
export const decideVerification = (kind, { input, caller, newId }, server) =>
    server.db.runTransaction(async (transaction) => {
        const { uid, submissionId, verdict, reason = null } = input;
        const refs = [subjectRef(server.db, uid, kind), submissionRef(server.db, uid, kind)];
        const [subject, submission] = await readDocs(transaction, refs);
        if (!submission) {
            refuse('not-found');
        }
        if (submission.decidedBy === newId) {
            return { status: submission.status };
        }
        if (submission.submissionId !== submissionId || subject.verifyStatus !== 'pending') {
            refuse('verification-decided');
        }
        const approved = verdict === 'approve';
        const status = approved ? 'verified' : 'rejected';
        const gained =
            approved && (await APPROVALS[kind](transaction, { input, subject, submission }, server));
        transaction.update(refs[0], { ...gained, verifyStatus: status, rejectReason: reason });
        transaction.update(refs[1], { status, reason, decidedAt: server.clock.now(), decidedBy: newId });

        const event = `${kind}-${status}`;
        addAlert(transaction, { to: uid, kind: event, key: submissionId, params: { reason } }, server);
        auditAction(transaction, caller, { action: event, subjectId: uid, details: { reason } }, server);
        return { status };
    });

export const decidePerson = {
    who: 'operator',
    input: personDecision,
    run({ input: { idNumber, ...input }, ...request }, server) {
        const seenHash = idNumber && hashIdNumber(idNumber, server);
        return decideVerification('person', { ...request, input: { ...input, seenHash } }, server);
    },
};

export const decideCompany = {
    who: 'operator',
    input: companyDecision,
    run: (request, server) => decideVerification('company', request, server),
};
