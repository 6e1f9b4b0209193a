import { test } from 'node:test';
import { expect } from 'expect';
import { PNG } from 'pngjs';
import { drawing, SIGNATURE } from '../../dev/actors/signatures.js';
import { yuanInCapitals } from '../../functions/domain/contracts/capitals.js';
import { CONTRACT_KINDS } from '../../functions/domain/contracts/kinds.js';
import { outlineOf } from '../../functions/domain/contracts/outline.js';
import {
    endOfTerm,
    USUAL_PAYDAYS,
    valuesAfter,
    valuesForJob,
} from '../../functions/domain/contracts/prefill.js';
import {
    lastDateOfTerms,
    termsAfterEnding,
    termsAfterSigning,
    termsReplacedFrom,
} from '../../functions/domain/contracts/terms.js';
import { PAY_TYPES, termsOn } from '../../functions/domain/crew.js';
import { addDays, datesFrom } from '../../functions/domain/dates.js';
import { checkInput } from '../../functions/domain/schemas/check.js';
import { newTermsInput } from '../../functions/domain/schemas/contracts.js';
import { contractText } from '../../functions/src/contracts/contractText.js';
import { PNG_ADDRESS, readSignature } from '../../functions/src/contracts/signature.js';
import { shippedTemplate } from '../../functions/src/contracts/templates/index.js';
import { contractPage } from '../../src/components/contracts/contractPage.js';
import { refusalOf } from '../support/outcomes.js';
import { fc, forAll } from '../support/property.js';

const TODAY = '2027-03-01';
const JOB = {
    title: '木工',
    address: '宝源路',
    shiftStart: '20:00',
    shiftEnd: '05:00',
    payType: 'daily',
    payFen: 32_050,
};
const VALUES = { ...valuesForJob(JOB, TODAY), language: 'zh', extraTerms: '' };
const COMPANY = {
    companyName: '宏达',
    creditCode: '91440300MA5',
    companyAddress: '创业路',
    ownerName: '陈志远',
};

const textOf = (changes, template) => {
    const values = { ...VALUES, ...changes };
    return contractText(template ?? shippedTemplate(values), {
        values,
        company: COMPANY,
        workerName: '张𠮷安',
    });
};

const march = (day) => addDays(TODAY, day - 1);
const terms = (employmentId, first, last) => ({
    employmentId,
    startDate: march(first),
    endDate: march(last),
});

test('every template, in both languages and for each way to pay, has the nine sections and every fact', () => {
    const FACTS = {
        zh: {
            all: ['2027年3月1日', '2028年2月29日', '次日05:00'],
            month: '每月10日',
            week: '每星期五',
            day: '按日结算',
            hourly: '每小时¥',
            daily: '每日¥',
            monthly: '每月¥',
            piece: '每件¥',
        },
        en: {
            all: ['1 March 2027', '29 February 2028', '05:00 the next day'],
            month: 'day 10 of each',
            week: 'Each Friday',
            day: 'end of the next day',
            hourly: ') an hour',
            daily: ') for each day',
            monthly: ') a month',
            piece: ') a piece',
        },
    };
    for (const [language, facts] of Object.entries(FACTS)) {
        for (const [kind, { payTypes, payCycles }] of Object.entries(CONTRACT_KINDS)) {
            for (const [payType, payCycle] of payTypes.flatMap((type) =>
                payCycles.map((cycle) => [type, cycle]),
            )) {
                const text = textOf({ language, kind, payType, payCycle, payday: USUAL_PAYDAYS[payCycle] });
                const wanted = [
                    ...Object.values(COMPANY),
                    '张𠮷安',
                    '木工',
                    '宝源路',
                    '¥320.50',
                    '叁佰贰拾元伍角',
                    ...facts.all,
                    facts[payType],
                    facts[payCycle],
                ];
                expect(wanted.filter((fact) => !text.includes(fact))).toEqual([]);
                expect(outlineOf(text).sections).toHaveLength(9);
                expect(text.match(/¥/g)).toHaveLength(1);
            }
        }
    }
});

