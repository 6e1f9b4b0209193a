import { test } from 'node:test';
import { expect } from 'expect';
import { daily, march, payWorld } from './payWorld.js';
import { newIdNumber } from '../../../dev/actors/identities.js';
import { retry, runPayroll, settled } from '../../../dev/actors/money.js';
import { DEV_SECRET } from '../../../dev/server/settings.js';
import { openPayoutBooks } from '../../../dev/standins/payoutBooks.js';
import { DAY_MS, HOUR_MS } from '../../../functions/domain/dates.js';
import { parseInput } from '../../../functions/domain/schemas/check.js';
import { bankTransferInput } from '../../../functions/domain/schemas/wallet.js';
import { postSigned } from '../../../functions/src/gateways/signing.js';
import { creditBankTopUp, returnMoney } from '../../../functions/src/wallet/bankTransfers.js';
import { closeAsPaidOutside } from '../../../functions/src/wallet/payouts/paidOutside.js';
import { refusalOf } from '../../support/outcomes.js';
import { storedDoc, storedRows } from '../../support/stored.js';

const payBonuses = ({ world, employer, workers }, amountFen) =>
    runPayroll(world, employer, {
        period: march(1),
        edits: workers.map((worker) => ({ worker, additions: [{ amountFen }] })),
    });

const asOperator = ({ db, server }, action, input) =>
    db.runTransaction((transaction) => action(transaction, input, server));

test("a top-up is credited once, and only by the provider's signed callback", async (t) => {
    const { world, employer, wallet } = await payWorld(t, { balanceFen: 0 });
    const start = () => employer.call('wallet.topUp', { amountFen: 123456 }, { requestId: 'once' });
    const { topUpId, url } = await start();
    expect(await start()).toEqual({ topUpId, url });

    const callBack = async ({ secret = DEV_SECRET, action = 'top-up-paid', ageMs = 0, ...changes }) => {
        const gateway = { url: `${world.functionsUrl}/gongdao-payoutCallback`, secret, timeoutMs: 60_000 };
        const notice = { key: topUpId, amountFen: 123456, reference: 'R1', ...changes };
        return (await postSigned(gateway, action, notice, world.clock.now() - ageMs)).status;
    };
    const WRONG = [
        [{ secret: 'another' }, 401],
        [{ action: 'checkout' }, 401],
        [{ ageMs: HOUR_MS }, 401],
        [{ amountFen: 999999 }, 409],
        [{ key: 'unknown' }, 404],
        [{ key: 'a/b' }, 400],
    ];
    for (const [changes, status] of WRONG) {
        expect(await callBack(changes)).toBe(status);
    }
    expect(await (await fetch(url)).text()).toContain('¥1,234.56');
    expect(await wallet()).toMatchObject({ walletBalanceFen: 0 });

    expect(await (await fetch(url, { method: 'POST' })).text()).toContain('Paid');
    expect(await callBack({})).toBe(200);
    expect(await wallet()).toMatchObject({ walletBalanceFen: 123456, paidInFen: 123456 });
    expect(openPayoutBooks(world.config.dir).find(topUpId)).toMatchObject({ status: 'paid' });

    world.payouts.down = true;
    expect(await refusalOf(start())).toEqual({ reason: 'provider-unavailable' });
});

test('a worker can have a failed payout sent again, three times a day, and is paid once', async (t) => {
    const pay = await payWorld(t, { terms: [daily(30000)] });
    const resend = () => refusalOf(pay.workers[0].call('wallet.resendPayouts'));
    pay.world.payouts.failNext();
    await payBonuses(pay, 5000);
    const refusals = await Promise.all([resend(), resend(), resend(), resend()]);
    await settled(pay.world);
    expect(refusals.filter(Boolean)).toEqual([{ reason: 'resends-used-up', max: 3 }]);
    expect(pay.received()).toEqual([5000]);
    await pay.expectSoundBooks();
});

test('a failed payout is urgent, and arrives once the worker proves a new account', async (t) => {
    const pay = await payWorld(t, { terms: [daily(30000)] });
    const { world, employer, alertsOf } = pay;
    const [worker] = pay.workers;
    world.payouts.failNext();
    const run = await payBonuses(pay, 5000);
    expect(run).toMatchObject({ status: 'failed', failedCount: 1 });
    const urgent = { smsDueAt: expect.any(Number) };
    expect(await alertsOf(worker, /^wages/)).toMatchObject([
        { kind: 'wages-failed', params: { failure: 'no-account' }, ...urgent },
    ]);
    expect(await alertsOf(employer, /^run/)).toMatchObject([{ kind: 'run-failed', ...urgent }]);

    const change = (changes) => {
        const input = {
            channel: 'wechat',
            phone: '139 0000 1234',
            idNumber: worker.idNumber,
            code: world.sms.lastCodeFor(worker.phone),
        };
        return worker.call('wallet.changePayoutAccount', { ...input, ...changes }, { requestId: 'same' });
    };
    expect(await refusalOf(change())).toMatchObject({ reason: 'code-expired' });
    await worker.call('accounts.sendOwnCode');
    expect(await refusalOf(change({ idNumber: newIdNumber() }))).toMatchObject({ reason: 'id-differs' });
    expect(await refusalOf(change())).toMatchObject({ reason: 'code-expired' });
    await worker.call('accounts.sendOwnCode');
    await change();
    await settled(world);
    await change();

    const payslip = await pay.payslipOf(run, worker);
    expect(world.payouts.transfers()).toMatchObject([
        {
            key: `${payslip.id}N1`,
            status: 'failed',
            payee: { channel: 'alipay', phone: worker.phone, name: worker.name },
        },
        {
            key: `${payslip.id}N2`,
            reference: payslip.payoutRef,
            payee: { channel: 'wechat', phone: '+8613900001234', name: worker.name },
        },
    ]);
    expect(world.payouts.transfers()[1].key).toMatch(/^[a-z\d]{1,32}$/i);
    expect(payslip).toMatchObject({
        payoutStatus: 'paid',
        payoutFailure: null,
        paidTo: { channel: 'wechat', ending: '1234' },
    });
    expect(await alertsOf(worker, /^wages/)).toMatchObject([
        { kind: 'wages-paid', params: { amountFen: 5000 } },
    ]);
    expect(await alertsOf(employer, /^run/)).toMatchObject([{ kind: 'run-paid' }]);
});

