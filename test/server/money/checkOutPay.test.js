import { test } from 'node:test';
import { expect } from 'expect';
import { march, payWorld } from './payWorld.js';
import { addCrew, signInAll } from '../../../bench/support/bulk.js';
import { review, work } from '../../../dev/actors/attendance.js';
import {
    confirm,
    decideAdvance,
    draft,
    requestAdvance,
    runPayroll,
    topUp,
} from '../../../dev/actors/money.js';
import { addSite } from '../../../dev/actors/sites.js';
import { paidAtCheckOut } from '../../../dev/actors/wages.js';
import { seededRandom } from '../../../dev/seededRandom.js';
import { HOUR_MS } from '../../../functions/domain/dates.js';
import { orderFor } from '../../../functions/src/payroll/checkOut/sortDays.js';
import { draftRun } from '../../../functions/src/payroll/drafts/draftRun.js';
import { eventually, refusalOf } from '../../support/outcomes.js';
import { storedRows } from '../../support/stored.js';

const DAILY = { payType: 'daily', wageFen: 20000, payAtCheckOut: true };
const HOURLY = { payType: 'hourly', wageFen: 2000, payAtCheckOut: true };

const dayWorld = async (t, options) => {
    const pay = await payWorld(t, options);
    return {
        ...pay,
        async worked(workers, day, times) {
            await work(pay.world, workers, pay.site, { dates: march(day), ...times });
            await paidAtCheckOut(pay.world);
        },
        waitsOf: async (worker) =>
            (await pay.crewOf(worker)).waitingDays.map(
                ({ date, reason }) => `${Number(date.slice(8))} ${reason}`,
            ),
        toldTo: async (person) =>
            (await pay.alertsOf(person, /^pay-/)).map(({ params }) => params.cause).sort(),
    };
};

test('a full day is paid at check-out less advances, and any other waits for the employer', async (t) => {
    const pay = await dayWorld(t, { terms: [DAILY, HOURLY, { ...DAILY, payAtCheckOut: false }] });
    const { world, employer, workers, worked, waitsOf } = pay;
    const [daily, hourly, ordinary] = workers;

    await worked(workers, 1, { mocked: true });
    await worked(workers, 2, { to: '16:29' });
    await worked(hourly, 3, { to: '18:01' });
    expect(pay.received()).toEqual([0, 0, 0]);
    expect(await waitsOf(daily)).toEqual(['1 suspect', '2 short']);
    expect(await pay.toldTo(hourly)).toEqual(['over', 'short', 'suspect']);
    expect(await pay.toldTo(employer)).toEqual(['over', 'short', 'suspect']);

    await decideAdvance(employer, await requestAdvance(daily, employer, 5000), 'approve');
    await worked(workers, 4, { to: '16:30' });
    // A meal break, and no back pay for the days that wait.
    await worked(workers, 5, { to: '12:00' });
    await worked(workers, 5, { from: '13:00', to: '19:00' });
    expect(pay.received()).toEqual([40000, 17000 + 20000, 0]);
    expect(await waitsOf(hourly)).toEqual(['1 suspect', '2 short', '3 over']);
    expect(await pay.toldTo(daily)).toEqual(['short', 'suspect']);
    expect(await pay.alertsOf(employer, /^run-/)).toEqual([]);
    expect(await pay.crewOf(ordinary)).not.toHaveProperty('payDue');

    await review(employer, daily, { date: march(1)[0], verdict: 'approve' });
    await paidAtCheckOut(world);
    expect([pay.received()[0], await waitsOf(daily)]).toEqual([60000, ['2 short']]);
    expect(await pay.toldTo(daily)).toEqual(['short']);
    await runPayroll(world, employer, { period: march(2), workers: [daily] });
    expect([pay.received()[0], await waitsOf(daily)]).toEqual([80000, []]);
    expect(await pay.toldTo(daily)).toEqual([]);
    await pay.expectSoundBooks();
});

