// Mainland mobile numbers, in E.164. Only the server imports this, since the library's data is large.
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { refuse } from '../refusal.js';
import { compact } from './compact.js';

export const readPhone = (typed) => {
    const parsed = parsePhoneNumberFromString(compact(typed).replace(/[()]/g, ''), {
        defaultCountry: 'CN',
        extract: false,
    });
    if (parsed && parsed.countryCallingCode !== '86') {
        refuse('phone-foreign', { field: 'phone' });
    }
    return parsed?.isValid() ? parsed.number : refuse('phone-unreadable', { field: 'phone' });
};

export const readNewPhone = (typed, profile) => {
    const phone = readPhone(typed);
    return phone === profile.phone ? refuse('phone-unchanged', { field: 'phone' }) : phone;
};
