import { test } from 'node:test';
import { expect } from 'expect';
import { addCrew } from '../../bench/support/bulk.js';
import { newSeeker } from '../../dev/actors/accounts.js';
import {
    addShift,
    askCorrection,
    correct,
    entriesOn,
    punch,
    review,
    tally,
    work,
} from '../../dev/actors/attendance.js';
import { hire } from '../../dev/actors/contracts.js';
import { runPayroll, topUp } from '../../dev/actors/money.js';
import { seededRandom } from '../../dev/seededRandom.js';
import { standingOf } from '../../functions/domain/attendance/standing.js';
import {
    addTallies,
    tallyKeyOf,
    reviewCount,
    timesheetsIn,
    workerCountIn,
} from '../../src/services/timesheets.service.js';
import { refusalOf } from '../support/outcomes.js';
import { alertKindsOf, storedRows } from '../support/stored.js';
import { testWorld } from '../support/testWorld.js';
import { unpaidFenOf, workplace } from '../support/workplace.js';

const date = '2027-03-01';
const PAID = { reason: 'already-paid' };
const hours = (from, to, day = date) => ({ inAt: `${day}T${from}`, outAt: `${day}T${to}` });
const toReview = (world, employer) => employer.read(reviewCount(employer.uid, world.clock));
const newsFor = async (world, person) =>
    (await alertKindsOf(world, person)).filter((kind) => /^(shift|tally|correction)-/.test(kind));

test('time that the employer entered is paid once, whenever the queued punches come', async (t) => {
    const world = await testWorld(t);
    const { employer, site, worker } = await workplace(world, {});
    world.clock.stopAt('2027-03-01T20:00');
    const add = (options) => addShift(employer, worker, hours('08:00', '12:00'), options);
    await add({ requestId: 'same' });
    await add({ requestId: 'same' });
    expect(await refusalOf(add())).toEqual({
        reason: 'invalid',
        fields: { outAt: { reason: 'shift-overlap' } },
    });

    await punch(worker, site, 'in', { queuedAt: `${date}T08:05` });
    await punch(worker, site, 'out', { queuedAt: `${date}T16:00` });
    expect((await entriesOn(employer, worker, date)).map(standingOf)).toEqual(['ok', 'evidence']);
    expect(await refusalOf(review(employer, worker, { date, verdict: 'approve' }))).toMatchObject({
        reason: 'invalid',
    });
    expect([await unpaidFenOf(world, worker), await toReview(world, employer)]).toEqual([10000, 1]);

    // The afternoon, which only the punches show, is not lost.
    await correct(employer, worker, { date, ...hours('12:00', '16:00') });
    expect([await unpaidFenOf(world, worker), await toReview(world, employer)]).toEqual([20000, 0]);

    await punch(worker, site, 'in');
    world.clock.stopAt('2027-03-01T23:30');
    await correct(employer, worker, { date, outAt: `${date}T22:00` });
    await punch(worker, site, 'out', { queuedAt: `${date}T22:10` });
    expect(await refusalOf(punch(worker, site, 'out', { queuedAt: `${date}T22:20` }))).toEqual({
        reason: 'not-in',
    });
    expect(await unpaidFenOf(world, worker)).toBe(25000);
    expect(await storedRows(world, 'attendance')).toHaveLength(4);
    expect(await newsFor(world, worker)).toEqual(['shift-added', 'shift-corrected', 'shift-corrected']);
    expect(await toReview(world, employer)).toBe(0);

    // Nor is overtime, when the employer has ended the shift before its check-out arrives.
    world.clock.stopAt('2027-03-02T08:00');
    await punch(worker, site, 'in');
    world.clock.stopAt('2027-03-03T07:00');
    await correct(employer, worker, { date: '2027-03-02', outAt: '2027-03-02T16:00' });
    await punch(worker, site, 'out', { queuedAt: '2027-03-02T21:00' });
    expect([await unpaidFenOf(world, worker), await toReview(world, employer)]).toEqual([45000, 1]);
    await correct(employer, worker, { date: '2027-03-02', outAt: '2027-03-02T20:00' });
    expect([await unpaidFenOf(world, worker), await toReview(world, employer)]).toEqual([55000, 0]);
});

