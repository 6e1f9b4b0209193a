// A company's unified social credit code, of GB 32100.
import { refuse } from '../refusal.js';
import { compact } from './compact.js';

const ALPHABET = '0123456789ABCDEFGHJKLMNPQRTUWXY';

export const creditCheckCharacter = (first17) => {
    const sum = Array.from(first17).reduce(
        (total, char, index) => total + ALPHABET.indexOf(char) * 3 ** index,
        0,
    );
    return ALPHABET[(31 - (sum % 31)) % 31];
};

export const readCreditCode = (typed) => {
    const code = compact(typed);
    if (code.length !== 18) {
        refuse('credit-code-length', { typed: code.length });
    }
    if (Array.from(code).some((char) => !ALPHABET.includes(char))) {
        refuse('credit-code-letters');
    }
    return creditCheckCharacter(code.slice(0, 17)) === code[17] ? code : refuse('credit-code-mistyped');
};
