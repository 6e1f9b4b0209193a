// Deletes the caller's account. A blank profile stays, which signs out every device and which the
// other party's records still point to.
import { MINUTE_MS } from '../../../domain/dates.js';
import { refuse } from '../../../domain/refusal.js';
import { accountDeletion } from '../../../domain/schemas/account.js';
import { v } from '../../../domain/schemas/fields.js';
import { readDoc } from '../../core/documents.js';
import { blankProfile } from '../blankRecords.js';
import { spendOwnCode } from '../codes/checkCode.js';
import { phoneRef } from '../phoneIndex.js';
import { idClaimRef } from '../verification/records.js';
import { erase } from './erase.js';
import { obstaclesFor } from './obstacles.js';

const SWEEP_AFTER_MS = 2 * MINUTE_MS;

const closeAccount = (uid, server) =>
    server.db.runTransaction(async (transaction) => {
        const { db, clock } = server;
        const profileRef = db.doc(`profiles/${uid}`);
        const profile = await readDoc(transaction, profileRef);
        if (profile.deletedAt) {
            return;
        }
        transaction.set(profileRef, {
            ...blankProfile({ ...profile, phone: null }),
            sessionEpoch: profile.sessionEpoch + 1,
            deletedAt: clock.now(),
            eraseAt: clock.now() + SWEEP_AFTER_MS,
        });
        transaction.delete(phoneRef(profile.phone, server));
        if (profile.idNumberHash) {
            transaction.delete(idClaimRef(db, profile));
        }
        if (profile.role === 'employer') {
            transaction.update(db.doc(`employers/${uid}`), { verifyStatus: 'none' });
            transaction.delete(db.doc(`companyCards/${uid}`));
            transaction.delete(db.doc(`siteLists/${uid}`));
        }
    });

export const deletionObstacles = {
    who: 'member',
    input: v.object({}),
    run: ({ caller }, server) => obstaclesFor(caller, server),
};

export const deleteAccount = {
    who: 'member',
    input: accountDeletion,
    async run(request, server) {
        const { caller } = request;
        await spendOwnCode(request, server);
        const obstacles = await obstaclesFor(caller, server);
        if (obstacles.length > 0) {
            refuse('account-unsettled', { obstacles });
        }
        await closeAccount(caller.uid, server);
        await erase(caller.profile, server);
        return {};
    },
};
