import { newEmployer } from '../../dev/actors/accounts.js';
import { review, work } from '../../dev/actors/attendance.js';
import { endEmployment, hire } from '../../dev/actors/contracts.js';
import { decideAdvance, editLine, requestAdvance, runPayroll, settled } from '../../dev/actors/money.js';
import { daily, march } from '../server/money/payWorld.js';
import { storedRows } from '../support/stored.js';
import { confirmDraft, draftPayroll, payTopUp, rowWith } from './steps/money.js';
import { expect, test } from './support/fixtures.js';
import { payCrew } from './support/payCrew.js';

const fillItem = async (phone, list, kind, yuan, reason) => {
    await phone.tap(`payroll.line.${list}.add`);
    await phone.tap(`payroll.kinds.${kind}`);
    await phone.type('wallet.amount', yuan);
    await phone.type('common.reason', reason);
    await phone.tap('common.save');
};

test('payday: a flagged draft is mended, topped up, goes stale, and is paid with the app closed', async ({
    world,
    newPhone,
}) => {
    const terms = { 王建国: daily(30_000), '阿依努尔·买买提': { payType: 'hourly', wageFen: 2500 } };
    const { employer, workers, site } = await payCrew(world, terms, { balanceFen: 50_000 });
    const [wang, ayinur] = workers;
    await work(world, workers, site, { dates: march(1) });
    await work(world, workers, site, { dates: march(2), accuracyM: 300 });
    const phone = await newPhone({ as: employer });

    await test.step('a draft of one day for one worker points out earlier work, and is deleted', async () => {
        await draftPayroll(phone, async () => {
            await phone.tap('payroll.setup.presets.dates');
            await phone.pick('payroll.setup.first', '2027-03-02');
            await phone.tap('payroll.setup.selections.chosen');
            await phone.tap('common.crewPicker.many');
            await phone.tap(`${phone.t('common.all')} 2`);
            await phone.tap(ayinur.name);
            await phone.sees('payroll.setup.ticked', { count: 1 });
            await phone.look('payroll-setup-workers');
        });
        await phone.tap('payroll.flagCount', { flag: 'earlier', workers: 1 });
        await phone.sees('payroll.flags.earlier.meaning');
        await expect(phone.control('payroll.draft.pay')).toBeDisabled();
        await phone.look('payroll-nothing-to-pay');
        await phone.tap('payroll.draft.discard.label');
        await phone.sees('payroll.draft.discard.title');
        await phone.tap('payroll.draft.discard.label');
        await phone.sees('payroll.runs.emptyTitle');
        await phone.look('payroll-runs-empty');
        await phone.back();
    });

    await test.step('a day is approved from the draft, and items are added and removed', async () => {
        await draftPayroll(phone);
        await phone.sees('¥750.00');
        await phone.sees(ayinur.name);
        await phone.look('payroll-draft');
        await phone.type('common.crewPicker.search', '建国');
        await phone.seesNo(ayinur.name);
        await phone.tap(wang.name);
        await phone.sees('payroll.line.toReview');
        await phone.look('payroll-line-review');
        await phone.tap('attendance.standings.suspect');
        await phone.tap('attendance.actions.approve');
        await phone.sees('¥600.00');
        await fillItem(phone, 'deductions', 'board', '600.01', '三月伙食');
        await phone.sees('refusals.deduction-too-large');
        await phone.look('payroll-item');
        await phone.type('wallet.amount', '40');
        await phone.tap('common.save');
        await phone.sees('¥560.00');
        await fillItem(phone, 'additions', 'bonus', '100', '全勤');
        await phone.sees('¥660.00');
        await phone.look('payroll-line');
        await phone.tap('三月伙食');
        await phone.tap('payroll.line.remove');
        await phone.sees('¥700.00');
        await phone.back();
    });

    await test.step('the shortfall is topped up from the confirmation', async () => {
        await phone.tap('payroll.draft.pay');
        await phone.sees('refusals.insufficient-balance', { shortFen: 65_000 });
        await phone.look('payroll-shortfall');
        await phone.tap('wallet.topUp.title');
        await expect(phone.field('wallet.amount')).toHaveValue('650');
        await payTopUp(phone);
        await phone.sees('wallet.company.after');
        await phone.look('payroll-confirm');
    });

    await test.step('a change since the draft pays nothing, and shows new figures with the bonus kept', async () => {
        await review(employer, ayinur, { date: '2027-03-02', verdict: 'reject' });
        await phone.tap('payroll.confirm.pay', { fen: 115_000 });
        await phone.sees('payroll.draft.staleMessage', { fen: 115_000 });
        await phone.sees('¥925.00');
        await expect(rowWith(phone, 'payroll.flags.changed.name')).toContainText(ayinur.name);
        await phone.look('payroll-stale');
        expect(world.payouts.transfers()).toEqual([]);
    });

    await test.step('paying goes on without the phone', async () => {
        world.payouts.down = true;
        await confirmDraft(phone, 92_500);
        await phone.sees('payroll.progress.goesOn');
        await expect(rowWith(phone, 'payroll.statuses.payout.pending')).toHaveCount(2);
        await phone.look('payroll-paying');
        await phone.restart();
        world.payouts.down = false;
        await settled(world);
        expect(workers.map(({ uid }) => world.payouts.receivedBy(uid))).toEqual([70_000, 22_500]);
    });

    await test.step('an entry of the statement opens its cause', async () => {
        await phone.tap('home.menu.payroll');
        await phone.sees('payroll.statuses.run.paid');
        await phone.tap('payroll.ledger.title');
        await phone.look('payroll-runs');
        const [ledger] = await Promise.all([
            phone.page.waitForEvent('download'),
            phone.tap('contracts.paper.wageLedger.save'),
        ]);
        expect(ledger.suggestedFilename()).toMatch(/2027-03\.xlsx$/);
        await phone.back();
        await phone.tap('home.menu.wallet');
        await phone.sees('+¥650.00');
        await phone.look('company-wallet');
        await phone.tap('+¥650.00');
        await phone.sees('wallet.reference');
        await phone.look('company-wallet-entry');
        await phone.tap('common.close');
        await phone.tap('−¥925.00');
        await phone.sees('payroll.statuses.run.paid');
    });
});

