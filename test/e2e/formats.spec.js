// This release opens what each data format stored (test/formats), and carries the story on to pay.
import { signIn } from '../../dev/actors/accounts.js';
import { review } from '../../dev/actors/attendance.js';
import { decideAdvance, retry, runPayroll } from '../../dev/actors/money.js';
import { sha256Of } from '../../dev/actors/training.js';
import { hostTriggers } from '../../dev/world/hostTriggers.js';
import { startWorld } from '../../dev/world/world.js';
import { DATA_FORMAT } from '../../functions/domain/dataFormat.js';
import { factsOf, restorePhone, restoreWorld } from '../formats/sample.js';
import { readPdf } from '../support/paper.js';
import { storedDoc } from '../support/stored.js';
import { punchRecords } from './support/atWork.js';
import { expect, test as usualTest } from './support/fixtures.js';

for (let format = 1; format <= DATA_FORMAT; format += 1) {
    const test = usualTest.extend({
        // The triggers start afterwards, so that the restored documents are not news to them.
        async world({ settings }, use) {
            const world = await startWorld({ settings, triggers: false });
            world.clock.stopAt('2027-03-03T17:05');
            await restoreWorld(format, world);
            const triggers = await hostTriggers(world.server);
            await use(world);
            await triggers.stop().finally(world.stop);
        },
    });

    test(`what format ${format} stored opens, and its three days are paid once each`, async ({
        world,
        newPhone,
    }) => {
        const { employerPhone, workerPhone, contractId, advanceId, lessonId } = factsOf(format);
        const employer = await signIn(world, employerPhone);
        const worker = await signIn(world, workerPhone);

        const phone = await newPhone({ as: worker, handset: { closed: true } });
        await restorePhone(format, phone);
        await phone.goOffline();
        await phone.set({ closed: false });
        await phone.restart();
        await phone.tap('home.workTab');
        await phone.sees('深圳宏达建筑劳务有限公司');
        await phone.sees('checkIn.waitingCount', { count: 2 });
        await phone.goOnline();
        await expect.poll(() => punchRecords(world)).toHaveLength(6);

        // This logs that the wallet does not reconcile, since the new stand-in never saw its top-up.
        await world.upkeep();
        await review(employer, worker, { date: '2027-03-03', verdict: 'approve' });
        await decideAdvance(employer, { id: advanceId }, 'approve');
        await retry(world, employer);
        const run = await runPayroll(world, employer, { period: ['2027-03-01', '2027-03-03'] });
        expect(run).toMatchObject({ status: 'paid', totalFen: 50_000 });
        expect(await storedDoc(world, `employers/${employer.uid}`)).toMatchObject({
            paidOutFen: 90_000,
            heldFen: 0,
            walletBalanceFen: 10_000,
        });

        const pdf = await readPdf(await worker.download('contractPdf', { contractId }));
        expect(pdf.lastImages).toHaveLength(1);
        expect(await storedDoc(world, `contracts/${contractId}`)).toMatchObject({
            docHash: sha256Of(pdf.attached),
        });
        const video = await worker.download('lessonPart', { lessonId, offset: 0 });
        expect(await storedDoc(world, `lessons/${lessonId}`)).toMatchObject({ sha256: sha256Of(video) });
    });
}
