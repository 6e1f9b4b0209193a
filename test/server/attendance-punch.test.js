import { test } from 'node:test';
import { expect } from 'expect';
import { billed } from '../../bench/support/billing.js';
import { newSeeker } from '../../dev/actors/accounts.js';
import { correct, entriesOn, punch, work } from '../../dev/actors/attendance.js';
import { endEmployment, hire } from '../../dev/actors/contracts.js';
import { runPayroll, topUp } from '../../dev/actors/money.js';
import { addSite, editSite, retireSite } from '../../dev/actors/sites.js';
import { anomaliesOf } from '../../functions/domain/attendance/shifts.js';
import { reasonOf, refusalOf } from '../support/outcomes.js';
import { stallAfter } from '../support/stall.js';
import { storedDoc, storedRows } from '../support/stored.js';
import { testWorld } from '../support/testWorld.js';
import { unpaidFenOf, workplace } from '../support/workplace.js';

test('a punch needs a real position, a verified worker and a site that is open to them', async (t) => {
    const world = await testWorld(t);
    const { employer, site, worker } = await workplace(world, {});
    const rival = await workplace(world);
    const cases = [
        [worker, { lat: 0, lng: 0 }, 'invalid'],
        [worker, { lat: null }, 'invalid'],
        [worker, { lng: 'Infinity' }, 'invalid'],
        [worker, { accuracyM: -1 }, 'invalid'],
        [worker, { siteId: rival.site.id }, 'outside'],
        [worker, { siteId: 'nowhere' }, 'outside'],
        [worker, { employerId: rival.employer.uid, siteId: rival.site.id }, 'not-employed'],
        [employer, {}, 'forbidden'],
        [await newSeeker(world, { verified: false }), {}, 'unverified'],
    ];
    for (const [person, input, reason] of cases) {
        expect(await reasonOf(punch(person, site, 'in', input))).toBe(reason);
    }
    expect(await refusalOf(punch(worker, site, 'in', { metres: 120 }))).toEqual({
        reason: 'outside',
        distanceM: expect.closeTo(120),
        radiusM: 100,
    });

    const store = await addSite(employer, { name: '仓库' });
    const assign = (by, siteIds) => by.call('attendance.assignSites', { workerId: worker.uid, siteIds });
    const addTo = (by, { id }) =>
        by.call('attendance.assignWorkers', { siteId: id, workerIds: [worker.uid], assigned: true });
    expect(await reasonOf(assign(employer, [rival.site.id]))).toBe('not-found');
    expect(await reasonOf(assign(rival.employer, []))).toBe('not-found');
    expect(await reasonOf(addTo(rival.employer, rival.site))).toBe('not-found');
    await assign(employer, [store.id]);
    expect(await reasonOf(punch(worker, site, 'in'))).toBe('outside');
    expect(await storedRows(world, 'attendance')).toEqual([]);
    await addTo(employer, site);
    await punch(worker, site, 'in');

    // Pairing is judged for each employer by itself.
    await hire(world, rival.employer, worker, { startDate: '2027-03-01' });
    expect(await reasonOf(punch(worker, rival.site, 'out'))).toBe('not-in');
    await punch(worker, rival.site, 'in');
    expect(new Set((await storedRows(world, 'attendance')).map(({ deviceKey }) => deviceKey)).size).toBe(2);

    for (const [change, reason] of [
        [{ suspended: true }, 'suspended'],
        [{ sessionEpoch: 1 }, 'signed-out'],
    ]) {
        await world.db.doc(`profiles/${worker.uid}`).update(change);
        expect(await reasonOf(punch(worker, site, 'out'))).toBe(reason);
    }
});

