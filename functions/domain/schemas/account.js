// Signing in, verification and the account itself.
import { readCode } from '../identity/code.js';
import { readCreditCode } from '../identity/creditCode.js';
import { readIdNumber } from '../identity/idNumber.js';
import { withMiddleDots } from '../identity/names.js';
import { PHOTO_SLOTS } from '../identity/verification.js';
import { LIMITS } from '../limits.js';
import { refuse } from '../refusal.js';
import { language, line, readWith, z } from './fields.js';

const typedNumber = line(LIMITS.nameChars);

// The server reads it with identity/phone.js.
export const typedPhone = typedNumber;
export const oneTimeCode = readWith(typedNumber, readCode);
export const idNumber = readWith(typedNumber, readIdNumber);
export const personName = readWith(line(LIMITS.nameChars), withMiddleDots);
export const photoSlot = z.enum(Object.values(PHOTO_SLOTS).flat());

export const codeRequest = z.object({ phone: typedPhone, language });

export const signInAttempt = z.object({ phone: typedPhone, code: oneTimeCode });

export const roleChoice = z.object({ role: z.enum(['seeker', 'employer']), language });

export const photoUpload = z.object({ slot: photoSlot, consent: z.literal(true) });

export const personDetails = z.object({ legalName: personName, idNumber });

export const companyDetails = z.object({
    companyName: line(LIMITS.nameChars),
    address: line(LIMITS.addressChars),
    creditCode: readWith(typedNumber, readCreditCode),
});

// On the forms each photo is a field too, which holds how its upload stands.
const uploaded = readWith(z.string(), (state) => {
    if (state === 'sending') {
        refuse('photo-sending');
    }
    return state === 'sent' ? state : refuse('photo-missing');
});

export const personForm = z.extend(personDetails, { front: uploaded, back: uploaded });

export const companyForm = z.extend(companyDetails, { licence: uploaded });

export const displayNameChange = z.object({ displayName: personName });

export const numberChange = z.object({ phone: typedPhone, oldCode: oneTimeCode, newCode: oneTimeCode });

export const accountDeletion = z.object({ code: oneTimeCode });
