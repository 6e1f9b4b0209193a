// Gives an account a new number after an identity check, and signs out every device.
import { readPhone } from '../../domain/identity/phone.js';
import { refuse } from '../../domain/refusal.js';
import { numberRebinding } from '../../domain/schemas/operator.js';
import { hashIdNumber } from '../accounts/hashes.js';
import { moveNumber } from '../accounts/phoneIndex.js';
import { addAlert } from '../alerts/addAlert.js';
import { readDoc } from '../core/documents.js';
import { auditAction, auditLook } from './audit.js';

export const rebindNumber = {
    who: 'operator',
    input: numberRebinding,
    async run({ input, caller, newId }, server) {
        const { uid, reason } = input;
        const phone = readPhone(input.phone);
        const profileRef = server.db.doc(`profiles/${uid}`);
        // Logged apart, so that a wrong guess at someone's ID number leaves a trace too.
        await auditLook(caller, { action: 'identity-check', subjectId: uid }, server);
        await server.db.runTransaction(async (transaction) => {
            const profile = (await readDoc(transaction, profileRef)) ?? refuse('not-found');
            if (hashIdNumber(input.idNumber, server) !== profile.idNumberHash) {
                refuse('id-differs', { field: 'idNumber' });
            }
            if (profile.phone === phone) {
                return;
            }
            await moveNumber(transaction, profile, phone, server);
            transaction.update(profileRef, { sessionEpoch: profile.sessionEpoch + 1 });
            addAlert(transaction, { to: uid, kind: 'number-rebound', key: newId }, server);
            const details = { reason, fromEnding: profile.phone.slice(-4), toEnding: phone.slice(-4) };
            auditAction(transaction, caller, { action: 'number-rebound', subjectId: uid, details }, server);
        });
        return { phone };
    },
};