test('a short wallet pays whom it can, and a top-up pays the rest; a suspended employer pays nobody', async (t) => {
    const pay = await dayWorld(t, { terms: [DAILY, DAILY], balanceFen: 30000 });
    const { world, employer, workers } = pay;
    await pay.worked(workers, 1);
    await pay.worked(workers, 2);
    expect(pay.received().sort()).toEqual([0, 20000]);
    expect(await pay.toldTo(employer)).toEqual(['wallet', 'wallet']);

    await topUp(world, employer, 100000);
    await eventually(() => expect(pay.received()).toEqual([40000, 40000]));
    await paidAtCheckOut(world);
    expect(await Promise.all(workers.map(pay.waitsOf))).toEqual([[], []]);

    await world.db.doc(`profiles/${employer.uid}`).update({ suspended: true });
    await pay.worked(workers[0], 3);
    expect([pay.received()[0], await pay.waitsOf(workers[0])]).toEqual([40000, ['3 account']]);
    await pay.expectSoundBooks();
});

// With a gatherer that seems to be at work, a check-out starts no other.
const stallGatherer = ({ db }, employer) => {
    const ref = db.doc(`payGatherings/${employer.uid}`);
    return ref.set({ resumeAt: 0 }).then(() => ref);
};

const gatherersGone = (world) =>
    eventually(async () => expect(await storedRows(world, 'payGatherings')).toEqual([]));

test('an automatic and a manual run that race for one shift pay it once', async (t) => {
    const pay = await dayWorld(t, { terms: [HOURLY] });
    const { world, employer, site, workers } = pay;
    for (const day of [1, 2, 3, 4]) {
        const gatherer = await stallGatherer(world, employer);
        await work(world, workers, site, { dates: march(day) });
        const manual = await draft(employer, { period: march(day) });
        await gatherer.update({ token: 'go' });
        // On even days the automatic run has a head start.
        if (day % 2 === 0) {
            await eventually(async () =>
                expect(await storedRows(world, 'payrollRuns')).toContainEqual(
                    expect.objectContaining(orderFor(march(day)[0])),
                ),
            );
        }
        expect([null, { reason: 'stale-draft' }]).toContainEqual(await refusalOf(confirm(employer, manual)));
        await paidAtCheckOut(world);
        await gatherersGone(world);
        expect([pay.received()[0], (await storedRows(world, 'payslips')).length]).toEqual([day * 18000, day]);
    }
    await pay.expectSoundBooks();
});

test('the sweep pays for a gatherer that died, and clears its draft away', async (t) => {
    const pay = await dayWorld(t, { terms: [DAILY] });
    const { world, employer, site, workers } = pay;
    await stallGatherer(world, employer);
    await work(world, workers, site, { dates: march(1) });
    const left = { employerId: employer.uid, runId: 'left', workerIds: [workers[0].uid] };
    await draftRun({ ...left, ...orderFor(march(1)[0]) }, world.server);
    await world.upkeep();
    await paidAtCheckOut(world);
    expect(pay.received()).toEqual([20000]);
    expect(await storedRows(world, 'payrollRuns')).toMatchObject([{ status: 'paid', automatic: true }]);
});

test('300 check-outs at once are all paid, in far fewer runs', async (t) => {
    const count = 300;
    const pay = await dayWorld(t, { balanceFen: count * 20000 });
    const { world, employer } = pay;
    const site = await addSite(employer);
    const termsOf = () => ({ ...DAILY, shiftMs: 9 * HOUR_MS });
    const workers = await signInAll(
        world,
        await addCrew(world, employer, { count, random: seededRandom(1), termsOf }),
    );
    await work(world, workers, site, { dates: march(1) });
    await paidAtCheckOut(world);
    expect(workers.map(({ uid }) => world.payouts.receivedBy(uid))).toEqual(workers.map(() => 20000));
    expect((await storedRows(world, 'payrollRuns')).length).toBeLessThan(count / 3);
    expect(await pay.wallet()).toMatchObject({ walletBalanceFen: 0, heldFen: 0 });
    await pay.expectSoundBooks();
});
