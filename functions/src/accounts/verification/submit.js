// Sends a person's or a company's details, with the photos already uploaded, to the operator's queue.
import { chinaDate } from '../../../domain/dates.js';
import { isOfWorkingAge, WORKING_AGE } from '../../../domain/identity/idNumber.js';
import { PHOTO_SLOTS } from '../../../domain/identity/verification.js';
import { refuse } from '../../../domain/refusal.js';
import { companyDetails, personDetails } from '../../../domain/schemas/account.js';
import { readDocs } from '../../core/documents.js';
import { hashIdNumber } from '../hashes.js';
import { checkMaySubmit, photoFolder, subjectRef, submissionRef } from './records.js';

// `claims` go to the operator, and `shown` onto the profile or employer at once.
const submit = async ({ kind, claims, shown }, { caller, newId }, { db, files, clock }) => {
    const { uid, role, profile } = caller;
    const uploaded = await files.list(photoFolder(uid));
    const missing = PHOTO_SLOTS[kind].find((slot) => !uploaded.includes(`${slot}.jpg`));
    if (missing) {
        refuse('photo-missing', { field: missing });
    }
    const refs = [subjectRef(db, uid, kind), submissionRef(db, uid, kind)];
    return db.runTransaction(async (transaction) => {
        const [subject, last] = await readDocs(transaction, refs);
        if (last?.submittedBy === newId) {
            return { submissionId: last.submissionId };
        }
        checkMaySubmit(subject);
        // Not from the request id, which would let a caller pass new details off as ones already seen.
        const submissionId = db.collection('verifications').doc().id;
        transaction.update(refs[0], { ...shown, verifyStatus: 'pending', rejectReason: null });
        transaction.set(refs[1], {
            ...claims,
            uid,
            role,
            language: profile.language,
            kind,
            submissionId,
            status: 'pending',
            submittedAt: clock.now(),
            submittedBy: newId,
        });
        return { submissionId };
    });
};

export const submitPerson = {
    who: 'member',
    input: personDetails,
    run(request, server) {
        const { legalName, idNumber } = request.input;
        if (!isOfWorkingAge(idNumber, chinaDate(server.clock.now()))) {
            refuse('id-too-young', { field: 'idNumber', age: WORKING_AGE });
        }
        const claims = { legalName, idNumberHash: hashIdNumber(idNumber, server) };
        return submit({ kind: 'person', claims, shown: { submittedName: legalName } }, request, server);
    },
};

export const submitCompany = {
    who: 'employer',
    input: companyDetails,
    run: (request, server) =>
        submit({ kind: 'company', claims: request.input, shown: request.input }, request, server),
};
