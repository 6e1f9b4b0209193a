// Signing in, verification and the account itself.
import { readCode } from '../identity/code.js';
import { readCreditCode } from '../identity/creditCode.js';
import { readIdNumber } from '../identity/idNumber.js';
import { withMiddleDots } from '../identity/names.js';
import { PHOTO_SLOTS } from '../identity/verification.js';
import { LIMITS } from '../limits.js';
import { refuse } from '../refusal.js';
import { language, line, readWith, v } from './fields.js';

const typedNumber = line(LIMITS.nameChars);

// The server reads it with identity/phone.js.
export const typedPhone = typedNumber;
export const oneTimeCode = readWith(typedNumber, readCode);
export const idNumber = readWith(typedNumber, readIdNumber);
export const personName = readWith(line(LIMITS.nameChars), withMiddleDots);
export const photoSlot = v.picklist(Object.values(PHOTO_SLOTS).flat());

export const codeRequest = v.object({ phone: typedPhone, language });

export const signInAttempt = v.object({ phone: typedPhone, code: oneTimeCode });

export const roleChoice = v.object({ role: v.picklist(['seeker', 'employer']), language });

export const photoUpload = v.object({ slot: photoSlot, consent: v.literal(true) });

export const personDetails = v.object({ legalName: personName, idNumber });

export const companyDetails = v.object({
    companyName: line(LIMITS.nameChars),
    address: line(LIMITS.addressChars),
    creditCode: readWith(typedNumber, readCreditCode),
});

// On the forms each photo is a field too, which holds how its upload stands.
const uploaded = readWith(v.string(), (state) => {
    if (state === 'sending') {
        refuse('photo-sending');
    }
    return state === 'sent' ? state : refuse('photo-missing');
});

export const personForm = v.object({ ...personDetails.entries, front: uploaded, back: uploaded });

export const companyForm = v.object({ ...companyDetails.entries, licence: uploaded });

export const displayNameChange = v.object({ displayName: personName });

export const numberChange = v.object({ phone: typedPhone, oldCode: oneTimeCode, newCode: oneTimeCode });

export const exportRequest = v.object({ part: v.optional(v.number()) });

export const accountDeletion = v.object({ code: oneTimeCode });
