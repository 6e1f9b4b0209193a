// Every call, upload and download × every person. Each file in doors/rows/ is async (stage) => rows,
// under names such as 'hiring.reject' or 'download payslipPdf'. A row says, apart from the server's own word:
//   who, verified, whileSuspended   who gets in, as in core/call.js
//   input      one input or several, naming records of `boss` and `worker`. None where it can name nobody else's
//   outsiders  what anyone else gets for that input, if not 'not-found': another reason, or 'nothing'
//   ends       true when it uses up a record that other rows need
import '../../dev/server/stayLocal.js';
import fs from 'node:fs';
import { test } from 'node:test';
import { expect } from 'expect';
import { areas } from '../../functions/src/areas.js';
import { everythingStored } from '../support/stored.js';
import { testWorld } from '../support/testWorld.js';
import { setStage } from './doors/stage.js';

const folder = new URL('doors/rows/', import.meta.url);

const ROLES = {
    member: ['seeker', 'employer'],
    seeker: ['seeker'],
    employer: ['employer'],
    operator: ['operator'],
};
const PARTIES = ['boss', 'worker'];
const SHUT = ['signed-out', 'forbidden', 'suspended', 'unverified'];

const doorsOf = ([area, { calls = {}, uploads = {}, downloads = {} }]) => [
    ...Object.keys(calls).map((action) => `${area}.${action}`),
    ...Object.keys(uploads).map((action) => `upload ${action}`),
    ...Object.keys(downloads).map((action) => `download ${action}`),
];

// Resolves to the reason of the refusal, or else to 'nothing' or 'an answer'.
const knock = (person, door, input, bytes) => {
    const [kind, action] = door.split(' ');
    const reply = action ? person[kind](action, input, bytes) : person.call(door, input);
    return reply.then(
        (answer) => (Object.keys(answer ?? {}).length > 0 ? 'an answer' : 'nothing'),
        (error) => error.reason ?? Promise.reject(error),
    );
};

// Why the person does not get as far as the input, if they do not.
const barOf = (person, { who, verified, whileSuspended }) =>
    who !== 'anyone' &&
    SHUT.find(
        (reason) =>
            ({
                'signed-out': !person.uid,
                forbidden: ROLES[who] && !ROLES[who].includes(person.role),
                suspended: ROLES[who] && person.suspended && !whileSuspended,
                unverified: verified && person.unverified,
            })[reason],
    );

// No schema takes it, so whoever gets in with it changes nothing.
const NONSENSE = 'nonsense';

const inputsOf = ({ input }) => (input ? [input].flat() : []);

const outsiderFaults = async (people, [door, row]) => {
    const tries = Object.entries(people).flatMap(([name, person]) => {
        const bar = barOf(person, row);
        const probing = row.input && (bar || !PARTIES.includes(name));
        const expected = bar || (probing ? (row.outsiders ?? 'not-found') : 'invalid');
        return (probing ? inputsOf(row) : [NONSENSE]).map(async (input) => {
            const got = await knock(person, door, input, row.bytes);
            return got === expected ? [] : `${door}: ${name} got ${got}, not ${expected}`;
        });
    });
    return (await Promise.all(tries)).flat();
};

// A refused draft leaves only a note, under the caller's own company, that tells the sweep to clear it.
const everythingIn = async (world) => ({
    documents: Object.fromEntries(
        Object.entries(await everythingStored(world)).filter(
            ([, data]) => `${Object.keys(data ?? {})}` !== 'scrapAt',
        ),
    ),
    files: fs
        .readdirSync(world.server.settings.STORAGE_PATH, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map(({ parentPath, name }) => `${parentPath}/${name}`),
});

test('calls, uploads and downloads', async (t) => {
    const world = await testWorld(t, { triggers: false });
    const stage = await setStage(world);
    const rows = [];
    for (const name of fs.readdirSync(folder)) {
        rows.push(...Object.entries(await (await import(new URL(name, folder))).default(stage)));
    }

    await t.test('each has a row', () => {
        expect(rows.map(([door]) => door).sort()).toEqual(Object.entries(areas).flatMap(doorsOf).sort());
    });

    await t.test(
        'only its own audience gets in, and another’s id gets nothing and changes nothing',
        async () => {
            const before = await everythingIn(world);
            const faults = [];
            for (const row of rows) {
                faults.push(...(await outsiderFaults(stage.people, row)));
            }
            expect(faults).toEqual([]);
            expect(await everythingIn(world)).toEqual(before);
        },
    );

    await t.test('the same ids do reach the records for their owner', async () => {
        const faults = [];
        for (const [door, row] of rows.toSorted(
            ([, one], [, other]) => Boolean(one.ends) - Boolean(other.ends),
        )) {
            for (const input of inputsOf(row)) {
                const got = await knock(
                    row.who === 'employer' ? stage.boss : stage.worker,
                    door,
                    input,
                    row.bytes,
                );
                if (got !== 'nothing' && [...SHUT, 'invalid', 'not-found', row.outsiders].includes(got)) {
                    faults.push(`${door}: its owner got ${got}`);
                }
            }
        }
        expect(faults).toEqual([]);
    });
});