test('typed text stays text, in the contract and on its page', () => {
    const text = textOf({ jobTitle: '{{wage}} & <b>', extraTerms: '<img src=x onerror=alert(1)>\n\n=1+1' });
    expect(text).toContain('岗位：{{wage}} & <b>');
    expect(outlineOf(text).sections[9].lines.slice(0, 2)).toEqual(['<img src=x onerror=alert(1)>', '=1+1']);
    expect(contractPage({ text, language: 'zh', fontScale: 1 })).toContain(
        '<p>&lt;img src=x onerror=alert(1)&gt;</p>',
    );
});

test('a template never leaves a blank', () => {
    expect(() => textOf({}, { name: 'x', bodyWithVars: '{{wage}} {{probation}}' })).toThrow(
        'no value for probation',
    );
});

test('a wage in capital words', () => {
    expect([35, 1999, 100_500, 1_000_005, 100_000_000].map(yuanInCapitals)).toEqual([
        '人民币叁角伍分',
        '人民币壹拾玖元玖角玖分',
        '人民币壹仟零伍元整',
        '人民币壹万元零伍分',
        '人民币壹佰万元整',
    ]);
});

test('a term of whole months', () => {
    expect(
        ['2027-01-01', '2027-01-28', '2027-01-29', '2027-01-31', '2027-12-15'].map((date) =>
            endOfTerm(date, 1),
        ),
    ).toEqual(['2027-01-31', '2027-02-27', '2027-02-28', '2027-02-28', '2028-01-14']);
});

test('what is filled in from any job is a valid contract, and faults name their field', () => {
    const faultsOf = (changes) => checkInput(newTermsInput, { ...VALUES, crewId: 'c', ...changes }).fields;
    for (const payType of PAY_TYPES) {
        for (const dates of [{}, { flexible: true, firstDate: march(-3), lastDate: march(4) }]) {
            expect(faultsOf(valuesForJob({ ...JOB, payType, ...dates }, TODAY))).toBeUndefined();
        }
    }
    for (const [changes, field, reason] of [
        [{ kind: 'piece-work' }, 'payType', 'not-for-template'],
        [{ kind: 'part-time', payType: 'hourly' }, 'payCycle', 'not-for-template'],
        [{ payCycle: 'week' }, 'payday', 'required'],
        [{ endDate: march(0) }, 'endDate', 'term-backwards'],
        [{ endDate: '2037-03-01' }, 'endDate', 'term-too-long'],
        [{ startDate: '2027-02-30' }, 'startDate', 'invalid'],
        [{ wageFen: 0 }, 'wageFen', 'amount-zero'],
        [{ monthStartDay: 29 }, 'monthStartDay', 'too-large'],
    ]) {
        expect(faultsOf(changes)).toMatchObject({ [field]: { reason } });
    }
});

test('new terms are filled in as a change in mid-term, and as a renewal near or after the end', () => {
    const datesFor = (crew) => {
        const { startDate, endDate } = valuesAfter({ values: VALUES }, crew, march(10));
        return [startDate, endDate];
    };
    expect(datesFor({ lastDate: '2027-12-31' })).toEqual([march(11), '2027-12-31']);
    expect(datesFor({ lastDate: '2027-12-31', lastPaidDate: march(31) })).toEqual([
        '2027-04-01',
        '2027-12-31',
    ]);
    expect(datesFor({ lastDate: march(31) })).toEqual(['2027-04-01', '2028-03-31']);
    expect(datesFor({ lastDate: march(2) })).toEqual([march(11), '2028-03-10']);
});

test('new terms start after the last day worked, paid or in progress', () => {
    for (const settled of [
        { lastWorkDate: march(10) },
        { lastPaidDate: march(10) },
        { openShift: { date: march(10) } },
    ]) {
        const from = (day) =>
            termsAfterSigning({ terms: [terms('old', 1, 31)], ...settled }, terms('new', day, 31), {
                replaces: 'old',
                today: TODAY,
            });
        expect(refusalOf(() => from(10))).toMatchObject({ reason: 'start-too-early', earliest: march(11) });
        expect(from(11)).toEqual([terms('old', 1, 10), terms('new', 11, 31)]);
    }
});

