// What a scenario may say. Values that only the server judges pass as they are, so that a story can
// show a bad one being refused.
import * as z from 'zod';
import { PAY_TYPES } from '../../../functions/domain/crew.js';
import { chinaInstant, isDate } from '../../../functions/domain/dates.js';

const MOST_AT_ONCE = 500;
const TIME = /^([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,3})?)?$/;

const textLike = (example, fits) => z.string(`must be ${example}`).refine(fits, `must be ${example}`);

const partsOf = (text) => text.split(/[T ]/);

const isMoment = (text) => {
    const [day, clock = '00:00', ...rest] = partsOf(text);
    return isDate(day) && TIME.test(clock) && rest.length === 0;
};

const date = textLike('a date such as 2027-03-01', isDate);
const time = textLike('a time such as 08:00', (text) => TIME.test(text));
const moment = textLike('a China time such as 2027-03-01T08:00', isMoment).transform((text) =>
    chinaInstant(...partsOf(text)),
);
const word = z.union([z.string().min(1), z.number()], 'must be a name').transform(String);
const sent = z.union([z.string(), z.number()], 'must be a number or text');
const verdict = z.enum(['approve', 'reject']);

const terms = { payType: z.enum(PAY_TYPES), wageFen: sent };

const drafting = {
    name: word.optional(),
    period: z.tuple([sent, sent], 'must be [first, last]'),
    workers: z
        .union(
            [z.array(word), z.literal('all').transform(() => undefined)],
            'must be a list of names, or all',
        )
        .optional(),
    deduct: z.record(z.string(), sent).default({}),
    add: z.record(z.string(), sent).default({}),
};

const KEYS = {
    punch: {
        worker: word,
        type: sent,
        metres: z.number().default(0),
        accuracyM: sent.default(10),
        mocked: z.boolean().default(false),
        forgot: z.boolean().default(false),
        queuedAt: moment.optional(),
        id: word.optional(),
    },
    work: {
        worker: z.union([word, z.array(word).min(1)], 'must be a name or a list of names'),
        dates: z
            .array(date)
            .refine(
                (dates) => dates.length <= 2 && dates[0] <= dates.at(-1),
                'must be [day] or [first, last]',
            ),
        from: time,
        to: time,
    },
    review: { worker: word, date, verdict },
    correct: {
        worker: word,
        date,
        out: z.union([moment, time], 'must be a time such as 17:00 or 2027-03-01T17:00'),
    },
    pieces: { worker: word, date: sent, count: sent },
    recontract: { worker: word, ...terms, startDate: sent },
    end: { worker: word, lastDate: sent },
    topUp: { amountFen: sent },
    provider: { worker: word, answers: z.array(z.enum(['fail', 'lose-reply', 'lose-request'])) },
    advance: { worker: word, amountFen: sent },
    decide: { worker: word, verdict },
    draft: drafting,
    confirm: { name: word.optional() },
    run: drafting,
    retry: {},
    together: { steps: z.lazy(() => steps) },
    check: {},
};

const OF_EVERY_STEP = {
    at: moment.optional(),
    times: z.int().min(1).max(MOST_AT_ONCE).optional(),
    expect: z.record(z.string(), z.unknown(), 'must list names and their values').optional(),
};

const VERB_NAMES = Object.keys(KEYS);

const step = z.discriminatedUnion(
    'do',
    VERB_NAMES.map((verb) => z.strictObject({ do: z.literal(verb), ...OF_EVERY_STEP, ...KEYS[verb] })),
    {
        error: ({ input }) =>
            `${input?.do === undefined ? 'a step needs a verb' : `unknown verb "${input.do}"`}; the verbs are ${VERB_NAMES.join(', ')}`,
    },
);

const steps = z.array(step, 'must be a list of steps').min(1, 'must have a step');

export const scenarioSchema = z.strictObject({
    name: word,
    start: moment.prefault('2027-03-01T00:00'),
    balanceFen: z.int().min(0).default(100_000_000),
    radiusM: z.number().default(100),
    workers: z
        .record(
            z.string(),
            z.strictObject({ ...terms, startDate: date.optional(), monthStartDay: z.int().optional() }),
        )
        .default({}),
    steps,
});
