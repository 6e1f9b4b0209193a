import { test } from 'node:test';
import { expect } from 'expect';
import { newOperator } from '../../../dev/actors/accounts.js';
import { work } from '../../../dev/actors/attendance.js';
import { decideAdvance, requestAdvance, retry, runPayroll, settled } from '../../../dev/actors/money.js';
import { refusalOf } from '../../support/outcomes.js';
import { daily, march, payWorld } from './payWorld.js';

test('wages that are being paid by hand go out by no retry, and the operator closes them', async (t) => {
    const pay = await payWorld(t, { terms: [daily(30000), daily(20000)], balanceFen: 50000 });
    const { world, employer, workers } = pay;
    const [byHand, other] = workers;
    await work(world, workers, pay.site, { dates: march(1) });
    workers.forEach(({ uid }) => world.payouts.script(uid, ['account-limit']));
    const run = await runPayroll(world, employer, { period: march(1) });
    const payoutOf = async (worker) => ({ payoutId: (await pay.payslipOf(run, worker)).id });
    const stop = async (worker) => refusalOf(employer.call('wallet.stopPayout', await payoutOf(worker)));

    expect(await Promise.all([stop(byHand), stop(byHand)])).toEqual([null, null]);
    expect(await pay.runNow(run)).toMatchObject({ status: 'failed', failedCount: 2, stoppedCount: 1 });
    const [alert] = await pay.alertsOf(byHand, /^wages/);
    expect([alert.params.failure, alert.smsDueAt]).toEqual(['stopped', undefined]);
    await settled(world);
    expect(await pay.alertsOf(employer, /^run-failed/)).toHaveLength(1);

    await byHand.call('wallet.resendPayouts');
    await retry(world, employer);
    expect(pay.received()).toEqual([0, 20000]);
    expect(await stop(other)).toEqual({ reason: 'payout-sent' });
    expect(await pay.alertsOf(employer, /^run-/)).toEqual([]);

    const operator = await newOperator(world);
    await operator.call('operator.closePayout', { ...(await payoutOf(byHand)), proof: '现金收条' });
    const tooLate = employer.call('wallet.resumePayout', await payoutOf(byHand));
    expect(await refusalOf(tooLate)).toEqual({ reason: 'payout-closed' });
    await settled(world);
    expect(pay.received()).toEqual([0, 20000]);
    expect(await pay.runNow(run)).toMatchObject({ status: 'paid', failedCount: 0, stoppedCount: 0 });
    expect(await pay.alertsOf(byHand, /^wages/)).toMatchObject([{ kind: 'wages-paid-outside' }]);
    expect(await pay.wallet()).toMatchObject({ walletBalanceFen: 30000, heldFen: 0 });
    await pay.expectSoundBooks();
});

test('stopping the last failed payout of a run takes back the call to retry', async (t) => {
    const pay = await payWorld(t, { terms: [daily(30000)] });
    const { world, employer, workers } = pay;
    await work(world, workers, pay.site, { dates: march(1) });
    world.payouts.failNext();
    const run = await runPayroll(world, employer, { period: march(1) });
    const payout = { payoutId: (await pay.payslipOf(run, workers[0])).id };

    await employer.call('wallet.stopPayout', payout);
    await settled(world);
    expect(await pay.alertsOf(employer, /^run-/)).toEqual([]);
    await employer.call('wallet.resumePayout', payout);
    await settled(world);
    expect(await pay.alertsOf(employer, /^run-/)).toMatchObject([{ kind: 'run-paid' }]);
    expect(pay.received()).toEqual([30000]);
});

test('the employer or the operator resumes a stopped advance, and it arrives once', async (t) => {
    const pay = await payWorld(t, { terms: [daily(60000)] });
    const { world, employer } = pay;
    const [worker] = pay.workers;
    await work(world, worker, pay.site, { dates: march(1) });
    world.payouts.script(worker.uid, ['declined', 'declined']);
    const advance = await decideAdvance(employer, await requestAdvance(worker, employer, 30000), 'approve');
    await settled(world);
    const payout = { payoutId: advance.id };

    await employer.call('wallet.stopPayout', payout);
    expect(await pay.alertsOf(employer, /^advance-/)).toEqual([]);
    await retry(world, employer);
    await employer.call('wallet.resumePayout', payout);
    await settled(world);
    await employer.call('wallet.stopPayout', payout);
    const operator = await newOperator(world);
    const resume = () => operator.call('operator.resumePayout', { ...payout, reason: '工人没有收到' });
    await Promise.all([resume(), resume()]);
    await settled(world);

    const { history } = await pay.advanceNow(advance);
    expect(history.slice(3).map(({ event, by }) => `${event} ${by}`)).toEqual([
        'stopped employer',
        'resumed employer',
        'failed provider',
        'stopped employer',
        'resumed operator',
        'paid provider',
    ]);
    const { entries } = await operator.call('operator.auditLog', { kind: 'action', uid: worker.uid });
    expect(entries.filter(({ action }) => action === 'payout-resumed')).toHaveLength(1);
    expect(pay.received()).toEqual([30000]);
    await pay.expectSoundBooks();
});
