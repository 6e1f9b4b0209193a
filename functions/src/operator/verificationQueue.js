// The verifications that wait for the operator, oldest first, and their photos.
import { kindOfSlot } from '../../domain/identity/verification.js';
import { photoRequest, queueRequest } from '../../domain/schemas/operator.js';
import { photoKey, submissionRef } from '../accounts/verification/records.js';
import { readDocs, readOwnDoc, rowsOf } from '../core/documents.js';
import { auditLook } from './audit.js';

// A licence names its legal representative, whom the operator compares with the account's owner.
const withOwners = async (companies, db) => {
    const owners = await readDocs(
        db,
        companies.map(({ uid }) => submissionRef(db, uid, 'person')),
    );
    return companies.map((company, index) => ({
        ...company,
        ownerName: owners[index]?.legalName ?? '',
        ownerStatus: owners[index]?.status ?? 'none',
    }));
};

export const waitingVerifications = {
    who: 'operator',
    input: queueRequest,
    async run({ input: { kind, limit }, caller }, server) {
        const waiting = await server.db
            .collection('verifications')
            .where('kind', '==', kind)
            .where('status', '==', 'pending')
            .orderBy('submittedAt')
            .limit(limit)
            .get();
        const rows = rowsOf(waiting).map(({ idNumberHash, submittedBy, ...shown }) => shown);
        const details = { kind, uids: rows.map(({ uid }) => uid) };
        await auditLook(caller, { action: 'verification-queue', details }, server);
        return kind === 'company' ? withOwners(rows, server.db) : rows;
    },
};

export const verificationPhoto = {
    who: 'operator',
    input: photoRequest,
    async run({ input: { uid, slot }, caller }, server) {
        // A photo that was uploaded but never sent for review is nobody's business.
        await readOwnDoc(server.db, submissionRef(server.db, uid, kindOfSlot(slot)), uid, 'uid');
        const body = await server.files.read(photoKey(uid, slot));
        await auditLook(caller, { action: 'verification-photo', subjectId: uid, details: { slot } }, server);
        return { type: 'image/jpeg', body };
    },
};
