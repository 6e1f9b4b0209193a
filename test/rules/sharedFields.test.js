// A field that a client writes is checked twice, by its form's schema and by the rules. One table holds both to the same answers.
import { after, test } from 'node:test';
import { inspect } from 'node:util';
import { expect } from 'expect';
import { PAY_TYPES } from '../../functions/domain/crew.js';
import { TRADES } from '../../functions/domain/jobs/trades.js';
import { LIMITS } from '../../functions/domain/limits.js';
import { displayNameChange, roleChoice } from '../../functions/domain/schemas/account.js';
import { checkInput } from '../../functions/domain/schemas/check.js';
import { LANGUAGES } from '../../functions/domain/schemas/fields.js';
import { jobSchema, preferencesSchema } from '../../functions/domain/schemas/jobs.js';
import { siteInput } from '../../functions/domain/schemas/sites.js';
import { messageSchema } from '../../functions/domain/schemas/talk.js';
import { courseInput, lessonTitleInput } from '../../functions/domain/schemas/training.js';
import { isAllowed, startProject, write, writeRow } from './matrix/project.js';
import { rowAt } from './matrix/rows.js';

const project = await startProject();
after(project.stop);

// Each of these gives cases: [changes, whether they are good].
const cases = (good, bad) => [
    ...good.map((changes) => [changes, true]),
    ...bad.map((changes) => [changes, false]),
];
const values = (field, ...lists) => cases(...lists.map((list) => list.map((value) => ({ [field]: value }))));
const whole = (field, min, max) =>
    values(field, [min, max], [min - 1, max + 1, min + 0.5, String(min), null, NaN]);
const flag = (field) => values(field, [true, false], ['yes']);
const text = (field, min, max) =>
    values(
        field,
        ['工'.repeat(min), '𠮷'.repeat(max)],
        ['工'.repeat(max + 1), 7, ...(min > 0 ? ['𠮷'.repeat(min - 1), '  ', '\u3000\u3000'] : [])],
    );
const dated = (firstDate, lastDate) => ({ flexible: true, firstDate, lastDate });

const PIN = cases(
    [{ lat: -90, lng: 180 }],
    [{ lat: 0, lng: 0 }, { lat: 90.1 }, { lng: -180.1 }, { lat: NaN }, { lng: null }],
);
const CITY = values('city', ['110100', '650100'], ['深圳', '4403', 440300]);

const TABLE = [
    ['profiles/worker', displayNameChange, text('displayName', 1, LIMITS.nameChars)],
    ['profiles/worker', roleChoice, values('language', LANGUAGES, ['fr', null])],
    [
        'profiles/worker',
        preferencesSchema,
        [
            ...CITY,
            ...values('trades', [[], TRADES], [['astronaut'], 'care']),
            ...['prefersFlexible', 'jobAlerts', 'findable'].flatMap(flag),
        ],
    ],
    [
        'jobs/open',
        jobSchema,
        [
            ...text('title', 2, LIMITS.nameChars),
            ...text('description', 0, LIMITS.descriptionChars),
            ...text('address', 1, LIMITS.addressChars),
            ...values('trade', TRADES.slice(0, 2), ['astronaut']),
            ...CITY,
            ...PIN,
            ...values('payType', PAY_TYPES, ['yearly']),
            ...whole('payFen', 1, LIMITS.wageFen),
            ...whole('headcount', 1, LIMITS.headcount),
            ...['shiftStart', 'shiftEnd'].flatMap((field) =>
                values(field, ['00:00', '23:59'], ['24:00', '8:00']),
            ),
            ...values('status', ['draft'], ['closed']),
            ...['payAtCheckOut', 'unlisted'].flatMap(flag),
            ...cases(
                [dated('2028-02-29', '2028-02-29')],
                [dated(null, null), dated('2027-03-02', '2027-03-01'), dated('2027-02-01', '2027-02-29')],
            ),
        ],
    ],
    [
        'sites/a',
        siteInput,
        [
            ...text('name', 1, LIMITS.nameChars),
            ...PIN,
            ...whole('radiusM', LIMITS.minRadiusM, LIMITS.maxRadiusM),
        ],
    ],
    [
        'courses/safety',
        courseInput,
        [...text('title', 1, LIMITS.nameChars), ...text('description', 0, LIMITS.reasonChars)],
    ],
    ['lessons/one', lessonTitleInput, text('title', 1, LIMITS.nameChars)],
    ['conversations/open_worker/messages/a', messageSchema, text('body', 1, LIMITS.messageChars)],
];

// A form holds the pin as one field, and has its answer on being found.
const asInput = (data) => ({
    ...data,
    pin: { lat: data.lat, lng: data.lng },
    findable: data.findable ?? false,
});

for (const [path, schema, fieldCases] of TABLE) {
    const fields = new Set(fieldCases.flatMap(([changes]) => Object.keys(changes)));
    test(`${path}: ${[...fields].join(', ')}`, async () => {
        const row = rowAt(path);
        const faults = [];
        for (const [changes, good] of fieldCases) {
            await write(project.server, { [path]: row.create ? null : row.data });
            const bySchema = 'value' in checkInput(schema, asInput({ ...row.data, ...changes }));
            const byRules = await isAllowed(writeRow(project.clients[row.writer], row, changes));
            if (bySchema !== good || byRules !== good) {
                faults.push(inspect({ changes, bySchema, byRules }, { maxStringLength: 12 }));
            }
        }
        await writeRow(project.server, row);
        expect(faults).toEqual([]);
    });
}