test('the employer finds what waits or lapses, and decides many shifts or none', async (t) => {
    const world = await testWorld(t);
    const { employer, site, workers } = await workplace(world, { name: '李强' }, { name: '王建国' });
    const [li, wang] = workers;
    await punch(wang, site, 'in');
    await work(world, li, site, { dates: [date], mocked: true });
    const named = async (view) =>
        (await employer.read(timesheetsIn(employer.uid, { date, ...view }))).map(
            ({ workerName }) => workerName,
        );
    expect(
        await Promise.all(
            [{ siteId: site.id }, { flag: 'odd' }, { flag: 'open' }, { siteId: 'other' }].map(named),
        ),
    ).toEqual([['李强', '王建国'], ['李强'], ['王建国'], []]);
    expect(await employer.read(workerCountIn(employer.uid, { date: '2027-03-02' }, world.clock))).toBe(0);
    expect(await toReview(world, employer)).toBe(1);
    world.clock.stopAt('2027-04-02T08:00');
    expect(await toReview(world, employer)).toBe(2);

    const punches = await storedRows(world, 'attendance');
    const shifts = workers.map(({ uid }) => ({
        workerId: uid,
        date,
        shiftId: punches.find(({ workerId }) => workerId === uid).shiftId,
    }));
    const decide = (input, options, by = employer) =>
        refusalOf(by.call('attendance.review', { shifts, ...input }, options));
    expect(await decide({ verdict: 'approve' }, {}, (await workplace(world)).employer)).toEqual({
        reason: 'not-found',
    });
    expect(await decide({ verdict: 'approve' })).toMatchObject({
        fields: { shifts: { reason: 'shift-unended' } },
    });
    expect(await decide({ verdict: 'reject', reason: ' ' })).toMatchObject({
        fields: { reason: { reason: 'required' } },
    });
    expect(await toReview(world, employer)).toBe(2);

    await correct(employer, wang, { date, outAt: `${date}T16:00` });
    const reject = () => decide({ verdict: 'reject', reason: '当天停工' }, { requestId: 'same' });
    await reject();
    expect(await unpaidFenOf(world, wang)).toBe(0);
    await decide({ verdict: 'approve' });
    // A repeat of the older request does not undo the later decision.
    await reject();
    expect([
        await unpaidFenOf(world, li),
        await unpaidFenOf(world, wang),
        await toReview(world, employer),
    ]).toEqual([22500, 20000, 0]);
    expect((await entriesOn(employer, wang, date))[0].decisions).toMatchObject([
        { kind: 'correct' },
        { kind: 'reject', reason: '当天停工' },
        { kind: 'approve' },
    ]);
    expect(await newsFor(world, li)).toEqual(['shift-approved', 'shift-rejected']);
    expect(await storedRows(world, 'attendance')).toEqual(punches);
    expect(await punch(wang, site, 'in')).toMatchObject({ status: 'ok' });
});

