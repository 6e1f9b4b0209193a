import { work } from '../../dev/actors/attendance.js';
import { daily, march } from '../server/money/payWorld.js';
import { storedRows } from '../support/stored.js';
import { expect, test } from './support/fixtures.js';
import { payCrew } from './support/payCrew.js';

test('with ¥2,000 earned, an advance of ¥1,200 is over the cap and one of ¥800 is requested', async ({
    world,
    newPhone,
}) => {
    const { workers, site } = await payCrew(world, { 王建国: daily(50_000) });
    await work(world, workers, site, { dates: march(1, 4) });
    const phone = await newPhone({ as: workers[0] });
    await phone.tap('wallet.title');
    await phone.sees('¥2,000.00');
    await phone.sees('wallet.availableNote', { fen: 100_000 });
    await phone.look('wallet-no-payslips');

    await phone.tap('wallet.request.title');
    await phone.type('wallet.amount', '1，200');
    await phone.tap('wallet.request.reasons.rent');
    await phone.tap('wallet.request.send');
    await phone.sees('refusals.over-cap', { capFen: 100_000 });
    await phone.look('advance-over-cap');
    expect(await storedRows(world, 'advances')).toEqual([]);

    await phone.type('wallet.amount', '800');
    await phone.tap('wallet.request.send');
    await phone.sees('payroll.statuses.advance.requested');
    await phone.sees('wallet.request.obstacles.open');
    await phone.look('wallet-advance-requested');
    expect(await storedRows(world, 'advances')).toMatchObject([{ amountFen: 80_000, status: 'requested' }]);
});