test('the operator moves bank money once, and closes a payout that can never succeed', async (t) => {
    const pay = await payWorld(t, { terms: [daily(30000), daily(30000)], balanceFen: 0 });
    const { world, employer, wallet } = pay;
    const [paid, revoked] = pay.workers;
    const bank = (action, amountFen, reference) =>
        asOperator(
            world,
            action,
            parseInput(bankTransferInput, { employerId: employer.uid, amountFen, reference }),
        );
    expect(await bank(creditBankTopUp, 12000, 'icbc 0001')).toBe(true);
    expect(await bank(creditBankTopUp, 12000, 'ＩＣＢＣ-0001')).toBe(false);
    expect(await refusalOf(bank(creditBankTopUp, 1, 'ICBC0001'))).toMatchObject({ reason: 'reference-used' });

    await world.db.doc(`profiles/${revoked.uid}`).update({ verifyStatus: 'rejected' });
    const run = await payBonuses(pay, 5000);
    await retry(world, employer);
    expect(await pay.runNow(run)).toMatchObject({ status: 'partial', paidCount: 1, failedCount: 1 });
    expect(await pay.payslipOf(run, revoked)).toMatchObject({ payoutFailure: 'unverified' });
    expect(await refusalOf(bank(returnMoney, 2001, 'ICBC0002'))).toEqual({
        reason: 'insufficient-balance',
        shortFen: 1,
    });

    const close = async (worker) =>
        asOperator(world, closeAsPaidOutside, {
            payoutId: (await pay.payslipOf(run, worker)).id,
            proof: '现金收条 0042',
            operatorId: 'operator',
        });
    expect(await refusalOf(close(paid))).toEqual({ reason: 'payout-not-failed' });
    expect([await close(revoked), await close(revoked)]).toEqual([true, false]);
    await retry(world, employer);
    expect(await pay.runNow(run)).toMatchObject({ status: 'paid' });
    expect(await pay.payslipOf(run, revoked)).toMatchObject({ payoutStatus: 'paid', paidOutside: true });

    await bank(returnMoney, 7000, 'ICBC0002');
    expect(await wallet()).toMatchObject({
        walletBalanceFen: 0,
        heldFen: 0,
        paidOutFen: 5000,
        returnedFen: 7000,
    });
    const statement = await world.db
        .collection(`employers/${employer.uid}/ledger`)
        .orderBy('writtenAt')
        .get();
    expect(statement.docs.map((entry) => entry.data())).toMatchObject([
        { kind: 'bank-top-up', reference: 'ICBC0001', balanceAfterFen: 12000 },
        { kind: 'hold', runId: run.id, count: 2, balanceAfterFen: 2000 },
        { kind: 'payout', runId: run.id, amountFen: 5000 },
        { kind: 'paid-outside', runId: run.id, balanceAfterFen: 7000 },
        { kind: 'return', reference: 'ICBC0002', balanceAfterFen: 0 },
    ]);
    expect(pay.received()).toEqual([5000, 0]);
    await pay.expectSoundBooks();
});

test('the daily reconciliation finds where a wallet, its ledger and the provider part', async (t) => {
    const { world, employer } = await payWorld(t);
    await world.upkeep();
    const clean = await storedDoc(world, 'reconciliations/2027-03-01');
    expect(clean).toMatchObject({ checkedCount: 1, findingCount: 0, finishedAt: world.clock.now() });

    await world.db.doc(`employers/${employer.uid}`).update({ heldFen: 7 });
    await world.server.payouts.transfer({ key: 'unrecorded', employerId: employer.uid, amountFen: 300 });
    await world.upkeep();
    expect(await storedDoc(world, 'reconciliations/2027-03-01')).toEqual(clean);
    world.clock.advance(DAY_MS);
    await world.upkeep();
    expect(await storedRows(world, 'reconciliations/2027-03-02/findings')).toEqual([
        {
            id: employer.uid,
            companyName: employer.companyName,
            differences: { equation: -7, heldFen: 7, heldFor: 7, providerPaidOut: -300 },
        },
    ]);
});

test('a provider that gives no totals is waited for, then reported, and the day still finishes', async (t) => {
    const { world, employer } = await payWorld(t);
    const { paidInFen } = await storedDoc(world, `employers/${employer.uid}`);
    world.server.payouts.totalsOf = () => Promise.reject(new Error('No answer'));
    world.clock.stopAt('2027-03-02T00:30');
    await world.upkeep();
    expect(await storedDoc(world, 'reconciliations/2027-03-02')).toBeNull();

    world.clock.stopAt('2027-03-02T01:00');
    await world.upkeep();
    expect(await storedDoc(world, 'reconciliations/2027-03-02')).toMatchObject({
        finishedAt: world.clock.now(),
    });
    expect(await storedRows(world, 'reconciliations/2027-03-02/findings')).toMatchObject([
        { differences: { providerSilent: paidInFen } },
    ]);
});
