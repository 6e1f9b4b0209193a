import { test } from 'node:test';
import { expect } from 'expect';
import { metresNorthOf, SHENZHEN } from '../../dev/actors/places.js';
import { circlesFor, placeAmong } from '../../functions/domain/attendance/circles.js';
import { clockTimesOf, instantsOf, withUsualHours } from '../../functions/domain/attendance/clockTimes.js';
import { dayOf, earnedInMonth, shiftAskedAbout } from '../../functions/domain/attendance/days.js';
import { added, approved, corrected, rejected } from '../../functions/domain/attendance/decisions.js';
import { crewChangesOf, judgePunch, nextPunchType } from '../../functions/domain/attendance/punch.js';
import { anomaliesOf, closedBy, newShift, takesTime } from '../../functions/domain/attendance/shifts.js';
import { workDateOf } from '../../functions/domain/attendance/workDate.js';
import { newCrewRecord } from '../../functions/domain/crew.js';
import { chinaDate, chinaInstant, DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/dates.js';
import { metresBetween } from '../../functions/domain/distance.js';
import { refusalOf } from '../support/outcomes.js';
import { fc, forAll } from '../support/property.js';

const march = (day, time) => chinaInstant(`2027-03-0${day}`, time);
const EIGHT = march(1, '08:00');
const site = (id, metres, radiusM, more) => ({
    id,
    name: id,
    ...metresNorthOf(SHENZHEN, metres),
    radiusM,
    ...more,
});
const crewOn = (payType = 'hourly', wageFen = 2500) => ({
    ...newCrewRecord({ employerId: 'boss', workerId: 'worker', workerName: '王建国' }),
    terms: [{ payType, wageFen, startDate: '2027-03-01', endDate: '2027-04-30' }],
});
const judge = (crew, now, { metres = 0, ...input }) =>
    judgePunch({
        crew,
        now,
        sites: [site('yard', 0, 100)],
        input: { id: `at ${now}`, type: 'in', accuracyM: 10, ...metresNorthOf(SHENZHEN, metres), ...input },
    });
const after = (crew, now, input = {}) => ({ ...crew, ...crewChangesOf(crew, judge(crew, now, input)) });
const shift = (from, to, more) => ({
    ...newShift({ date: '2027-03-01', inAt: march(1, from) }),
    id: from,
    outAt: to && march(1, to),
    ...more,
});

test('a large circle that holds the worker beats a nearer pin', () => {
    const circles = [site('small', 120, 50), site('large', -900, 1000)];
    expect(placeAmong(circles, SHENZHEN)).toMatchObject({ site: { id: 'large' }, inside: true });
});

test('a position is inside exactly when some circle holds it', () =>
    forAll(
        fc.array(fc.tuple(fc.integer({ min: -9000, max: 9000 }), fc.integer({ min: 50, max: 5000 })), {
            minLength: 1,
            maxLength: 4,
        }),
        (drawn) => {
            const circles = drawn.map((circle) => site('any', ...circle));
            const held = circles.some((circle) => metresBetween(SHENZHEN, circle) <= circle.radiusM);
            expect(placeAmong(circles, SHENZHEN).inside).toBe(held);
        },
    ));

test('only assigned sites in use serve, and for a check-out the circle checked into', () => {
    const sites = [site('a', 0, 50), site('b', 0, 50), site('c', 0, 50, { archived: true })];
    const ids = (crew, type) => circlesFor({ ...crewOn(), ...crew }, sites, type).map(({ id }) => id);
    const moved = { siteIds: ['b', 'c'], openShift: { site: site('old', 0, 50) } };
    expect([ids({}, 'in'), ids(moved, 'in'), ids(moved, 'out')]).toEqual([['a', 'b'], ['b'], ['old', 'b']]);
});

test('each doubt starts just past its limit', () => {
    const now = march(6, '08:00');
    const cases = [
        [{ accuracyM: 100 }, [], false],
        [{ accuracyM: 100.01, mocked: true }, ['accuracy', 'mocked'], false],
        [{ queuedAt: now - 10 * MINUTE_MS }, [], false],
        [{ queuedAt: now - 10 * MINUTE_MS - 1 }, ['late'], false],
        [{ queuedAt: now + 2 * MINUTE_MS }, [], false],
        [{ queuedAt: now + 2 * MINUTE_MS + 1 }, ['clock'], false],
        [{ queuedAt: now - 3 * DAY_MS }, ['late'], false],
        [{ queuedAt: now - 3 * DAY_MS - 1 }, ['late'], true],
    ];
    for (const [input, reasons, held] of cases) {
        expect(judge(crewOn(), now, input)).toMatchObject({
            reasons,
            held,
            at: Math.min(now, input.queuedAt ?? now),
        });
    }
});

test('a shift lapses after sixteen hours by punch times, however late the punch arrives', () => {
    const crew = after(crewOn(), EIGHT);
    const limit = EIGHT + 16 * HOUR_MS;
    expect(judge(crew, limit + DAY_MS, { type: 'out', queuedAt: limit })).toMatchObject({
        reasons: ['late'],
        held: false,
    });
    expect(judge(crew, limit + 1, { type: 'out' })).toMatchObject({ reasons: ['too-long'], held: true });
    expect([limit, limit + 1].map((now) => nextPunchType(crew, now))).toEqual(['out', 'in']);
});

test('of two refusals the earlier one wins', () => {
    const crew = after(crewOn(), EIGHT);
    const inputs = [
        { queuedAt: EIGHT - DAY_MS, metres: 200 },
        { queuedAt: EIGHT - 1, metres: 200 },
        { queuedAt: EIGHT - 1 },
        {},
    ];
    expect(inputs.map((input) => refusalOf(() => judge(crew, EIGHT, input)).reason)).toEqual([
        'not-employed',
        'outside',
        'out-of-order',
        'already-in',
    ]);
});

test('a day takes ten check-ins, and the next day starts afresh', () => {
    const crew = Array.from({ length: 10 }).reduce((one) => after(one, EIGHT, { forgot: true }), crewOn());
    expect(refusalOf(() => judge(crew, EIGHT, { forgot: true }))).toEqual({
        reason: 'too-many-check-ins',
        max: 10,
    });
    expect(judge(crew, EIGHT, { type: 'out' }).status).toBe('ok');
    expect(judge(crew, EIGHT + DAY_MS, {}).status).toBe('ok');
});

test('a shift resumed before four, within two hours, keeps its date', () => {
    const cases = [
        [march(1, '23:50'), '01:50', '2027-03-01'],
        [march(1, '23:50'), '01:51', '2027-03-02'],
        [march(2, '03:00'), '03:59', '2027-03-01'],
        [march(2, '03:00'), '04:00', '2027-03-02'],
    ];
    for (const [at, time, date] of cases) {
        expect(workDateOf(march(2, time), { at, date: '2027-03-01' })).toBe(date);
    }
});

test('whatever is sent, the punches taken are in order, never ahead, and no out lacks its in', () =>
    forAll(
        fc.array(
            fc.record({
                waitMinutes: fc.nat(1200),
                lateMinutes: fc.integer({ min: -30, max: 300 }),
                type: fc.constantFrom('in', 'out'),
                forgot: fc.boolean(),
            }),
            { minLength: 10, maxLength: 30 },
        ),
        (sent) => {
            let [crew, now, last] = [crewOn(), EIGHT, { at: 0, type: 'out' }];
            for (const { waitMinutes, lateMinutes, ...rest } of sent) {
                now += waitMinutes * MINUTE_MS;
                const input = { ...rest, queuedAt: now - lateMinutes * MINUTE_MS };
                if (!refusalOf(() => judge(crew, now, input))) {
                    const punch = judge(crew, now, input);
                    expect(last.at <= punch.at && punch.at <= now).toBe(true);
                    if (punch.type === 'out') {
                        expect(last).toMatchObject({ type: 'in', id: punch.shiftId, date: punch.date });
                    }
                    [crew, last] = [after(crew, now, input), punch];
                }
            }
        },
    ));

test('no mix of punches and decisions makes two shifts count the same minute', () => {
    const decision = { id: 'd', at: march(9, '00:00') };
    const moves = {
        punch: ({ id, inAt, outAt }, target, others) =>
            closedBy(
                { ...newShift({ date: '2027-03-01', inAt }), id },
                { at: outAt, reasons: [] },
                { others },
            ),
        add: (times, target, others) => added(times, decision, { others }),
        correct: (times, target, others) => corrected(target, times, decision, { others }),
        approve: (times, target, others) => approved(target, decision, { others }),
        reject: (times, target) => rejected(target, decision),
    };
    const step = fc.tuple(fc.constantFrom(...Object.keys(moves)), fc.nat(15), fc.nat(6), fc.nat());
    forAll(fc.array(step, { minLength: 8, maxLength: 20 }), (steps) => {
        const shifts = new Map([['08:00', shift('08:00', '12:00')]]);
        steps.forEach(([move, start, hours, which], index) => {
            const all = [...shifts.values()];
            const inAt = EIGHT + start * HOUR_MS;
            const times = { id: String(index), inAt, outAt: inAt + hours * HOUR_MS };
            refusalOf(() => {
                const made = moves[move](times, all[which % all.length], all);
                shifts.set(made.id, made);
            });
        });
        const counted = [...shifts.values()].filter(takesTime);
        for (let at = EIGHT; at < EIGHT + DAY_MS; at += HOUR_MS) {
            expect(counted.filter(({ inAt, outAt }) => inAt <= at && at < outAt).length).toBeLessThan(2);
        }
    });
});

test('entered times that cannot be right name their cause', () => {
    const causeOf = (times) =>
        refusalOf(() =>
            corrected(
                shift('08:00', '12:00'),
                times,
                { at: march(2, '07:00') },
                { others: [shift('13:00', '17:00')] },
            ),
        )?.fields;
    const cases = [
        [{ outAt: march(1, '13:00') }, undefined],
        [{ outAt: march(1, '13:01') }, { outAt: { reason: 'shift-overlap' } }],
        [{ outAt: EIGHT }, { outAt: { reason: 'shift-backwards' } }],
        [{ outAt: march(2, '08:01') }, { outAt: { reason: 'shift-over-a-day' } }],
        [{ inAt: march(1, '22:00'), outAt: march(2, '07:01') }, { outAt: { reason: 'shift-in-future' } }],
        [{ inAt: march(2, '05:00'), outAt: march(2, '06:00') }, { inAt: { reason: 'shift-other-day' } }],
    ];
    cases.forEach(([times, fields]) => expect(causeOf(times)).toEqual(fields));
});

test('a shift under thirty minutes is flagged', () => {
    expect(['08:29', '08:30', null].map((to) => anomaliesOf(shift('08:00', to)))).toEqual([
        ['short'],
        [],
        [],
    ]);
});

test('times left untouched in the form come back to the millisecond', () =>
    forAll(fc.nat(DAY_MS), fc.integer({ min: MINUTE_MS, max: 23 * HOUR_MS }), (start, length) => {
        const times = { inAt: EIGHT + start, outAt: EIGHT + start + length };
        expect(instantsOf(clockTimesOf(times), { date: chinaDate(times.inAt), shift: times })).toEqual(times);
    }));

test('a picked shift may start in the minute in which another ended, and end next morning', () => {
    const others = [shift('08:00', '18:00:37')];
    expect(instantsOf({ inAt: '18:00', outAt: '02:00' }, { date: '2027-03-01', others })).toEqual({
        inAt: march(1, '18:00:37'),
        outAt: march(2, '02:00'),
    });
});

test('a refused check-out with no check-in beside it keeps its morning', () => {
    const outAt = march(2, '06:00:20');
    expect(instantsOf({ outAt: '06:00' }, { date: '2027-03-01', shift: { outAt } })).toEqual({ outAt });
});

test('a calendar day is paid, unpaid, in review, under way or without pay', () => {
    const cases = [
        [shift('08:00', '16:00'), 'unpaid', 20000],
        [shift('08:00', '16:00', { payslipId: 'p', reasons: ['late'] }), 'paid', 20000],
        [shift('08:00', '16:00', { reasons: ['late'], held: true }), 'review', 0],
        [shift('08:00', '16:00', { verdict: 'reject' }), 'nothing', 0],
        [shift('08:00', null), 'open', 0],
        [shift('05:00', null), 'review', 0],
    ];
    for (const [one, state, amountFen] of cases) {
        const clock = { now: march(1, '22:00'), today: '2027-03-01' };
        expect(dayOf(crewOn(), { shifts: [one] }, one.date, clock)).toMatchObject({ state, amountFen });
    }
});

test('monthly pay shows up to today', () => {
    const [crew, today] = [crewOn('monthly', 620000), '2027-03-02'];
    expect([today, '2027-03-03'].map((date) => dayOf(crew, null, date, { today }).amountFen)).toEqual([
        20000, 0,
    ]);
    expect(earnedInMonth(crew, null, '2027-03', today)).toBe(40000);
});

test('a request is about the shift it names, overlaps or that has no end, or else about a new one', () => {
    const [morning, evening] = [shift('08:00', '12:00'), shift('18:00', null)];
    const about = (request, shifts) => shiftAskedAbout({ id: 'request', ...request }, shifts);
    expect(about({ shiftId: morning.id }, [morning, evening])).toBe(morning);
    expect(about({ inAt: march(1, '07:00'), outAt: march(1, '12:00') }, [morning, evening])).toBe(morning);
    expect(about({ outAt: march(1, '22:00') }, [morning, evening])).toBe(evening);
    expect(about({ inAt: march(1, '13:00'), outAt: march(1, '17:00') }, [morning])).toBeUndefined();
});

test('missing times are filled in from the contract, unless that would make too long a shift', () => {
    const night = { shiftStart: '20:00', shiftEnd: '06:00' };
    const known = [{}, { inAt: '19:55' }, { inAt: '19:55', outAt: '23:00' }, { inAt: '08:00' }];
    expect(known.map((times) => withUsualHours(times, night))).toEqual([
        { inAt: '20:00', outAt: '06:00' },
        { inAt: '19:55', outAt: '06:00' },
        ...known.slice(2),
    ]);
});
