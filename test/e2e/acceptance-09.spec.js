import { work } from '../../dev/actors/attendance.js';
import { requestAdvance } from '../../dev/actors/money.js';
import { daily, march } from '../server/money/payWorld.js';
import { storedRows } from '../support/stored.js';
import { openPayslip, runPayroll, topUp } from './steps/money.js';
import { expect, test } from './support/fixtures.js';
import { payCrew } from './support/payCrew.js';

test('an approved advance of ¥800 makes a gross of ¥3,000 a net of ¥2,200', async ({ world, newPhone }) => {
    const { employer, workers, site } = await payCrew(world, { 王建国: daily(50_000) }, { balanceFen: 0 });
    const [worker] = workers;
    await work(world, worker, site, { dates: march(1, 6) });
    await requestAdvance(worker, employer, 80_000);

    const office = await newPhone({ as: employer });
    await topUp(office, '10000');
    await office.tap('home.menu.advances');
    await office.sees(worker.name);
    await office.look('advances-pending');
    await office.tap(worker.name);
    await office.sees('¥3,000.00');
    await office.sees('¥9,200.00');
    await office.look('advance-decision');
    await office.tap('common.approve');
    await office.sees('wallet.advances.empty.pending.title');
    await office.look('advances-empty');
    await office.back();
    await runPayroll(office, 220_000);

    const phone = await newPhone({ as: worker });
    await openPayslip(phone);
    for (const amount of ['¥3,000.00', '−¥800.00', '¥2,200.00']) {
        await phone.sees(amount);
    }
    await phone.look('payslip');
    await phone.tap('payroll.advancesDeducted');
    await phone.sees('payroll.statuses.advance.repaid');
    await phone.sees('wallet.advances.events.deducted');
    await phone.look('advance-repaid');
    expect(await storedRows(world, 'payslips')).toMatchObject([{ netFen: 220_000, payoutStatus: 'paid' }]);
    expect(world.payouts.receivedBy(worker.uid)).toBe(300_000);
});
