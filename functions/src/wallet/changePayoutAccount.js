// Changing where wages go takes a fresh code and the ID number, so a borrowed phone is not enough.
import { isDeepStrictEqual } from 'node:util';
import { readPhone } from '../../domain/identity/phone.js';
import { maskedAccountOf } from '../../domain/pay/payoutAccount.js';
import { refuse } from '../../domain/refusal.js';
import { payoutAccountInput } from '../../domain/schemas/payoutAccount.js';
import { spendOwnCode } from '../accounts/codes/checkCode.js';
import { hashIdNumber } from '../accounts/hashes.js';
import { addAlert } from '../alerts/addAlert.js';
import { idFrom } from '../core/documents.js';
import { retryPayoutsOfWorker } from './payouts/retry.js';

export const changePayoutAccount = {
    who: 'seeker',
    verified: true,
    input: payoutAccountInput,
    async run(request, server) {
        const { input, caller, newId } = request;
        const account = { channel: input.channel, phone: readPhone(input.phone) };
        const idNumberHash = hashIdNumber(input.idNumber, server);
        // A repeated request may use its code again, but not to try another ID number.
        await spendOwnCode({ ...request, newId: idFrom(newId, idNumberHash) }, server);
        if (idNumberHash !== caller.profile.idNumberHash) {
            refuse('id-differs', { field: 'idNumber' });
        }
        // The default is not stored, so that it follows the sign-in number when that changes.
        const isDefault = account.channel === 'alipay' && account.phone === caller.profile.phone;
        const payoutAccount = isDefault ? null : account;
        if (!isDeepStrictEqual(payoutAccount, caller.profile.payoutAccount ?? null)) {
            const batch = server.db.batch();
            batch.update(server.db.doc(`profiles/${caller.uid}`), { payoutAccount });
            const params = maskedAccountOf(account);
            addAlert(batch, { to: caller.uid, kind: 'payout-account-changed', key: newId, params }, server);
            await batch.commit();
        }
        // What failed to arrive is held for this worker already, and need not wait for the employer.
        await retryPayoutsOfWorker(caller.uid, server);
        return account;
    },
};
