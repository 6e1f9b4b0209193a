import { test } from 'node:test';
import { expect } from 'expect';
import { LIMITS } from '../../functions/domain/limits.js';
import { formatYuan, parseYuan, shareOf } from '../../functions/domain/money.js';
import { parseCount } from '../../functions/domain/numbers.js';
import { refusalOf } from '../support/outcomes.js';
import { fc, forAll } from '../support/property.js';

const READ = [
    ...[
        '1200',
        '1,200',
        '1，200.00',
        '¥1200',
        '￥ 1200',
        '1200元',
        '１２００',
        ' 1200. ',
        '1 200',
        '\u200e1200',
    ].map((typed) => [typed, 120000]),
    ['19.99', 1999],
    ['0.29', 29],
    ['12。5', 1250],
    ['.5', 50],
    ['1000000000', LIMITS.amountFen],
];

const REFUSED = [
    ['12,5', 'number-separator'],
    ['0,125', 'number-separator'],
    ['12 5', 'number-separator'],
    ['1.234', 'amount-decimals'],
    ['1e3', 'number-unreadable'],
    ['1.2.3', 'number-unreadable'],
    ['10²', 'number-unreadable'],
    ['.', 'number-unreadable'],
    ['-5', 'number-negative'],
    ['', 'required'],
    ['1000000000.01', 'amount-too-large'],
];

for (const [typed, fen] of READ) {
    test(`"${typed}" is ${fen} fen`, () => expect(parseYuan(typed)).toBe(fen));
}

for (const [typed, reason] of REFUSED) {
    test(`"${typed}" is refused as ${reason}`, () =>
        expect(refusalOf(() => parseYuan(typed))).toMatchObject({ reason }));
}

test('a count is whole, with or without its unit', () => {
    expect(['５０', '5,000米', '12人', '3.0'].map(parseCount)).toEqual([50, 5000, 12, 3]);
    expect(refusalOf(() => parseCount('2.5'))).toEqual({ reason: 'number-not-whole' });
    expect(refusalOf(() => parseCount('1.000'))).toEqual({ reason: 'number-not-whole' });
});

test('an amount is written with its thousands and its sign', () => {
    expect([
        formatYuan(123456789),
        formatYuan(-5),
        formatYuan(28000, { short: true }),
        formatYuan(100, { signed: true }),
    ]).toEqual(['¥1,234,567.89', '−¥0.05', '¥280', '+¥1.00']);
});

test('any amount reads back as it was written', () =>
    forAll(fc.integer({ min: 0, max: LIMITS.amountFen }), fc.boolean(), (fen, short) => {
        expect(parseYuan(formatYuan(fen, { short }))).toBe(fen);
    }));

test('a share is the nearest fen, and a half goes up, however large the product', () => {
    expect([shareOf(1, 1, 2), shareOf(2500, 10, 60)]).toEqual([1, 417]);
    forAll(
        fc.nat(LIMITS.wageFen),
        fc.nat(2 ** 31 - 1),
        fc.integer({ min: 1, max: 3_600_000 }),
        (fen, part, whole) => {
            fc.pre((fen * part) / whole < Number.MAX_SAFE_INTEGER);
            const twiceOff =
                2n * (BigInt(shareOf(fen, part, whole)) * BigInt(whole) - BigInt(fen) * BigInt(part));
            expect(twiceOff > -BigInt(whole) && twiceOff <= BigInt(whole)).toBe(true);
        },
    );
});
