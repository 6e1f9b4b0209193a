import fs from 'node:fs';
import { test } from 'node:test';
import { expect } from 'expect';
import { OFFICE_STRINGS } from '../../backoffice/i18n/strings.js';
import { foundIn } from '../support/sourceText.js';

const flat = (strings, prefix = '') =>
    Object.entries(strings).flatMap(([key, value]) =>
        typeof value === 'string'
            ? [prefix + key.replace(/_(one|other)$/, '')]
            : flat(value, `${prefix}${key}.`),
    );

const [zh, en] = [OFFICE_STRINGS.zh, OFFICE_STRINGS.en].map((strings) => new Set(flat(strings)));

const unworded = (keys, language) => [...new Set(keys)].filter((key) => !language.has(key));

test('both languages have the same strings', () => {
    expect({ noEnglish: unworded(zh, en), noChinese: unworded(en, zh) }).toEqual({
        noEnglish: [],
        noChinese: [],
    });
});

test('every reason for a refusal is worded', () => {
    const reasons = foundIn(
        ['src', 'functions/src', 'functions/domain'],
        /(?:refuse|new Refusal)\(\s*'([\w-]+)'/g,
    );
    expect(reasons).toContain('unverified');
    expect(
        unworded(
            reasons.map((reason) => `refusals.${reason}`),
            zh,
        ),
    ).toEqual([]);
});

test('no two topics word the same refusal or alert', async () => {
    const topics = await Promise.all(
        fs.readdirSync('src/i18n/zh').map((name) => import(`../../src/i18n/zh/${name}`)),
    );
    for (const part of ['refusals', 'alertKinds']) {
        const keys = topics.flatMap((topic) => Object.keys(topic.default[part] ?? {}));
        expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
    }
});

test('every string that the app names exists', () => {
    const keys = foundIn(['src', 'backoffice'], /\bt\(\s*'([\w.-]+)'/g);
    expect(keys).toContain('common.retry');
    expect(unworded(keys, zh)).toEqual([]);
});
