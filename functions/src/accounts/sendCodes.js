// The calls that text a code. None looks at whether the number has an account.
import { readNewPhone, readPhone } from '../../domain/identity/phone.js';
import { codeRequest, typedPhone } from '../../domain/schemas/account.js';
import { v } from '../../domain/schemas/fields.js';
import { PURPOSES, textCode } from './codes/textCode.js';

export const sendCode = {
    who: 'anyone',
    input: codeRequest,
    run: (request, server) => {
        const { phone, language } = request.input;
        return textCode({ phone: readPhone(phone), purpose: PURPOSES.signIn, language }, request, server);
    },
};

// Before a change that a borrowed phone must not make unnoticed.
export const sendOwnCode = {
    who: 'member',
    input: v.object({}),
    run: (request, server) => {
        const { phone, language } = request.caller.profile;
        return textCode({ phone, purpose: PURPOSES.confirm, language }, request, server);
    },
};

export const sendNewNumberCode = {
    who: 'member',
    input: v.object({ phone: typedPhone }),
    run: (request, server) => {
        const { profile } = request.caller;
        const phone = readNewPhone(request.input.phone, profile);
        return textCode({ phone, purpose: PURPOSES.newNumber, language: profile.language }, request, server);
    },
};
