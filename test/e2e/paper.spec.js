import { work } from '../../dev/actors/attendance.js';
import { runPayroll, topUp } from '../../dev/actors/money.js';
import { readPdf, readSpreadsheet } from '../support/paper.js';
import { workplace } from '../support/workplace.js';
import { savePaper } from './steps/paper.js';
import { expect, test } from './support/fixtures.js';

test('an employer saves the month’s attendance, a run’s ledger and a payslip', async ({
    world,
    newPhone,
}) => {
    const { employer, site, worker } = await workplace(world, { name: '刘䶮' });
    await work(world, worker, site, { dates: ['2027-03-01'] });
    await topUp(world, employer, 100_000);
    await runPayroll(world, employer, { period: ['2027-03-01'] });
    const boss = await newPhone({ as: employer });
    const firstRowOf = async (paper) => {
        const [[row]] = Object.values(await readSpreadsheet(await savePaper(boss, paper)));
        return Object.values(row);
    };

    await boss.tap('home.menu.attendance');
    await boss.tap('attendance.table.by.month');
    expect(await firstRowOf('attendanceSheet')).toEqual(expect.arrayContaining(['刘䶮', 9]));
    await boss.look('attendance-export');
    await boss.back();

    await boss.tap('home.menu.payroll');
    await boss.tap('payroll.statuses.run.paid');
    expect(await firstRowOf('wageLedger')).toEqual(expect.arrayContaining(['刘䶮', 225]));
    await boss.tap('刘䶮');
    expect((await readPdf(await savePaper(boss, 'payslip'))).text).toMatch(/刘䶮.*¥225\.00/);
});
