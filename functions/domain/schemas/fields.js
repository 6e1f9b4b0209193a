// The parts of which schemas are made. A form and its call check against the same schema.
import * as z from 'zod/mini';
import { isDate } from '../dates.js';
import { LIMITS } from '../limits.js';
import { Refusal, refuse } from '../refusal.js';
import { charCount, tidyLine, tidyText } from '../text.js';

export { z };

// Passes a value through `read`, which returns it cleaned or refuses. On an object, a refusal
// whose details name a `field` is shown beside that field.
export const readWith = (schema, read) =>
    z.pipe(
        schema,
        z.transform((value, { issues }) => {
            try {
                return read(value);
            } catch (error) {
                if (!(error instanceof Refusal)) {
                    throw error;
                }
                const { field, ...details } = error.details;
                const params = { reason: error.reason, ...details };
                issues.push({ code: 'custom', input: value, path: field ? [field] : [], params });
                return z.NEVER;
            }
        }),
    );

const textOf = (tidy, max, min) =>
    readWith(z.string(), (typed) => {
        const text = tidy(typed);
        const length = charCount(text);
        if (length < min) {
            refuse(length === 0 ? 'required' : 'too-short', { min });
        }
        return length > max ? refuse('too-long', { max }) : text;
    });

export const line = (max, { min = 1 } = {}) => textOf(tidyLine, max, min);

export const paragraph = (max, { min = 1 } = {}) => textOf(tidyText, max, min);

export const reasonText = paragraph(LIMITS.reasonChars);

// Never a slash, so that an id cannot reach into another collection.
export const documentId = z.string().check(z.regex(/^[A-Za-z0-9][\w-]{0,159}$/));

export const wholeNumber = (min, max) => z.number().check(z.gte(min), z.lte(max), z.refine(Number.isInteger));

const fenUpTo = (maxFen) =>
    readWith(z.int(), (fen) => {
        if (fen <= 0) {
            refuse('amount-zero');
        }
        return fen > maxFen ? refuse('amount-too-large', { maxFen }) : fen;
    });

export const amountFen = fenUpTo(LIMITS.amountFen);

export const wageFen = fenUpTo(LIMITS.wageFen);

export const date = z.string().check(z.startsWith('20'), z.refine(isDate));

export const month = z.string().check(z.regex(/^20\d\d-(0[1-9]|1[0-2])$/));

export const time = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

export const instant = wholeNumber(0, Date.UTC(2100, 0));

export const latitude = z.number().check(z.gte(-90), z.lte(90));

export const longitude = z.number().check(z.gte(-180), z.lte(180));

export const LANGUAGES = ['zh', 'en'];

export const language = z.enum(LANGUAGES);
