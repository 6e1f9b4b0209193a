// The one-time code.
import { MINUTE_MS } from '../dates.js';
import { refuse } from '../refusal.js';
import { compact } from './compact.js';

export const CODE = { digits: 6, tries: 5, lifeMs: 5 * MINUTE_MS, gapSeconds: 60, perDay: 10 };

export const readCode = (typed) => {
    const code = compact(typed);
    return code.length === CODE.digits && /^\d+$/.test(code) ? code : refuse('code-incomplete');
};

// What a code field keeps of typed or pasted text, which may be the whole message.
export const codeDigitsIn = (typed) => {
    const runs = compact(typed).match(/\d+/g) ?? [];
    return runs.find((run) => run.length === CODE.digits) ?? runs.join('').slice(0, CODE.digits);
};
