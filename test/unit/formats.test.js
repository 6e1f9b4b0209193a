import { test } from 'node:test';
import { expect } from 'expect';
import { createI18n } from '../../src/i18n/createI18n.js';
import { FORMATS } from '../../src/i18n/formats.js';

const PERIODS = [
    ['2027-03-18', '2027-03-18', '18 Mar', '3月18日'],
    ['2027-03-01', '2027-03-18', '1–18 Mar', '3月1–18日'],
    ['2027-02-26', '2027-03-25', '26 Feb – 25 Mar', '2月26日 – 3月25日'],
];

test('a period names its month once, unless it spans two', () => {
    for (const [first, last, ...written] of PERIODS) {
        const inLanguage = (language) =>
            FORMATS.period([first, last], createI18n(language).t, language)
                .replaceAll('\u00a0', ' ')
                .replaceAll('\u2060', '');
        expect(['en', 'zh'].map(inLanguage)).toEqual(written);
    }
});
