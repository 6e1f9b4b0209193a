import { test } from 'node:test';
import { expect } from 'expect';
import { daily, march, payWorld } from './payWorld.js';
import { addCrew } from '../../../bench/support/bulk.js';
import { review, work } from '../../../dev/actors/attendance.js';
import { endEmployment } from '../../../dev/actors/contracts.js';
import {
    confirm,
    decideAdvance,
    draft,
    requestAdvance,
    retry,
    runPayroll,
    settled,
} from '../../../dev/actors/money.js';
import { seededRandom } from '../../../dev/seededRandom.js';
import { LEASE_MS } from '../../../functions/src/payroll/longWork.js';
import { eventually, refusalOf } from '../../support/outcomes.js';
import { stallAfter } from '../../support/stall.js';
import { storedRows } from '../../support/stored.js';

// ¥100 for each day of March.
const MONTHLY = { payType: 'monthly', wageFen: 310000 };

// A worker who joins a draft gets a part of their own, so two workers make a run of two parts.
const draftInTwoParts = (employer, [first, second], period) =>
    draft(employer, { period, workers: [first], edits: [{ worker: second }] });

const sweepLater = async (world) => {
    world.clock.advance(LEASE_MS);
    await world.upkeep();
};

test('a run that stops at any commit is finished by the sweep, and pays no more if it wakes', async (t) => {
    const pay = await payWorld(t, { terms: [MONTHLY, MONTHLY] });
    const { world, employer, workers } = pay;
    const COMMITS = ['claim', 'claim', 'hold', 'issue', 'issue', 'record', 'close'];
    world.clock.stopAt('2027-03-20T09:00');
    for (const index of COMMITS.keys()) {
        const run = await draftInTwoParts(employer, workers, march(index + 1));
        await world.triggersDone();
        const stalling = stallAfter(t, world, index);
        const confirming = refusalOf(confirm(employer, run));
        const wake = await stalling;
        try {
            // A stalled job can renew its lease just after the clock has moved, and then a later sweep is due.
            await eventually(async () => {
                await sweepLater(world);
                expect(await storedRows(world, 'payoutJobs')).toEqual([]);
            });
            expect(await pay.runNow(run)).toMatchObject({ status: 'paid', paidCount: 2, paidFen: 20000 });
        } finally {
            wake();
        }
        await confirming;
    }
    expect(pay.received()).toEqual([70000, 70000]);
    expect(world.payouts.transfers()).toHaveLength(14);
    expect(await pay.wallet()).toMatchObject({ walletBalanceFen: 860000, heldFen: 0 });
    await pay.expectSoundBooks();
});

test('a confirm that is refused halfway puts back all that it had claimed', async (t) => {
    const pay = await payWorld(t, { terms: [daily(30000), daily(30000)], balanceFen: 59999 });
    const { world, employer, site, workers } = pay;
    await work(world, workers, site, { dates: march(1) });
    await decideAdvance(employer, await requestAdvance(workers[0], employer, 10000), 'approve');
    await settled(world);
    const run = await draftInTwoParts(employer, workers, march(1));
    const records = () =>
        Promise.all(
            ['crew', 'timesheets', 'advances', 'payslips', 'payrollRuns', 'payrollTurns', 'employers'].map(
                (path) => storedRows(world, path),
            ),
        );

    const whenShort = await records();
    expect(await refusalOf(confirm(employer, run))).toEqual({ reason: 'insufficient-balance', shortFen: 1 });
    expect(await records()).toEqual(whenShort);

    await review(employer, workers[1], { date: '2027-03-01', verdict: 'reject' });
    const whenStale = await records();
    await world.triggersDone();
    const stalling = stallAfter(t, world, 1);
    const confirming = refusalOf(confirm(employer, run));
    const wake = await stalling;
    await sweepLater(world).finally(wake);
    await confirming;
    expect(await records()).toEqual(whenStale);
    expect(await pay.alertsOf(employer, /^run/)).toMatchObject([{ kind: 'run-stopped' }]);
    expect(await refusalOf(confirm(employer, run))).toEqual({ reason: 'stale-draft' });
});

test('payouts stay pending while the provider is down or slow, and go once when it is back', async (t) => {
    const pay = await payWorld(t, { terms: [MONTHLY, MONTHLY] });
    const { world, employer, workers } = pay;
    world.payouts.down = true;
    const run = await confirm(employer, await draft(employer, { period: march(1) }));
    await eventually(async () =>
        expect(await storedRows(world, 'payoutJobs')).toMatchObject([{ resumeAt: world.clock.now() }]),
    );
    await employer.call('payroll.retry', { runId: run.id });
    expect(await pay.runNow(run)).toMatchObject({ status: 'paying', paidCount: 0, failedCount: 0 });

    world.payouts.down = false;
    world.payouts.script(workers[0].uid, ['linger']);
    world.payouts.script(workers[1].uid, ['lose-request', 'lose-request', 'lose-request', 'lose-reply']);
    await settled(world);
    expect(await storedRows(world, 'payouts')).toMatchObject(Array(2).fill({ status: 'paid', attempt: 1 }));
    expect(pay.received()).toEqual([10000, 10000]);
    expect(world.payouts.repeatCount).toBe(0);
});

test('a write-off between a confirm and its payslips gives up only what that run leaves owed', async (t) => {
    const pay = await payWorld(t, { terms: [MONTHLY] });
    const { world, employer } = pay;
    const [worker] = pay.workers;
    const advance = await decideAdvance(employer, await requestAdvance(worker, employer, 5000), 'approve');
    await settled(world);
    await endEmployment(worker, `${employer.uid}_${worker.uid}`, '2027-03-01');
    world.clock.stopAt('2027-03-02T09:00');
    const run = await draft(employer, {
        period: march(1),
        edits: [{ worker, deductions: [{ amountFen: 7000 }] }],
    });

    await world.triggersDone();
    const beforeIssue = stallAfter(t, world, 2);
    await confirm(employer, run);
    const wake = await beforeIssue;
    await employer.call('wallet.writeOffAdvance', { advanceId: advance.id }).finally(wake);
    await settled(world);
    expect(await pay.advanceNow(advance)).toMatchObject({ deductedFen: 3000, writtenOffFen: 2000 });
});

test('more than a chunk of payouts fail at a slow provider that limits its rate, and a doubled retry pays each once', async (t) => {
    const pay = await payWorld(t, { balanceFen: 1_100_000 });
    const { world, employer } = pay;
    const workers = await addCrew(world, employer, {
        count: 110,
        random: seededRandom(1),
        termsOf: () => MONTHLY,
    });
    Object.assign(world.payouts, { latencyMs: 1000, perSecond: 50, usualAnswer: () => 'declined' });
    const run = await runPayroll(world, employer, { period: march(1) });
    expect(run).toMatchObject({ status: 'failed', failedCount: 110 });

    Object.assign(world.payouts, { latencyMs: 0, perSecond: Infinity, usualAnswer: () => 'pay' });
    await Promise.all([retry(world, employer), retry(world, employer)]);
    expect(await pay.runNow(run)).toMatchObject({ status: 'paid', paidCount: 110, failedCount: 0 });
    expect(workers.map(({ uid }) => world.payouts.receivedBy(uid))).toEqual(Array(110).fill(10000));
    await pay.expectSoundBooks();
});
