// The operator approves or rejects a person or a company.
import { refuse } from '../../domain/refusal.js';
import { companyDecision, personDecision } from '../../domain/schemas/operator.js';
import { hashIdNumber } from '../accounts/hashes.js';
import { idClaimRef, subjectRef, submissionRef } from '../accounts/verification/records.js';
import { addAlert } from '../alerts/addAlert.js';
import { readDoc, readDocs } from '../core/documents.js';
import { auditAction } from './audit.js';

// Each approval returns what it adds to the profile or employer.
const approvePerson = async (transaction, { input, subject, submission }, server) => {
    const { uid, legalName, idNumberHash } = submission;
    if (hashIdNumber(input.idNumber, server) !== idNumberHash) {
        refuse('id-differs', { field: 'idNumber' });
    }
    const claim = await readDoc(transaction, idClaimRef(server.db, submission));
    if (claim && claim.uid !== uid) {
        refuse('id-taken', { holderId: claim.uid });
    }
    transaction.set(idClaimRef(server.db, submission), { uid });
    return { legalName, idNumberHash, displayName: subject.displayName || legalName };
};

const approveCompany = (transaction, { submission: { uid, companyName, address } }, { db, clock }) => {
    transaction.set(db.doc(`companyCards/${uid}`), { companyName, address, verifiedAt: clock.now() });
    return {};
};

const decision = (kind, schema, approve) => ({
    who: 'operator',
    input: schema,
    run: ({ input, caller, newId }, server) =>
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
            const gained = approved && (await approve(transaction, { input, subject, submission }, server));
            transaction.update(refs[0], { ...gained, verifyStatus: status, rejectReason: reason });
            transaction.update(refs[1], { status, reason, decidedAt: server.clock.now(), decidedBy: newId });

            const event = `${kind}-${status}`;
            addAlert(transaction, { to: uid, kind: event, key: submissionId, params: { reason } }, server);
            auditAction(transaction, caller, { action: event, subjectId: uid, details: { reason } }, server);
            return { status };
        }),
});

export const decidePerson = decision('person', personDecision, approvePerson);

export const decideCompany = decision('company', companyDecision, approveCompany);