test('tallies are entered together and mended, and nothing paid can be changed or waits', async (t) => {
    const world = await testWorld(t);
    const { employer, site, workers } = await workplace(
        world,
        { name: '李强' },
        { payType: 'daily', wageFen: 28000 },
        { payType: 'piece', wageFen: 35 },
    );
    const [hourly, daily, piece] = workers;
    await Promise.all([punch(hourly, site, 'in', { mocked: true }), punch(daily, site, 'in')]);
    world.clock.stopAt('2027-03-01T12:00');
    await Promise.all([punch(hourly, site, 'out'), punch(daily, site, 'out')]);

    expect(await refusalOf(tally(employer, [piece, hourly], { date, count: 5 }))).toEqual({
        reason: 'not-piece-work',
        workerName: '李强',
    });
    expect(await refusalOf(tally(employer, piece, { date: '2027-03-02', count: 5 }))).toMatchObject({
        reason: 'day-not-come',
    });
    await tally(employer, piece, { date, count: 6100 }, { requestId: 'same' });
    await tally(employer, piece, { date, count: 6100 }, { requestId: 'same' });
    const [{ id: tallyId }] = await entriesOn(employer, piece, date, 'tallies');
    const mend = (count) =>
        employer.call('attendance.mendTally', {
            workerId: piece.uid,
            date,
            tallyId,
            count,
            reason: '多写了一个0',
        });
    await mend(610);
    expect(await unpaidFenOf(world, piece)).toBe(21350);
    expect(await newsFor(world, piece)).toEqual(['tally-entered', 'tally-mended']);

    world.clock.stopAt('2027-03-01T20:00');
    await topUp(world, employer, 1_000_000);
    expect(await toReview(world, employer)).toBe(1);
    await runPayroll(world, employer, { period: [date, date] });
    expect(await toReview(world, employer)).toBe(0);
    expect(await refusalOf(mend(0))).toEqual(PAID);
    expect(await refusalOf(review(employer, hourly, { date, verdict: 'reject' }))).toEqual(PAID);
    expect(await refusalOf(correct(employer, daily, { date, outAt: `${date}T07:00` }))).toEqual(PAID);
    expect(await refusalOf(addShift(employer, daily, hours('13:00', '17:00')))).toEqual(PAID);

    // Hours are paid one by one, so a missing shift on a paid date opens its month again.
    await addShift(employer, hourly, hours('13:00', '17:00'));
    expect(await unpaidFenOf(world, hourly)).toBe(10000);
});

test('a request for a correction waits until times or words answer it', async (t) => {
    const world = await testWorld(t);
    const { employer, worker } = await workplace(world, {});
    world.clock.stopAt('2027-03-01T20:00');
    const ask = (input, options) => askCorrection(worker, employer, { date, ...input }, options);
    expect(await refusalOf(ask({ date: '2027-03-02' }))).toEqual({ reason: 'day-not-come' });
    expect(await refusalOf(ask({ date: '2026-03-01' }))).toEqual({ reason: 'not-employed' });
    expect(await refusalOf(addShift(employer, worker, hours('08:00', '12:00', '2027-02-28')))).toEqual({
        reason: 'not-employed',
    });

    await ask(hours('08:00', '12:00'), { requestId: 'same' });
    const first = await ask(hours('08:00', '12:00'), { requestId: 'same' });
    world.clock.stopAt('2027-03-01T20:01');
    const second = await ask({ reason: '下午也来了' });
    await addShift(employer, worker, { ...hours('08:00', '12:00'), answers: { ...first, date } });
    expect(await toReview(world, employer)).toBe(1);
    await employer.call('attendance.replyToRequest', {
        ...second,
        workerId: worker.uid,
        date,
        reason: '下午停工',
    });
    expect(await toReview(world, employer)).toBe(0);
    expect(await entriesOn(employer, worker, date, 'requests')).toMatchObject([
        { answer: { changed: true } },
        { answer: { changed: false, reason: '下午停工' } },
    ]);
    expect(await newsFor(world, employer)).toEqual(['correction-asked', 'correction-asked']);
    expect(await newsFor(world, worker)).toEqual(['correction-answered', 'shift-added']);

    const [{ id: shiftId }] = await entriesOn(employer, worker, date);
    for (const refusal of [null, null, null, { reason: 'day-full', max: 5 }]) {
        expect(await refusalOf(ask({ shiftId }))).toEqual(refusal);
    }
    await correct(employer, worker, { date, outAt: `${date}T13:00` });
    expect(await toReview(world, employer)).toBe(0);
});

