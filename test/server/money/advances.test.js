import { test } from 'node:test';
import { expect } from 'expect';
import { newEmployer } from '../../../dev/actors/accounts.js';
import { review, work } from '../../../dev/actors/attendance.js';
import { endEmployment, hire } from '../../../dev/actors/contracts.js';
import {
    decideAdvance,
    requestAdvance,
    retry,
    runPayroll,
    settled,
    topUp,
} from '../../../dev/actors/money.js';
import { refusalOf } from '../../support/outcomes.js';
import { daily, march, payWorld } from './payWorld.js';

test('an advance is cancelled, rejected, or approved; one that failed is still deducted and still owed', async (t) => {
    const pay = await payWorld(t, { terms: [daily(60000)] });
    const { world, employer, site, advanceNow } = pay;
    const [worker] = pay.workers;
    const cancel = ({ id }) => worker.call('wallet.cancelAdvance', { advanceId: id });
    await work(world, worker, site, { dates: march(1, 2) });

    const input = { employerId: employer.uid, amountFen: 100, reason: '房租' };
    const ask = () => worker.call('wallet.requestAdvance', input, { requestId: 'once' });
    const cancelled = await ask();
    expect(await ask()).toEqual(cancelled);
    await cancel(cancelled);
    expect(await pay.alertsOf(employer, /^advance/)).toEqual([]);
    expect(await refusalOf(decideAdvance(employer, cancelled, 'approve'))).toEqual({
        reason: 'advance-decided',
    });

    const rejected = await requestAdvance(worker, employer, 60000);
    await review(employer, worker, { date: '2027-03-02', verdict: 'reject' });
    expect(await refusalOf(decideAdvance(employer, rejected, 'approve'))).toMatchObject({
        reason: 'over-cap',
        capFen: 30000,
    });
    expect((await decideAdvance(employer, rejected, 'reject', '超出额度')).history.at(-1)).toMatchObject({
        event: 'rejected',
        by: 'employer',
        note: '超出额度',
    });

    world.payouts.script(worker.uid, ['name-mismatch']);
    const advance = await decideAdvance(employer, await requestAdvance(worker, employer, 30000), 'approve');
    await settled(world);
    expect(await refusalOf(cancel(advance))).toEqual({ reason: 'advance-decided' });
    expect(await refusalOf(requestAdvance(worker, employer, 1))).toEqual({ reason: 'open-request' });
    expect(await pay.alertsOf(employer, /^advance-unsent/)).toMatchObject([
        { params: { failure: 'name-mismatch' } },
    ]);

    const run = await runPayroll(world, employer, { period: march(1, 2) });
    expect(await advanceNow(advance)).toMatchObject({
        status: 'approved',
        payoutStatus: 'failed',
        deductedFen: 30000,
    });
    expect(await pay.wallet()).toMatchObject({ heldFen: 30000 });
    await pay.expectSoundBooks();

    await retry(world, employer);
    expect(await advanceNow(advance)).toMatchObject({
        status: 'repaid',
        history: [
            { event: 'requested', by: 'worker' },
            { event: 'approved', by: 'employer' },
            { event: 'failed', failure: 'name-mismatch' },
            { event: 'deducted', amountFen: 30000, payslipId: (await pay.payslipOf(run, worker)).id },
            { event: 'retried', by: 'employer' },
            { event: 'paid', by: 'provider' },
        ],
    });
    expect(await pay.crewOf(worker)).toMatchObject({ openAdvanceId: null, owedAdvances: [] });
    expect(pay.received()).toEqual([60000]);
});

test("what a former worker owes never comes out of another employer's wages, and can be written off", async (t) => {
    const pay = await payWorld(t, { terms: [daily(60000)] });
    const { world, employer, site } = pay;
    const [worker] = pay.workers;
    const rival = await newEmployer(world);
    await work(world, worker, site, { dates: march(1) });
    expect(await refusalOf(requestAdvance(worker, rival, 100))).toEqual({ reason: 'not-found' });
    const advance = await requestAdvance(worker, employer, 30000);
    const input = { advanceId: advance.id, verdict: 'approve' };
    for (const action of ['decideAdvance', 'retryAdvance', 'writeOffAdvance']) {
        expect(await refusalOf(rival.call(`wallet.${action}`, input))).toEqual({ reason: 'not-found' });
        expect(await refusalOf(worker.call(`wallet.${action}`, input))).toEqual({ reason: 'forbidden' });
    }
    await decideAdvance(employer, advance, 'approve');
    await settled(world);
    await runPayroll(world, employer, {
        period: march(1),
        edits: [{ worker, deductions: [{ amountFen: 50000 }] }],
    });
    expect(await pay.alertsOf(worker, /^(payslip|wages)/)).toMatchObject([{ kind: 'payslip-zero' }]);

    const writeOff = () => employer.call('wallet.writeOffAdvance', input);
    await endEmployment(worker, `${employer.uid}_${worker.uid}`, '2027-03-01');
    expect(await refusalOf(writeOff())).toEqual({ reason: 'still-employed' });

    world.clock.stopAt('2027-03-02T08:00');
    await hire(world, rival, worker, { payType: 'monthly', wageFen: 310000 });
    await topUp(world, rival, 10000);
    expect(await runPayroll(world, rival, { period: march(2) })).toMatchObject({
        totalFen: 10000,
        advanceDeductFen: 0,
    });

    const writtenOff = await writeOff();
    expect(writtenOff).toMatchObject({ status: 'paid', deductedFen: 10000, writtenOffFen: 20000 });
    expect(await writeOff()).toEqual(writtenOff);
    expect(await pay.crewOf(worker)).toMatchObject({ owedAdvances: [] });
    await pay.expectSoundBooks();
});
