// Refusals on the wire. The reason travels in `details`, since the client SDK alters messages.
import { HttpsError } from 'firebase-functions/https';
import { Refusal } from '../../domain/refusal.js';

const CODES = {
    'signed-out': 'unauthenticated',
    forbidden: 'permission-denied',
    invalid: 'invalid-argument',
    'not-found': 'not-found',
};

// Anything but a refusal is thrown on, to be logged and answered as an internal error.
export const toHttpsError = (error) => {
    if (!(error instanceof Refusal)) {
        throw error;
    }
    const { reason, details } = error;
    return new HttpsError(CODES[reason] ?? 'failed-precondition', reason, { ...details, reason });
};
