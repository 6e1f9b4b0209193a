// The one-time code.
import { MINUTE_MS } from '../dates.js';
import { refuse } from '../refusal.js';
import { compact } from './compact.js';

export const CODE = { digits: 6, tries: 5, lifeMs: 5 * MINUTE_MS, gapSeconds: 60, perDay: 10 };

export const readCode = (typed) => {
    const code = compact(typed);
    return code.length === CODE.digits && /^\d+$/.test(code) ? code : refuse('code-incomplete');
};

const digitRunsIn = (typed) => compact(typed).match(/\d+/g) ?? [];

// What a code field keeps of typed or pasted text, which may be the whole message. A whole code
// replaces the digits that were there `before`, since pasting and autofill put it after them.
export const codeDigitsIn = (typed, before = '') => {
    const added = typed.startsWith(before) ? typed.slice(before.length) : typed;
    return (
        digitRunsIn(added).find((run) => run.length === CODE.digits) ??
        digitRunsIn(typed).join('').slice(0, CODE.digits)
    );
};