test('an ending is not before today or the last paid day, and takes later terms with it', () => {
    const crew = { terms: [terms('a', 5, 15), terms('b', 16, 31)], lastDate: march(31) };
    const end = (day, changes) => termsAfterEnding({ ...crew, ...changes }, march(day), march(3));
    expect(refusalOf(() => end(2))).toMatchObject({ reason: 'end-too-early', earliest: march(3) });
    expect(refusalOf(() => end(9, { lastPaidDate: march(10) }))).toMatchObject({ earliest: march(10) });
    expect(refusalOf(() => end(32))).toMatchObject({ reason: 'ends-sooner' });
    expect(end(10, { lastPaidDate: march(10) })).toEqual([terms('a', 5, 10)]);
    expect(end(3)).toEqual([terms('a', 5, 3)]);
});

test('in any history, terms never overlap and a day that was worked keeps its terms', () => {
    const step = fc.record({
        does: fc.constantFrom('hire', 'replace', 'end', 'work'),
        from: fc.integer({ min: -4, max: 6 }),
        days: fc.nat(9),
    });
    forAll(fc.array(step, { minLength: 8, maxLength: 25 }), (steps) => {
        const crew = { terms: [terms('first', 1, 9)], lastDate: march(9) };
        const worked = new Map();
        let day = 1;
        steps.forEach(({ does, from, days }, id) => {
            day += Number(does === 'work');
            const [today, added] = [march(day), terms(id, day + from, day + from + days)];
            const replaces =
                does === 'replace' ? termsReplacedFrom(crew, added.startDate).employmentId : null;
            if (does === 'end') {
                refusalOf(() => (crew.terms = termsAfterEnding(crew, added.startDate, today)));
            } else if (does !== 'work') {
                refusalOf(() => (crew.terms = termsAfterSigning(crew, added, { replaces, today })));
            } else if (termsOn(crew, today)) {
                worked.set((crew.lastWorkDate = today), termsOn(crew, today).employmentId);
            }
            crew.lastDate = lastDateOfTerms(crew.terms);
            const dates = crew.terms.flatMap(({ startDate, endDate }) => datesFrom(startDate, endDate));
            expect(dates).toEqual([...new Set(dates)].sort());
        });
        worked.forEach((employmentId, date) => expect(termsOn(crew, date).employmentId).toBe(employmentId));
    });
});

test('a signature is cropped to its ink, and anything that is no signature is refused', () => {
    const cross = drawing((x, y) => (y === 40 && x >= 20 && x < 120) || (x === 50 && y >= 10 && y < 70));
    expect(PNG.sync.read(readSignature(cross))).toMatchObject({ width: 100, height: 60 });

    const white = new PNG({ width: 200, height: 100 });
    white.data.fill(255);
    for (const [address, reason] of [
        ['', 'signature-blank'],
        [drawing(() => false), 'signature-blank'],
        [drawing(() => true), 'signature-blank'],
        [drawing((x, y) => x < 14 && y < 14), 'signature-blank'],
        [PNG_ADDRESS + PNG.sync.write(white).toString('base64'), 'signature-blank'],
        [SIGNATURE.slice(0, 200), 'signature-unreadable'],
        [SIGNATURE.replace('png', 'svg+xml'), 'signature-unreadable'],
        [drawing((x, y) => x === y, { width: 3000, height: 2700 }), 'signature-unreadable'],
    ]) {
        expect(refusalOf(() => readSignature(address))).toEqual({ reason });
    }
});

test('a signature may take 500 kB, and not a byte more', () => {
    const png = Buffer.from(SIGNATURE.slice(PNG_ADDRESS.length), 'base64');
    // Grown by a chunk that readers skip, before the last one. A chunk has 12 bytes besides its content.
    const ofSize = (bytes) => {
        const filling = Buffer.alloc(bytes - png.length);
        filling.write('fiLl', filling.writeUInt32BE(filling.length - 12));
        return (
            PNG_ADDRESS + Buffer.concat([png.subarray(0, -12), filling, png.subarray(-12)]).toString('base64')
        );
    };
    expect(readSignature(ofSize(512_000))).toEqual(readSignature(SIGNATURE));
    expect(refusalOf(() => readSignature(ofSize(512_001)))).toEqual({ reason: 'signature-too-large' });
});