test('a bonus for everyone goes only to those whom a draft pays, and forgotten pieces are entered from it', async ({
    world,
    newPhone,
}) => {
    const terms = {
        王建国: daily(30_000),
        李秀兰: daily(20_000),
        赵铁柱: { payType: 'piece', wageFen: 150 },
    };
    const { employer, workers, site } = await payCrew(world, terms, { balanceFen: 0 });
    await work(world, workers, site, { dates: march(1) });
    const phone = await newPhone({ as: employer, width: 320 });

    await draftPayroll(phone);
    await phone.sees('¥500.00');
    await phone.tap('payroll.draft.more');
    await phone.tap('payroll.shared.additions.open');
    await phone.tap('payroll.kinds.bonus');
    await phone.type('wallet.amount', '50');
    await phone.type('common.reason', '全勤');
    await phone.tap('common.crewPicker.many');
    await phone.tap(`${phone.t('common.all')} 2`);
    await phone.look('payroll-shared-item');
    await phone.tap('payroll.shared.save', { count: 2 });
    await phone.sees('¥600.00');

    await phone.tap('payroll.flagCount', { flag: 'untallied', workers: 1 });
    await phone.seesNo('王建国');
    await phone.look('payroll-untallied');
    await phone.tap('赵铁柱');
    await phone.sees('payroll.flags.untallied.days');
    await phone.look('payroll-line-untallied');
    await phone.tap('attendance.tally.title');
    await phone.type('赵铁柱', '100');
    await phone.look('payroll-line-tally');
    await phone.tap('common.save');
    await phone.sees('payroll.line.outdated', { fen: 15_000 });
    await phone.tap('payroll.draft.refresh');
    await phone.seesNo('payroll.line.outdated', { fen: 15_000 });
    await phone.back();
    await phone.sees('¥750.00');

    await test.step('a deduction typed here does not wipe a bonus given meanwhile on another phone', async () => {
        await phone.tap('赵铁柱');
        await phone.tap('payroll.line.deductions.add');
        await phone.tap('payroll.kinds.board');
        await phone.type('wallet.amount', '20');
        await phone.type('common.reason', '伙食费');
        const [run] = await storedRows(world, 'payrollRuns');
        await editLine(employer, run, { worker: workers[2], additions: [{ amountFen: 5000 }] });
        await phone.tap('common.save');
        await phone.sees('refusals.items-changed');
        await phone.look('payroll-items-changed');
    });
});