test('a large crew’s tallies, saved again with one changed and one left out, count once each', async (t) => {
    const world = await testWorld(t, { triggers: false });
    const { employer } = await workplace(world);
    const termsOf = () => ({ payType: 'piece', wageFen: 100 });
    const crew = await addCrew(world, employer, { count: 201, random: seededRandom(1), termsOf });
    const save = (workers, countOf) => {
        const counts = Object.fromEntries(workers.map((worker) => [tallyKeyOf(worker.uid), countOf(worker)]));
        return employer.act(addTallies, { formId: 'form', date, counts });
    };
    await save(crew, () => 50);
    await save(crew.slice(1), ({ index }) => (index === 1 ? 60 : 50));
    expect(await Promise.all([0, 1, 2, 200].map((index) => unpaidFenOf(world, crew[index])))).toEqual([
        5000, 6000, 5000, 5000,
    ]);
    expect(await newsFor(world, crew[1])).toEqual(['tally-entered', 'tally-mended']);
    expect(await refusalOf(tally(employer, [crew[0], crew[0]], { date, count: 5 }))).toMatchObject({
        reason: 'invalid',
    });
});

test('one call approves two hundred shifts, and refuses more', async (t) => {
    const world = await testWorld(t, { triggers: false });
    const { employer } = await workplace(world);
    const outAt = world.clock.now();
    const shiftsOf = () => [{ date, inAt: outAt - 3_600_000, outAt, reasons: ['late'] }];
    await addCrew(world, employer, { count: 201, random: seededRandom(1), shiftsOf });
    const shifts = (await storedRows(world, 'timesheets')).map((sheet) => ({
        workerId: sheet.workerId,
        date,
        shiftId: sheet.shifts[0].id,
    }));
    const approve = (some) => employer.call('attendance.review', { verdict: 'approve', shifts: some });
    expect(await refusalOf(approve(shifts))).toMatchObject({
        fields: { shifts: { reason: 'too-many', max: 200 } },
    });
    await approve(shifts.slice(1));
    expect(await toReview(world, employer)).toBe(1);
});

test('today counts a shift that still runs from last night, but not a forgotten one', async (t) => {
    const world = await testWorld(t, { at: '2027-03-31T08:00' });
    const { employer, site, workers } = await workplace(world, { name: '李强' }, { name: '王建国' });
    await punch(workers[0], site, 'in');
    world.clock.stopAt('2027-03-31T20:00');
    await punch(workers[1], site, 'in');

    const views = [{}, { flag: 'open', siteId: site.id }, { siteId: 'other' }, { flag: 'odd' }];
    const sources = [
        ...views.map((view) => workerCountIn(employer.uid, { date: '2027-04-01', ...view }, world.clock)),
        reviewCount(employer.uid, world.clock),
    ];
    const countsAt = (time) => {
        world.clock.stopAt(`2027-04-01T${time}`);
        return Promise.all(sources.map((source) => employer.read(source)));
    };
    expect(await countsAt('02:00')).toEqual([1, 1, 0, 0, 1]);
    expect(await countsAt('12:01')).toEqual([0, 0, 0, 0, 2]);
});

test('namesakes are told apart wherever wages are decided, and paid in their legal name', async (t) => {
    const world = await testWorld(t);
    const { employer, site, worker: first } = await workplace(world, { name: '王建国' }, { name: '王建' });
    await work(world, first, site, { dates: [date] });
    const second = await newSeeker(world, { name: '王建国' });
    await hire(world, employer, second);
    await work(world, second, site, { dates: ['2027-03-02'] });
    await topUp(world, employer, 100_000);
    await runPayroll(world, employer, { period: [date, '2027-03-02'] });

    const namesIn = async (path) => (await storedRows(world, path)).map((row) => row.workerName).sort();
    const apart = [first, second].map(({ phone }) => `王建国 (${phone.slice(-4)})`).sort();
    expect(await namesIn('crew')).toEqual(['王建', ...apart]);
    expect([await namesIn('timesheets'), await namesIn('payslips')]).toEqual([apart, apart]);
    expect((await storedRows(world, 'payouts')).map(({ payee }) => payee.name)).toEqual(['王建国', '王建国']);
});
