import { test } from 'node:test';
import { expect } from 'expect';
import { PAY_TYPES } from '../../functions/domain/crew.js';
import { hiringObstacleOf } from '../../functions/domain/jobs/applications.js';
import { CITIES, citiesMatching, cityName } from '../../functions/domain/jobs/cities.js';
import { districtOf } from '../../functions/domain/jobs/district.js';
import { feedClasses } from '../../functions/domain/jobs/feedClasses.js';
import { jobFormValues } from '../../functions/domain/jobs/jobFormValues.js';
import { isMatch, scoreOf } from '../../functions/domain/jobs/matching.js';
import { checkInput } from '../../functions/domain/schemas/check.js';
import { jobSchemaOn } from '../../functions/domain/schemas/jobs.js';
import { fc, forAll } from '../support/property.js';

const today = '2027-03-01';
const city = '440300';
const JOB = {
    title: '电焊工',
    trade: 'welder',
    city,
    address: '宝安区',
    lat: 22.5,
    lng: 113.9,
    payType: 'daily',
    payFen: 30_000,
    headcount: 1,
    shiftStart: '20:00',
    shiftEnd: '06:00',
    flexible: true,
    firstDate: today,
    lastDate: today,
};

test('there are the 333 prefectures and the 4 municipalities, and each is found by either name', () => {
    expect(CITIES.filter(({ code }) => code.endsWith('00'))).toHaveLength(337);
    for (const each of CITIES) {
        expect(citiesMatching(each.zh)).toContain(each);
        expect(citiesMatching(cityName(each.code, 'en').split(' ')[0])).toContain(each);
    }
    expect(['610100', '141100', '341300'].map((code) => cityName(code, 'en'))).toEqual([
        "Xi'an",
        'Lüliang',
        'Suzhou (宿州)',
    ]);
});

test('a city is found however it is typed', () => {
    const names = (typed) => citiesMatching(typed).map(({ zh }) => zh);
    for (const typed of ['深', '深圳市', '广东省深圳市', ' Shen Zhen ', 'ｓｈｅｎｚ', 'shenzhenshi']) {
        expect(names(typed)).toEqual(['深圳']);
    }
    expect(names('sz')).toContain('深圳');
    expect(names('延边朝鲜族自治州')).toEqual(['延边州']);
    expect(['lvliang', 'luliang'].flatMap(names)).toEqual(['吕梁', '吕梁']);
    expect(names('.*')).toEqual([]);
    expect(names('')).toHaveLength(CITIES.length);
});

test('a row shows the district of an address', () => {
    const addresses = [
        '广东省深圳市宝安区西乡街道 1 号',
        '深圳 龙岗区坂田工业区',
        '长安镇振安路',
        '8 Baoyuan Road',
    ];
    expect(addresses.map((address) => districtOf({ address, city }))).toEqual([
        '宝安区',
        '龙岗区',
        '长安镇',
        '8 Baoyuan Road',
    ]);
});

for (const [name, differences, score, matches] of [
    ['only the city in common', {}, 3, false],
    ['the trade', { trades: ['driver', 'welder'] }, 3, true],
    ['no trade named', { trades: [] }, 3, true],
    ['a liking for flexible work', { prefersFlexible: true }, 4, true],
    ['the pay type applied for', { appliedPayTypes: ['daily'] }, 5, true],
    [
        'all but the city',
        { city: '440100', trades: [], prefersFlexible: true, appliedPayTypes: ['daily'] },
        3,
        false,
    ],
]) {
    test(`a seeker with ${name} scores ${score} and is ${matches ? 'a' : 'no'} match`, () => {
        const seeker = { city, trades: ['driver'], ...differences };
        expect([scoreOf(JOB, seeker), isMatch(JOB, seeker)]).toEqual([score, matches]);
    });
}

test('the classes of a feed hold each job that passes the filters once, in falling order of score', () => {
    const seekers = fc.record({ appliedPayTypes: fc.subarray(PAY_TYPES), prefersFlexible: fc.boolean() });
    const choices = fc.record({ payType: fc.constantFrom(null, ...PAY_TYPES), flexible: fc.boolean() });
    const jobsOf = (payTypes, kinds) =>
        payTypes.flatMap((payType) => kinds.map((flexible) => ({ payType, flexible, city })));
    forAll(seekers, choices, (seeker, filters) => {
        const classes = feedClasses(seeker, filters).map(({ payTypes, flexible }) =>
            jobsOf(payTypes, flexible),
        );
        const passing = jobsOf(
            filters.payType ? [filters.payType] : PAY_TYPES,
            filters.flexible ? [true] : [true, false],
        );
        expect(classes.flat()).toHaveLength(passing.length);
        expect(classes.flat()).toEqual(expect.arrayContaining(passing));
        const scores = classes.flatMap((jobs) => [...new Set(jobs.map((job) => scoreOf(job, seeker)))]);
        expect(scores).toHaveLength(classes.length);
        expect(scores).toEqual([...new Set(scores)].sort().reverse());
    });
});

test('each fault of a job is put beside its field', () => {
    const check = (changes) =>
        checkInput(jobSchemaOn(today), { ...jobFormValues({ model: JOB, today }), ...changes });
    for (const [field, value, reason] of [
        ['title', '𠮷', 'too-short'],
        ['title', '工'.repeat(41), 'too-long'],
        ['payFen', 0, 'amount-zero'],
        ['headcount', 0, 'too-small'],
        ['city', '449900', 'invalid'],
        ['pin', { lat: 0, lng: 0 }, 'pin-missing'],
        ['firstDate', null, 'required'],
        ['lastDate', '2027-02-28', 'job-dates-reversed'],
    ]) {
        expect(check({ [field]: value }).fields).toMatchObject({ [field]: { reason } });
    }
    expect(check({ firstDate: '2027-02-01', lastDate: '2027-02-28' }).fields.lastDate.reason).toBe(
        'job-dates-past',
    );
    expect(check({ title: '𠮷'.repeat(40), flexible: false }).value).toMatchObject({
        lat: 22.5,
        description: '',
        lastDate: null,
    });
});

test('a new job starts in the company’s city, and a copy drops dates that have passed', () => {
    expect(jobFormValues({ employer: { address: '江苏省南京市北京东路 1 号' }, today }).city).toBe('320100');
    expect(jobFormValues({ model: JOB, today: '2027-03-02' })).toMatchObject({
        title: '电焊工',
        firstDate: null,
        lastDate: null,
    });
});

test('people are hired together only from one job that still has room', () => {
    const waiting = { jobId: 'a', status: 'applied', vacancy: 'open' };
    const others = [{ status: 'interviewing' }, { jobId: 'b' }, { status: 'offered' }, { vacancy: 'filled' }];
    expect(others.map((other) => hiringObstacleOf([waiting, { ...waiting, ...other }]))).toEqual([
        undefined,
        'jobs',
        'offered',
        'filled',
    ]);
});
