// A deploy lists the functions before any setting or secret is there.
import '../../dev/server/stayLocal.js';
import fs from 'node:fs';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { expect } from 'expect';
import { gongdao } from '../../functions/index.js';
import { readSettings, SECRET_NAMES } from '../../functions/src/settings.js';

test('each function states its memory, time-out and secrets', () => {
    expect(Object.keys(gongdao)).toEqual(expect.arrayContaining(['payroll', 'payOut', 'files', 'upkeep']));
    for (const [name, { __endpoint: stated }] of Object.entries(gongdao)) {
        expect({ name, ...stated }).toMatchObject({
            name,
            availableMemoryMb: expect.any(Number),
            timeoutSeconds: expect.any(Number),
            secretEnvironmentVariables: SECRET_NAMES.map((key) => ({ key })),
        });
    }
});

test('the example settings lack only the secrets, and each is named', () => {
    const example = parseEnv(fs.readFileSync('functions/.env.example', 'utf8'));
    const missing = SECRET_NAMES.map((name) => `${name} is missing`);
    expect(() => readSettings(example)).toThrow(`: ${missing.join('; ')}.`);
});
