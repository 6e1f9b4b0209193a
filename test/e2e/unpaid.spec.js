import { writeAll } from '../../bench/support/bulk.js';
import { punch, work } from '../../dev/actors/attendance.js';
import { endEmployment } from '../../dev/actors/contracts.js';
import { runPayroll, settled } from '../../dev/actors/money.js';
import { crewIdOf } from '../../functions/domain/crew.js';
import { daily, march } from '../server/money/payWorld.js';
import { storedDoc } from '../support/stored.js';
import { confirmDraft, draftPayroll } from './steps/money.js';
import { expect, test } from './support/fixtures.js';
import { payCrew } from './support/payCrew.js';

test('a last day with no check-out stays in sight of both sides, and is paid from the draft', async ({
    world,
    newPhone,
    setTime,
}) => {
    const {
        employer,
        workers: [worker],
        site,
    } = await payCrew(world, { 王建国: daily(30_000) });
    const crewId = crewIdOf(employer.uid, worker.uid);
    await work(world, worker, site, { dates: march(1) });
    await runPayroll(world, employer, { period: march(1) });
    await setTime('2027-03-02T08:00');
    await punch(worker, site, 'in');
    await endEmployment(worker, crewId, '2027-03-02');
    await setTime('2027-03-20T09:00');

    await test.step('the Wallet shows it behind thirty later employers', async () => {
        const { id, ...crew } = await storedDoc(world, `crew/${crewId}`);
        const paidUp = {
            ...crew,
            companyName: '别家',
            lastDate: '2027-03-19',
            unpaidMonths: [],
            openShift: null,
        };
        const others = Array.from({ length: 30 }, (_, index) => `other${index}`);
        await writeAll(
            world.db,
            others.map((employerId) => [
                `crew/${crewIdOf(employerId, worker.uid)}`,
                { ...paidUp, employerId },
            ]),
        );
        const own = await newPhone({ as: worker });
        await own.tap('wallet.title');
        await own.tap('wallet.waiting', { count: 1 });
        await own.sees('attendance.standings.lapsed');
        await own.look('earned-lapsed');
    });

    const phone = await newPhone({ as: employer });
    await draftPayroll(phone);
    await phone.tap('payroll.flags.unreviewed.name');

    await test.step('an addition mends the paid day, and not that one', async () => {
        await phone.tap('payroll.line.additions.add');
        await phone.tap('payroll.kinds.mend');
        await phone.pick('payroll.line.mendDate', '2027-03-02');
        await phone.type('wallet.amount', '20');
        await phone.type('common.reason', '少算了');
        await phone.tap('common.save');
        await phone.sees('refusals.mend-unpaid', { date: '2027-03-02' });
        await phone.look('payroll-mend');
        await phone.pick('payroll.line.mendDate', '2027-03-01');
        await phone.tap('common.save');
        await phone.seesNo('payroll.line.mendDate');
    });

    await phone.tap('attendance.standings.lapsed');
    await phone.tap('attendance.actions.correct');
    await phone.pick('attendance.end', '17:00');
    await phone.tap('common.save');
    await phone.seesNo('common.save');
    await phone.tap('common.close');
    await phone.sees('payroll.flags.changed.amount', { fen: 2000 });
    await phone.look('payroll-line-changed');
    await phone.back();
    await phone.sees('¥320.00');
    await phone.look('payroll-draft-mended');
    await confirmDraft(phone, 32_000);
    await phone.sees('payroll.statuses.run.paid');
    await settled(world);
    expect(world.payouts.receivedBy(worker.uid)).toBe(62_000);
});