test('racing check-ins make one shift, and a repeat gets the first answer', async (t) => {
    const world = await testWorld(t);
    const { site, worker } = await workplace(world, {});
    const ids = ['first', 'second'];
    const reasons = await Promise.all(ids.map((id) => reasonOf(punch(worker, site, 'in', { id }))));
    expect([...reasons].sort()).toEqual(['already-in', undefined]);

    const at = world.clock.now();
    world.clock.stopAt('2027-03-01T15:00');
    const repeat = { id: ids[reasons.indexOf(undefined)], queuedAt: at, metres: 900 };
    expect(await punch(worker, site, 'in', repeat)).toMatchObject({ status: 'ok', at, distanceM: 0 });
    expect(await storedRows(world, 'attendance')).toMatchObject([
        { type: 'in', siteId: site.id, employmentId: expect.any(String) },
    ]);
});

test('a punch that a correction or a payroll overtakes is judged again', async (t) => {
    const world = await testWorld(t);
    const { employer, site, worker } = await workplace(world, {});
    const overtaken = async (type, overtake) => {
        await world.triggersDone();
        const stalling = stallAfter(t, world, 0);
        const punching = reasonOf(punch(worker, site, type));
        const wake = await stalling;
        await overtake().finally(wake);
        return punching;
    };
    const date = '2027-03-01';
    await topUp(world, employer, 10000);
    world.clock.stopAt(`${date}T08:00`);
    await punch(worker, site, 'in');
    world.clock.stopAt(`${date}T17:00`);

    expect(await overtaken('out', () => correct(employer, worker, { date, outAt: `${date}T12:00` }))).toBe(
        'not-in',
    );
    expect(await overtaken('in', () => runPayroll(world, employer, { period: [date] }))).toBeUndefined();
    expect(world.payouts.receivedBy(worker.uid)).toBe(10000);
    expect(await storedDoc(world, `crew/${worker.crewId}`)).toMatchObject({ unpaidMonths: ['2027-03'] });
    expect(await entriesOn(employer, worker, date)).toMatchObject([
        { payslipId: expect.any(String) },
        { outAt: null },
    ]);
});

test('a last night shift ends in the circle as it was, in the next month, after the employment', async (t) => {
    const world = await testWorld(t);
    const { employer, site, worker } = await workplace(world, {});
    await endEmployment(employer, worker.crewId, '2027-03-31');
    await work(world, worker, site, { dates: ['2027-03-31'], from: '20:00', to: '23:30' });
    world.clock.stopAt('2027-04-01T00:30');
    expect(await billed(world.db, () => punch(worker, site, 'in'))).toMatchObject({
        reads: 6,
        writes: 3,
        result: { date: '2027-03-31' },
    });

    await editSite(employer, site, { lat: site.lat + 1, radiusM: 50 });
    await retireSite(employer, site);
    world.clock.stopAt('2027-04-01T05:00');
    expect(await punch(worker, site, 'out', { metres: 80 })).toMatchObject({
        status: 'ok',
        site: { radiusM: 100 },
    });
    expect(await storedDoc(world, `crew/${worker.crewId}`)).toMatchObject({
        unpaidMonths: ['2027-03'],
        lastWorkDate: '2027-03-31',
        openShift: null,
    });
    expect(await unpaidFenOf(world, worker)).toBe(20000);
    expect(await reasonOf(punch(worker, site, 'in'))).toBe('not-employed');
});

test('one phone punching for two workers flags both, and changes no pay', async (t) => {
    const world = await testWorld(t);
    const { employer, site, workers } = await workplace(world, {}, {});
    const days = [
        ['2027-03-01', { deviceId: 'one phone' }, ['shared-device']],
        ['2027-03-02', {}, []],
        ['2027-03-03', { deviceId: 'unknown' }, []],
    ];
    for (const [date, phone, anomalies] of days) {
        await work(world, workers, site, { dates: [date], ...phone });
        for (const worker of workers) {
            expect((await entriesOn(employer, worker, date)).map(anomaliesOf)).toEqual([anomalies]);
        }
    }
    expect(await unpaidFenOf(world, workers[0])).toBe(3 * 22500);

    await work(world, workers[0], site, { dates: ['2027-03-04'], deviceId: 'one phone' });
    expect((await entriesOn(employer, workers[0], '2027-03-04')).map(anomaliesOf)).toEqual([[]]);
});
