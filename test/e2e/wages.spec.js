import { newEmployer, newSeeker } from '../../dev/actors/accounts.js';
import { work } from '../../dev/actors/attendance.js';
import { hire } from '../../dev/actors/contracts.js';
import { postJob, prefer } from '../../dev/actors/hiring.js';
import { topUp } from '../../dev/actors/money.js';
import { addSite } from '../../dev/actors/sites.js';
import { paidAtCheckOut } from '../../dev/actors/wages.js';
import { storedRows } from '../support/stored.js';
import { openCheckIn, punchOn } from './steps/checkIn.js';
import { confirmDraft } from './steps/money.js';
import { standing } from './support/atWork.js';
import { expect, test } from './support/fixtures.js';

const DATE = '2027-03-01';
const JOB = {
    title: '临时装卸工',
    flexible: true,
    firstDate: DATE,
    lastDate: DATE,
    headcount: 4,
    payAtCheckOut: true,
};

test('wages are held, paid at check-out or on a payday, put on record, and the rest returned', async ({
    world,
    newPhone,
    setTime,
}) => {
    test.slow();
    const employer = await newEmployer(world);
    const crew = await Promise.all(
        ['王建国', '李大勇', '刘桂芳', '赵铁柱', '黄秀英'].map((name) => newSeeker(world, { name })),
    );
    const [site, job] = await Promise.all([
        addSite(employer),
        postJob(employer, JOB),
        postJob(employer),
        prefer(crew[0]),
        topUp(world, employer, 120000),
    ]);
    const boss = await newPhone({ as: employer });
    const worker = await newPhone({ as: crew[0], handset: standing(10) });

    await test.step('the employer holds the wages, and more for an edit', async () => {
        await boss.tap('home.menu.jobs');
        await boss.tap(JOB.title);
        await boss.sees('wages.held.offerWhy');
        await boss.look('hold-offer');
        await boss.tap('wages.held.offer');
        await boss.look('hold-dialog');
        await boss.tap('wages.held.confirm', { fen: 80000 });
        await boss.sees('wages.held.left');
        await boss.tap('jobs.editor.edit');
        await boss.type('jobs.fields.headcount', '6');
        await boss.tap('common.save');
        await boss.sees('refusals.beyond-held', { moreFen: 40000 });
        await boss.look('hold-more');
        await boss.tap('wages.held.holdAndSave', { fen: 40000 });
        await boss.sees('¥1,200.00');
        await boss.look('hold-held');
        await boss.back();
        await boss.back();
    });

    await test.step('the feed filters by the badge', async () => {
        await worker.sees('仓库分拣员');
        await worker.text('wages.held.badge').first().click();
        await worker.seesNo('仓库分拣员');
        await worker.sees(JOB.title);
        await worker.look('feed-wages-held');
        await worker.tap(JOB.title);
        await worker.sees('wages.held.promise');
        await worker.sees('wages.record.new');
        await worker.look('job-wages-held');
        await worker.back();
    });

    await test.step('a short day waits, and a whole one is paid on the screen', async () => {
        await Promise.all(crew.map((person) => hire(world, employer, person, { job })));
        await work(world, crew, site, { dates: [DATE], to: '12:00' });
        await setTime(`${DATE}T12:30`);
        await openCheckIn(worker);
        await worker.sees('wages.checkOut.waits');
        await worker.look('check-out-pay-waits');
        await punchOn(worker, 'in');
        await setTime(`${DATE}T17:00`);
        await punchOn(worker, 'out');
        await worker.sees('wages.checkOut.arrived');
        await worker.look('check-out-pay-arrived');
        await expect
            .poll(() => storedRows(world, `profiles/${crew[0].uid}/alerts`))
            .toContainEqual(expect.objectContaining({ kind: 'wages-paid', read: true }));
        await worker.back();
        await paidAtCheckOut(world);
    });

    await test.step('the employer pays a waiting day from the hold, with no balance', async () => {
        await boss.restart();
        await boss.tap('home.waiting.waitingPay');
        await boss.sees('李大勇');
        await boss.seesNo('王建国');
        await boss.look('waiting-pay');
        await boss.tap('李大勇');
        await boss.look('waiting-day');
        await boss.tap('wages.waiting.pay');
        await boss.tap('payroll.draft.pay');
        await boss.sees('wages.held.drawn');
        await boss.look('confirm-from-hold');
        await boss.tap('payroll.confirm.pay', { fen: 20000 });
        await boss.sees('payroll.statuses.run.paid');
        await boss.back();
        await boss.back();
    });

    await test.step('wages left past their payday show as overdue until they are paid', async () => {
        await worker.tap('jobs.feed.title');
        await worker.type('jobs.feed.search', JOB.title);
        await worker.tap(JOB.title);
        await setTime('2027-03-03T08:00');
        await world.upkeep();
        await worker.sees('40%');
        await worker.text('wages.record.overdue').scrollIntoViewIfNeeded();
        await worker.look('pay-record');
        await boss.sees('wages.due.seen');
        await boss.look('dashboard-wages-due');
        await boss.tap('wages.due.overdue');
        await boss.sees('40%');
        await boss.look('wages-due');
        await boss.tap('wages.due.by', { payday: '2027-03-02' });
        await confirmDraft(boss, 60000);
        await boss.sees('payroll.statuses.run.paid');
        await world.upkeep();
        await worker.sees('wages.record.clear');
        await boss.back();
        await boss.look('wages-due-none');
        await boss.back();
    });

    await test.step('the rest goes back to the balance', async () => {
        await boss.tap('home.menu.wallet');
        await boss.sees('wallet.entries.job-draw');
        await boss.look('wallet-wages-held');
        await boss.text(JOB.title).first().click();
        await boss.tap('wages.held.giveBack');
        await boss.look('hold-return');
        await boss.tap('wages.held.giveBackNow');
        await boss.sees('wages.held.givenBack');
        await boss.seesNo('wages.held.left');
        expect(crew.map(({ uid }) => world.payouts.receivedBy(uid))).toEqual(crew.map(() => 20000));
    });
});
