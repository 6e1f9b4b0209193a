import { work } from '../../dev/actors/attendance.js';
import { daily, march } from '../server/money/payWorld.js';
import { confirmDraft, draftPayroll, rowWith } from './steps/money.js';
import { expect, test } from './support/fixtures.js';
import { payCrew } from './support/payCrew.js';

test('one payout of three fails, and Retry pays that one alone', async ({ world, newPhone }) => {
    const terms = { 王建国: daily(30_000), 李秀兰: daily(31_000), 张志强: daily(32_000) };
    const { employer, workers, site } = await payCrew(world, terms);
    const received = () => workers.map(({ uid }) => world.payouts.receivedBy(uid));
    await work(world, workers, site, { dates: march(1) });
    world.payouts.script(workers[1].uid, ['account-limit']);

    const phone = await newPhone({ as: employer });
    await draftPayroll(phone, async () => {
        await phone.tap('payroll.setup.presets.today');
        await phone.tap('payroll.setup.selections.site');
        await phone.choose('payroll.setup.site', site.name);
        await phone.look('payroll-setup-site');
    });
    await confirmDraft(phone, 93_000);
    await phone.sees('payroll.statuses.run.partial');
    await phone.sees('payroll.progress.paid', { paidCount: 2, total: 3, fen: 62_000 });
    await expect(rowWith(phone, 'wallet.failures.account-limit')).toContainText('李秀兰');
    await phone.look('payroll-partial');
    expect(received()).toEqual([30_000, 0, 32_000]);

    await phone.tap('payroll.progress.retry', { count: 1 });
    await phone.sees('payroll.statuses.run.paid');
    await expect(rowWith(phone, 'payroll.statuses.payout.paid')).toHaveCount(3);
    await phone.look('payroll-paid');
    expect(received()).toEqual([30_000, 31_000, 32_000]);
});
