// Writes the role, once, and with it the profile.
import { refuse } from '../../domain/refusal.js';
import { roleChoice } from '../../domain/schemas/account.js';
import { readDoc } from '../core/documents.js';
import { blankEmployer, blankProfile } from './blankRecords.js';
import { phoneRef } from './phoneIndex.js';

export const chooseRole = {
    who: 'signedIn',
    input: roleChoice,
    run: ({ input: { role, language }, caller: { uid, token } }, server) =>
        server.db.runTransaction(async (transaction) => {
            const { db, clock } = server;
            const { phone } = token;
            const profileRef = db.doc(`profiles/${uid}`);
            const profile = await readDoc(transaction, profileRef);
            if (profile) {
                return profile.role === role ? { role } : refuse('role-chosen');
            }
            // The number may have gone to another account since this sign-in.
            const holder = phone && (await readDoc(transaction, phoneRef(phone, server)));
            if (holder?.uid !== uid) {
                refuse('signed-out');
            }
            transaction.create(profileRef, blankProfile({ role, phone, language, createdAt: clock.now() }));
            if (role === 'employer') {
                transaction.create(db.doc(`employers/${uid}`), blankEmployer(uid));
            }
            return { role };
        }),
};
