// Two new phone numbers, from sign-in to a paid payslip, all on the screens and on the Functions emulator.
import { startEmulatedWorld } from '../../dev/world/world.js';
import { stopNotingIndexes } from '../support/indexes/usedIndexes.js';
import { storedDoc, storedRows } from '../support/stored.js';
import { openVerification, signUp, verify } from './steps/accounts.js';
import { checkIn, checkOut, makeSite } from './steps/checkIn.js';
import { issueContract, signWaitingContract } from './steps/contracts.js';
import { apply, chooseCity, postJob } from './steps/hiring.js';
import { openPayslip, runPayroll, topUp } from './steps/money.js';
import { expect, test as usualTest } from './support/fixtures.js';

const test = usualTest.extend({
    async world({ settings }, use) {
        const world = await startEmulatedWorld({ settings });
        world.clock.stopAt('2027-03-01T07:00');
        await use(world);
        await stopNotingIndexes(world);
    },
});

// 8 hours and 10 minutes at ¥25.50.
const WAGE_FEN = 20_825;

test('from hire to pay', async ({ world, newPhone, setTime }) => {
    test.slow();
    const [boss, worker] = [await newPhone(), await newPhone()];

    const { uid: employerId } = await signUp(boss, world, 'employer');
    await test.step('the employer is verified and posts a job', async () => {
        await boss.sees('home.steps.title', { doneCount: 0, all: 4 });
        await boss.look('dashboard-new');
        await openVerification(boss);
        await verify(boss, world, {
            uid: employerId,
            name: '陈志远',
            companyName: '深圳顺捷仓储物流有限公司',
        });
        await boss.back();
        await postJob(boss, { payType: 'hourly', yuan: '25.5' });
        await boss.sees('home.steps.title', { doneCount: 2, all: 4 });
    });

    const { uid: workerId } = await signUp(worker, world, 'seeker');
    await test.step('the seeker is verified and applies', async () => {
        await openVerification(worker);
        await verify(worker, world, { uid: workerId, name: '王建国' });
        await worker.tap('jobs.feed.title');
        await chooseCity(worker);
        await apply(worker);
        await worker.back();
    });

    await test.step('the employer hires, and the worker signs', async () => {
        await makeSite(boss);
        await boss.sees('home.waiting.applicants');
        await boss.look('dashboard-waiting');
        await boss.tap('home.waiting.applicants');
        await boss.tap('王建国');
        await boss.tap('jobs.applicants.hire');
        await issueContract(boss);
        await boss.back();

        await worker.tap('home.workTab');
        await worker.sees('home.toSign');
        await worker.look('work-contract-waiting');
        await signWaitingContract(worker);
        await worker.back();
        await worker.back();
        expect(await storedRows(world, 'employments')).toMatchObject([
            { employerId, workerId, wageFen: 2550, active: true },
        ]);
    });

    await test.step('the worker works a day', async () => {
        await setTime('2027-03-01T08:00');
        await checkIn(worker);
        await setTime('2027-03-01T16:10');
        await checkOut(worker);
        await expect(worker.control('home.earned')).toContainText('¥208.25');
        await worker.look('work-after-a-day');
    });

    await test.step('the employer tops up and pays', async () => {
        await topUp(boss, '1,000');
        await boss.seesNo('home.steps.topUp');
        await expect(boss.text('home.today.came').last().locator('..')).toHaveText(
            `1${boss.t('home.today.came')}`,
        );
        await boss.look('dashboard');
        await runPayroll(boss, WAGE_FEN);
    });

    await openPayslip(worker);
    await worker.sees('¥208.25');
    expect(world.payouts.transfers()).toMatchObject([{ workerId, amountFen: WAGE_FEN, status: 'paid' }]);
    expect(await storedDoc(world, `employers/${employerId}`)).toMatchObject({
        walletBalanceFen: 100_000 - WAGE_FEN,
        heldFen: 0,
    });
});
