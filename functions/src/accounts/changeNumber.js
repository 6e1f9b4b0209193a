// Changing the number takes a code on both the old and the new one.
import { readPhone } from '../../domain/identity/phone.js';
import { refuse } from '../../domain/refusal.js';
import { numberChange } from '../../domain/schemas/account.js';
import { readDoc } from '../core/documents.js';
import { checkCode } from './codes/checkCode.js';
import { PURPOSES } from './codes/textCode.js';
import { moveNumber } from './phoneIndex.js';

export const changeNumber = {
    who: 'member',
    input: numberChange,
    async run(request, server) {
        const { input, caller } = request;
        const phone = readPhone(input.phone);
        const onOld = {
            phone: caller.profile.phone,
            purpose: PURPOSES.confirm,
            code: input.oldCode,
            field: 'oldCode',
        };
        const onNew = { phone, purpose: PURPOSES.newNumber, code: input.newCode, field: 'newCode' };
        if (phone === onOld.phone) {
            return { phone };
        }
        // A slip in the second code must not use up the first.
        await checkCode({ ...onOld, keep: true }, request, server);
        await checkCode(onNew, request, server);
        await checkCode(onOld, request, server);

        await server.db.runTransaction(async (transaction) => {
            const profile = await readDoc(transaction, server.db.doc(`profiles/${caller.uid}`));
            if (![onOld.phone, phone].includes(profile.phone)) {
                refuse('signed-out');
            }
            await moveNumber(transaction, profile, phone, server);
        });
        return { phone };
    },
};
