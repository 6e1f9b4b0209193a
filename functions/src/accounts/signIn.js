// Trades a right code for a custom token.
import { readPhone } from '../../domain/identity/phone.js';
import { signInAttempt } from '../../domain/schemas/account.js';
import { readDoc } from '../core/documents.js';
import { checkCode } from './codes/checkCode.js';
import { PURPOSES } from './codes/textCode.js';
import { phoneRef } from './phoneIndex.js';

const uidFor = (phone, server) =>
    server.db.runTransaction(async (transaction) => {
        const known = await readDoc(transaction, phoneRef(phone, server));
        const uid = known?.uid ?? server.db.collection('profiles').doc().id;
        if (!known) {
            transaction.create(phoneRef(phone, server), { uid });
        }
        return uid;
    });

export const signIn = {
    who: 'anyone',
    input: signInAttempt,
    async run(request, server) {
        const phone = readPhone(request.input.phone);
        await checkCode({ phone, purpose: PURPOSES.signIn, code: request.input.code }, request, server);
        const uid = await uidFor(phone, server);
        const profile = await readDoc(server.db, server.db.doc(`profiles/${uid}`));
        // A newcomer's token carries the number until the choice of role puts it on a profile.
        const claims =
            profile?.phone === phone ? { sessionEpoch: profile.sessionEpoch } : { sessionEpoch: 0, phone };
        return { token: await server.auth.createCustomToken(uid, claims) };
    },
};
