// What a scenario may say. Values that only the server judges pass as they are, so that a story can
// show a bad one being refused.
import * as v from 'valibot';
import { PAY_TYPES } from '../../../functions/domain/crew.js';
import { chinaInstant, isDate } from '../../../functions/domain/dates.js';
import { integer, wholeNumber } from '../../../functions/domain/schemas/fields.js';

const MOST_AT_ONCE = 500;
const TIME = /^([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,3})?)?$/;

const textLike = (example, fits) =>
    v.custom((text) => typeof text === 'string' && fits(text), `must be ${example}`);

const partsOf = (text) => text.split(/[T ]/);

const isMoment = (text) => {
    const [day, clock = '00:00', ...rest] = partsOf(text);
    return isDate(day) && TIME.test(clock) && rest.length === 0;
};

// Valibot would take a list for a record.
const named = (value) =>
    v.pipe(
        v.custom(
            (given) => given instanceof Object && !Array.isArray(given),
            'must list names and their values',
        ),
        v.record(v.string(), value),
    );

const date = textLike('a date such as 2027-03-01', isDate);
const time = textLike('a time such as 08:00', (text) => TIME.test(text));
const moment = v.pipe(
    textLike('a China time such as 2027-03-01T08:00', isMoment),
    v.transform((text) => chinaInstant(...partsOf(text))),
);
const word = v.pipe(
    v.union([v.string(), v.number()], 'must be a name'),
    v.transform(String),
    v.nonEmpty('must be a name'),
);
const sent = v.union([v.string(), v.number()], 'must be a number or text');
const verdict = v.picklist(['approve', 'reject']);

const terms = { payType: v.picklist(PAY_TYPES), wageFen: sent };

const everyone = v.pipe(
    v.literal('all'),
    v.transform(() => undefined),
);

const drafting = {
    name: v.optional(word),
    period: v.pipe(v.array(sent, 'must be [first, last]'), v.length(2, 'must be [first, last]')),
    workers: v.optional(v.union([v.array(word), everyone], 'must be a list of names, or all')),
    deduct: v.optional(named(sent), {}),
    add: v.optional(named(sent), {}),
};

const KEYS = {
    punch: {
        worker: word,
        type: sent,
        metres: v.optional(v.number(), 0),
        accuracyM: v.optional(sent, 10),
        mocked: v.optional(v.boolean(), false),
        forgot: v.optional(v.boolean(), false),
        queuedAt: v.optional(moment),
        id: v.optional(word),
    },
    work: {
        worker: v.union(
            [word, v.pipe(v.array(word), v.nonEmpty('must have a name'))],
            'must be a name or a list of names',
        ),
        dates: v.pipe(
            v.array(date),
            v.check(
                (dates) => dates.length <= 2 && dates[0] <= dates.at(-1),
                'must be [day] or [first, last]',
            ),
        ),
        from: time,
        to: time,
    },
    review: { worker: word, date, verdict },
    correct: {
        worker: word,
        date,
        out: v.union([moment, time], 'must be a time such as 17:00 or 2027-03-01T17:00'),
    },
    pieces: { worker: word, date: sent, count: sent },
    recontract: { worker: word, ...terms, startDate: sent },
    end: { worker: word, lastDate: sent },
    topUp: { amountFen: sent },
    provider: { worker: word, answers: v.array(v.picklist(['fail', 'lose-reply', 'lose-request'])) },
    advance: { worker: word, amountFen: sent },
    decide: { worker: word, verdict },
    draft: drafting,
    confirm: { name: v.optional(word) },
    run: drafting,
    retry: {},
    together: { steps: v.lazy(() => steps) },
    check: {},
};

const OF_EVERY_STEP = {
    at: v.optional(moment),
    times: v.optional(wholeNumber(1, MOST_AT_ONCE)),
    expect: v.optional(named(v.unknown())),
};

const VERB_NAMES = Object.keys(KEYS);

const step = v.variant(
    'do',
    VERB_NAMES.map((verb) => v.strictObject({ do: v.literal(verb), ...OF_EVERY_STEP, ...KEYS[verb] })),
    ({ path, input }) =>
        `${path && input !== undefined ? `unknown verb "${input}"` : 'a step needs a verb'}; the verbs are ${VERB_NAMES.join(', ')}`,
);

const steps = v.pipe(v.array(step, 'must be a list of steps'), v.nonEmpty('must have a step'));

export const scenarioSchema = v.strictObject({
    name: word,
    start: v.optional(moment, '2027-03-01T00:00'),
    balanceFen: v.optional(v.pipe(integer, v.minValue(0)), 100_000_000),
    radiusM: v.optional(v.number(), 100),
    workers: v.optional(
        named(v.strictObject({ ...terms, startDate: v.optional(date), monthStartDay: v.optional(integer) })),
        {},
    ),
    steps,
});