test('a worker with two employers mends a failed payout, and their advances end in every way', async ({
    world,
    newPhone,
    setTime,
}) => {
    await setTime('2027-01-01T08:00');
    const { employer, workers } = await payCrew(
        world,
        { 李秀兰: { payType: 'monthly', wageFen: 620_000 } },
        { balanceFen: 2_000_000 },
    );
    const [worker] = workers;
    await setTime('2027-03-01T08:00');
    const other = await newEmployer(world, { companyName: '东莞顺发物流有限公司' });
    await hire(world, other, worker, { payType: 'monthly', wageFen: 310_000 });
    await runPayroll(world, employer, { period: ['2027-01-01', '2027-01-31'] });
    world.payouts.script(worker.uid, ['no-account', 'account-limit']);
    const edits = [{ worker, deductions: [{ amountFen: 90_000 }] }];
    await runPayroll(world, employer, { period: ['2027-02-01', '2027-02-28'], edits });
    await setTime('2027-03-10T18:00');
    const phone = await newPhone({ as: worker });

    await test.step('the Wallet adds up both employers, and charts each month', async () => {
        await phone.tap('wallet.title');
        await phone.sees('¥3,000.00');
        await phone.page.getByLabel(', ¥6,200.00').click();
        await phone.sees('wallet.netIn', { month: '2027-01' });
        await phone.look('wallet');
        await phone.tap(other.companyName);
        await phone.sees('payroll.monthDays', { monthDays: 31 });
        await phone.look('earned-so-far');
        await phone.back();
    });

    await test.step('the calendar does not call a day paid whose wages failed', async () => {
        await phone.tap('home.workTab');
        await phone.tap('home.menu.calendar');
        await phone.choose('attendance.calendar.employer', employer.companyName);
        await phone.tap('attendance.previous.month');
        await phone.sees('attendance.days.failed');
        await phone.back();
        await phone.tap('wallet.title');
    });

    await test.step('a new payout account brings the wages that had failed', async () => {
        await phone.tap('wallet.payout.seeWhy');
        await phone.sees('wallet.failures.no-account');
        await phone.look('payslip-failed');
        await phone.tap('wallet.payout.resend');
        await phone.sees('wallet.failures.account-limit');
        await phone.tap('wallet.payout.checkAccount');
        await phone.look('payout-account');
        await phone.tap('wallet.account.change');
        await phone.tap('wallet.channels.wechat');
        await phone.type('wallet.account.phone', '139 0013 9000');
        await phone.type('account.verify.idNumber', worker.idNumber);
        const textCount = world.sms.texts.length;
        await phone.tap('account.code.send');
        await expect.poll(() => world.sms.texts.length).toBe(textCount + 1);
        await phone.page.locator('input').last().fill(world.sms.lastCodeFor(worker.phone));
        await phone.look('payout-account-form');
        await phone.tap('common.save');
        await phone.sees('wallet.account.note');
        await phone.back();
        await phone.sees('wallet.account.masked', { channel: 'wechat', ending: '9000' });
        expect(world.payouts.receivedBy(worker.uid)).toBe(1_150_000);
        await phone.back();
    });

    await test.step('a request to the second employer is withdrawn', async () => {
        await phone.tap('wallet.request.title');
        await phone.choose('wallet.request.employer', other.companyName);
        await phone.type('wallet.amount', '500');
        await phone.type('wallet.advances.reason', '孩子学费');
        await phone.look('advance-request');
        await phone.tap('wallet.request.send');
        await phone.tap('payroll.statuses.advance.requested');
        await phone.tap('wallet.advances.cancel.label');
        await phone.sees('wallet.advances.cancel.title');
        await phone.tap('wallet.advances.cancel.label');
        await phone.sees('payroll.statuses.advance.cancelled');
        expect(await storedRows(world, 'advances')).toMatchObject([
            { employerId: other.uid, cancelled: true },
        ]);
    });

    await test.step('the first employer rejects one; retries, stops and resumes another; and writes it off', async () => {
        await requestAdvance(worker, employer, 90_000);
        const office = await newPhone({ as: employer });
        await office.tap('home.menu.advances');
        await office.tap(worker.name);
        await office.type('wallet.advances.note', '请少借一些');
        await office.tap('common.reject');
        await office.sees('wallet.advances.empty.pending.title');

        world.payouts.script(worker.uid, ['declined', 'account-limit']);
        await decideAdvance(employer, await requestAdvance(worker, employer, 30_000), 'approve');
        await office.tap(`${office.t('payroll.statuses.advance.failed')} 1`);
        await office.tap(worker.name);
        await office.sees('wallet.payout.remedy.employer');
        await office.look('advance-failed');
        await phone.back();
        await phone.sees('alertKinds.advance-failed.title', { amountFen: 30_000 });
        await office.tap('wallet.advances.retry');
        await office.sees('wallet.failures.account-limit');
        await office.tap('wallet.payout.stop.button');
        await office.tap('wallet.payout.stop.confirm');
        await office.sees('wallet.payout.stopped.employer');
        await office.seesNo('wallet.advances.retry');
        await office.look('advance-stopped');
        await phone.tap('wallet.payout.seeWhy');
        await phone.sees('wallet.payout.stopped.seeker');
        await phone.seesNo('wallet.payout.resend');
        await phone.look('advance-stopped-worker');
        await phone.back();
        await office.tap('wallet.payout.resume.button');
        await office.tap('wallet.payout.resume.confirm');
        await office.sees('wallet.advances.events.paid');
        await phone.seesNo('wallet.payout.seeWhy');

        await endEmployment(employer, `${employer.uid}_${worker.uid}`, '2027-03-10');
        await setTime('2027-03-11T09:00');
        await office.back();
        await office.tap('common.history');
        await office.tap('¥900.00');
        await office.sees('请少借一些');
        await office.back();
        await office.look('advances-history');
        await office.tap('¥300.00');
        await office.tap('wallet.advances.writeOff.label');
        await office.sees('wallet.advances.writeOff.title', { fen: 30_000 });
        await office.look('advance-write-off');
        await office.tap('wallet.advances.writeOff.label');
        await expect(rowWith(phone, 'payroll.statuses.advance.written-off')).toContainText('¥300.00');
    });
});
