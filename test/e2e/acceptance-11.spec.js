import { work } from '../../dev/actors/attendance.js';
import { decideAdvance, requestAdvance, runPayroll } from '../../dev/actors/money.js';
import { march } from '../server/money/payWorld.js';
import { openPayslip, rowWith } from './steps/money.js';
import { expect, test } from './support/fixtures.js';
import { payCrew } from './support/payCrew.js';

test('offline, the Wallet shows stored payslips under a banner, and no advance can be requested', async ({
    world,
    newPhone,
}) => {
    const { employer, workers, site } = await payCrew(world, {
        王建国: { payType: 'hourly', wageFen: 2500 },
    });
    await work(world, workers, site, { dates: march(1, 3) });
    const run = await runPayroll(world, employer, { period: march(1, 2) });

    // None of these screens is opened while there is a signal.
    const phone = await newPhone({ as: workers[0] });
    await phone.hasStored(run.id);
    await phone.hasStored('tallies');
    await phone.goOffline();
    await phone.restart();

    await phone.tap('wallet.title');
    await phone.sees('common.offlineBanner');
    await phone.sees('¥225.00');
    await expect(rowWith(phone, '¥450.00')).toHaveCount(1);
    await expect(phone.control('wallet.request.title')).toBeDisabled();
    await phone.look('wallet-offline');
    await phone.tap('wallet.availableNote', { fen: 11_250 });
    await phone.sees('wallet.beforeDeductions');
    await phone.back();
    await openPayslip(phone);
    await expect(phone.text('08:00 – 17:00')).toHaveCount(2);
    await phone.text('payroll.roundedOnce').scrollIntoViewIfNeeded();
    await phone.look('payslip-offline');

    await phone.back();
    await phone.tap('home.workTab');
    await phone.tap('home.menu.calendar');
    await phone.sees('08:00 – 17:00');
    await phone.look('calendar-offline');

    await phone.back();
    await phone.tap('wallet.title');
    await phone.goOnline();
    await expect(phone.control('wallet.request.title')).toBeEnabled();

    await test.step('a row that was opened before agrees with the Wallet, not with that visit', async () => {
        await phone.tap('wallet.availableNote', { fen: 11_250 });
        await phone.hasStored(`crew/${employer.uid}`);
        await phone.restart();
        await decideAdvance(employer, await requestAdvance(workers[0], employer, 5000), 'approve');
        await phone.tap('wallet.title');
        await phone.sees('wallet.availableNote', { fen: 6250 });
        await phone.goOffline();
        await phone.tap('wallet.availableNote', { fen: 6250 });
        await phone.sees('wallet.beforeDeductions');
        await phone.look('earned-so-far-offline');
        await phone.sees('¥62.50');
    });
});
