import { test } from 'node:test';
import { expect } from 'expect';
import { codeDigitsIn, readCode } from '../../functions/domain/identity/code.js';
import { readCreditCode } from '../../functions/domain/identity/creditCode.js';
import { isOfWorkingAge, readIdNumber } from '../../functions/domain/identity/idNumber.js';
import { legalNameIn, nameApart } from '../../functions/domain/identity/namesakes.js';
import { readPhone } from '../../functions/domain/identity/phone.js';
import { overallStatus } from '../../functions/domain/identity/verification.js';
import { personName } from '../../functions/domain/schemas/account.js';
import { checkInput, parseInput } from '../../functions/domain/schemas/check.js';
import { refusalOf } from '../support/outcomes.js';
import { fc, forAll } from '../support/property.js';

const ID = '11010519491231002X';
const CREDIT = '91350100M000100Y43';
const readName = (typed) => parseInput(personName, typed);

const ACCEPTED = [
    [
        readPhone,
        '+8613800138000',
        [
            '138 0013 8000',
            '+86 138-0013-8000',
            '008613800138000',
            '＋８６１３８００１３８０００',
            '8613800138000',
            '(+86) 13800138000',
            '\u202d138 0013 8000\u202c',
        ],
    ],
    [readCode, '042917', ['042917', '042 917', '０４２９１７']],
    [codeDigitsIn, '042917', ['042 917', '0429175', '【工道】5分钟内有效，验证码 042917。']],
    [
        readIdNumber,
        ID,
        [
            '11010519491231002x',
            '110105 19491231 002X',
            '１１０１０５１９４９１２３１００２ｘ',
            '11010519491231002×',
        ],
    ],
    [readCreditCode, CREDIT, ['91350100m000100y43', '9135 0100 M000 100Y 43']],
    [readCreditCode, '91350100M000100Y30', ['91350100M000100Y30']],
    [
        readName,
        '阿依努尔·买买提',
        ['阿依努尔·买买提', '阿依努尔•买买提', '阿依努尔.买买提', ' 阿依努尔 · 买买提'],
    ],
    [readName, '刘䶮', ['刘䶮']],
    [readName, '张𠮷安', ['张𠮷安']],
    [readName, 'J. Lee', ['J. Lee']],
];

for (const [read, clean, forms] of ACCEPTED) {
    test(`${read.name} gives ${clean} however it is typed`, () => {
        expect(forms.map((typed) => read(typed))).toEqual(forms.map(() => clean));
    });
}

const REFUSED = [
    [readPhone, '1380013800', 'phone-unreadable'],
    [readPhone, '0755 8888 8888', 'phone-unreadable'],
    [readPhone, '+44 7400 123456', 'phone-foreign'],
    [readCode, '42917', 'code-incomplete'],
    [readCode, '0429175', 'code-incomplete'],
    [readIdNumber, '110105194912310021', 'id-mistyped'],
    [readIdNumber, '110105491231002', 'id-old-style'],
    [readIdNumber, '11010519491231002', 'id-length'],
    [readCreditCode, '91350100M000100Y4', 'credit-code-length'],
    [readCreditCode, '91350100MO00100Y43', 'credit-code-letters'],
    [readCreditCode, '91350100M000100Y44', 'credit-code-mistyped'],
];

for (const [read, typed, reason] of REFUSED) {
    test(`${read.name} refuses ${typed} as ${reason}`, () => {
        expect(refusalOf(() => read(typed))).toMatchObject({ reason });
    });
}

test('one wrong digit in an ID number or a credit code is always caught', () => {
    const cases = fc.constantFrom([readIdNumber, ID], [readCreditCode, CREDIT]);
    forAll(cases, fc.nat(17), fc.nat(9), ([read, right], at, digit) => {
        const typed = right.slice(0, at) + digit + right.slice(at + 1);
        return typed === right || refusalOf(() => read(typed)) !== null;
    });
});

test('a code that is pasted or filled in replaces the digits typed so far', () => {
    const edits = [
        ['04042917', '04'],
        ['111111042 917', '111111'],
        ['042917', '04291'],
        ['042917', '04'],
    ];
    expect(edits.map((edit) => codeDigitsIn(...edit))).toEqual(edits.map(() => '042917'));
    expect(codeDigitsIn('0429', '04291')).toBe('0429');
});

test('working age starts on the sixteenth birthday', () => {
    expect(['1965-12-30', '1965-12-31'].map((today) => isOfWorkingAge(ID, today))).toEqual([false, true]);
});

test('a name is measured in characters', () => {
    expect(readName('𠮷'.repeat(40))).toHaveLength(80);
    expect(checkInput(personName, '𠮷'.repeat(41)).fields.input.reason).toBe('too-long');
});

test("an employer's status is that of the part which most needs them", () => {
    const statusOf = (person, company) =>
        overallStatus({ profile: { verifyStatus: person }, employer: { verifyStatus: company } });
    expect(statusOf('verified', 'pending')).toBe('pending');
    expect(statusOf('pending', 'none')).toBe('none');
    expect(statusOf('pending', 'rejected')).toBe('rejected');
});

test('namesakes stay distinct when their numbers end alike or are gone', () => {
    const names = [];
    for (const phone of ['+8613800138001', '+8613900008001', null, '']) {
        names.push(nameApart('张伟', phone, names));
    }
    expect(names).toEqual(['张伟 (8001)', '张伟 (8001-2)', '张伟 (1)', '张伟 (2)']);
    expect(new Set(names.map(legalNameIn))).toEqual(new Set(['张伟']));
});
