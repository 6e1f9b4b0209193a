// The code by which an employer's own people find a job: nine digits, written in threes.
import { compact } from '../identity/compact.js';
import { refuse } from '../refusal.js';

export const CREW_CODE_DIGITS = 9;

export const spacedCrewCode = (code) => code.match(/\d{3}/g).join(' ');

// The employer's whole message may be pasted.
export const readCrewCode = (typed) => {
    const codes = (compact(typed).match(/\d+/g) ?? []).filter((run) => run.length === CREW_CODE_DIGITS);
    return codes.length === 1 ? codes[0] : refuse('crew-code-incomplete');
};
