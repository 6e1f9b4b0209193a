// The parts of which schemas are made. A form and its call check against the same schema.
import * as v from 'valibot';
import { isDate } from '../dates.js';
import { LIMITS } from '../limits.js';
import { Refusal, refuse } from '../refusal.js';
import { charCount, tidyLine, tidyText } from '../text.js';

export { v };

// Passes a value through `read`, which returns it cleaned or refuses. On an object, a refusal
// whose details name a `field` is shown beside that field.
export const readWith = (schema, read) =>
    v.pipe(
        schema,
        v.rawTransform(({ dataset, addIssue, NEVER }) => {
            try {
                return read(dataset.value);
            } catch (error) {
                if (!(error instanceof Refusal)) {
                    throw error;
                }
                addIssue({ input: error });
                return NEVER;
            }
        }),
    );

const textOf = (tidy, max, min) =>
    readWith(v.string(), (typed) => {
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
export const documentId = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w-]{0,159}$/));

export const integer = v.pipe(v.number(), v.safeInteger());

export const wholeNumber = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max), v.integer());

const fenUpTo = (maxFen) =>
    readWith(integer, (fen) => {
        if (fen <= 0) {
            refuse('amount-zero');
        }
        return fen > maxFen ? refuse('amount-too-large', { maxFen }) : fen;
    });

export const amountFen = fenUpTo(LIMITS.amountFen);

export const wageFen = fenUpTo(LIMITS.wageFen);

export const date = v.pipe(v.string(), v.startsWith('20'), v.check(isDate));

export const month = v.pipe(v.string(), v.regex(/^20\d\d-(0[1-9]|1[0-2])$/));

export const time = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

export const instant = wholeNumber(0, Date.UTC(2100, 0));

export const latitude = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));

export const longitude = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

export const LANGUAGES = ['zh', 'en'];

export const language = v.picklist(LANGUAGES);
