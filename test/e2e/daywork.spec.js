import { decideWaiting, newEmployer, newSeeker, submitPerson } from '../../dev/actors/accounts.js';
import { work } from '../../dev/actors/attendance.js';
import { bookAndSign, postDayJob } from '../../dev/actors/dayWork.js';
import { apply, prefer } from '../../dev/actors/hiring.js';
import { topUp } from '../../dev/actors/money.js';
import { addSite } from '../../dev/actors/sites.js';
import { readPdf } from '../support/paper.js';
import { storedRows } from '../support/stored.js';
import { openCheckIn, punchOn } from './steps/checkIn.js';
import { signOpenContract } from './steps/contracts.js';
import { fillInJob } from './steps/hiring.js';
import { savePaper } from './steps/paper.js';
import { expect, test } from './support/fixtures.js';

const [TODAY, TOMORROW] = ['2027-03-01', '2027-03-02'];

// Counts what reaches the page, apart from strokes on the signature pad.
const tapsDuring = async ({ page }, steps) => {
    await page.evaluate(() => {
        window.taps = 0;
        addEventListener(
            'pointerdown',
            ({ target }) => (window.taps += Number(target.tagName !== 'CANVAS')),
            true,
        );
    });
    await steps();
    return page.evaluate(() => window.taps);
};

const earlyMorning = async (world) => {
    world.clock.stopAt(`${TODAY}T07:00`);
    const [employer, seeker] = await Promise.all([newEmployer(world), newSeeker(world)]);
    await prefer(seeker, { findable: false, jobAlerts: false });
    return { employer, seeker, site: await addSite(employer) };
};

test('a seeker books, signs, works and is paid, with nothing more from the employer', async ({
    world,
    newPhone,
    setTime,
}) => {
    const { employer, seeker, site } = await earlyMorning(world);
    await topUp(world, employer, 100_000);
    // One night, so that the money arrives when the contract's last date has passed.
    const job = await postDayJob(employer, site, {
        dates: [TODAY],
        shiftStart: '22:00',
        shiftEnd: '06:00',
        payAtCheckOut: true,
    });
    await postDayJob(employer, site, { dates: [TOMORROW], title: '临时装卸工', payFen: 26_000 });
    const phone = await newPhone({ as: seeker });
    await phone.sees(job.title);
    await phone.look('day-feed');

    const taps = await tapsDuring(phone, async () => {
        await phone.tap('dayWork.days.title');
        await phone.sees('dayWork.days.tomorrow', { date: TOMORROW });
        await phone.look('day-jobs');
        await phone.tap(job.title);
        await phone.sees('dayWork.book.days.button');
        await phone.look('day-job');
        await phone.tap('dayWork.book.days.button');
        await phone.sees('contracts.waiting.seeker');
        await phone.look('day-contract');
        await signOpenContract(phone);
    });
    expect(taps).toBe(5);

    for (let screens = 3; screens > 0; screens -= 1) {
        await phone.back();
    }
    await setTime(`${TODAY}T22:00`);
    await openCheckIn(phone);
    await punchOn(phone, 'in');
    await setTime(`${TOMORROW}T06:00`);
    await phone.tap('checkIn.punch.out');
    await phone.sees('wages.checkOut.arrived');
    await phone.look('day-paid');
    expect(await world.payouts.receivedBy(seeker.uid)).toBe(job.payFen);
});

test('a worker is warned of a clash, cancels one booking, shows a record and saves a proof', async ({
    world,
    newPhone,
}) => {
    const { employer, seeker, site } = await earlyMorning(world);
    await bookAndSign(world, seeker, await postDayJob(employer, site, { dates: [TODAY] }));
    await bookAndSign(
        world,
        seeker,
        await postDayJob(employer, site, { dates: [TOMORROW], title: '临时装卸工' }),
    );
    await work(world, seeker, site, { dates: [TODAY] });
    const rival = await newEmployer(world, { companyName: '深圳顺捷仓储物流有限公司' });
    await postDayJob(rival, await addSite(rival), {
        dates: [TOMORROW],
        title: '夜班打包',
        shiftStart: '16:00',
        shiftEnd: '01:00',
    });
    const phone = await newPhone({ as: seeker });

    await phone.tap('夜班打包');
    await phone.sees('dayWork.clash.title');
    await phone.look('day-clash');
    await phone.back();
    await phone.tap('home.workTab');
    await phone.sees('dayWork.bookings');
    await phone.look('day-bookings');
    await phone.tap('临时装卸工');
    await phone.control('dayWork.cancel.open').scrollIntoViewIfNeeded();
    await phone.look('day-booking');
    await phone.tap('dayWork.cancel.open');
    await phone.look('day-cancel');
    await phone.tap('dayWork.cancel.confirm');
    await phone.sees('contracts.ended.beforeStart');
    await phone.back();
    await phone.sees('dayWork.bookings');
    await phone.seesNo('临时装卸工');

    await phone.tap('dayWork.record.title');
    await phone.tap('dayWork.record.show');
    await expect(phone.control('dayWork.record.show')).toBeChecked();
    await phone.look('work-record');
    const { text } = await readPdf(await savePaper(phone, 'proof'));
    expect(
        (await storedRows(world, 'contracts')).filter(({ docHash }) => text.includes(docHash)),
    ).toHaveLength(1);
});

test('an employer shares an unlisted job’s code, and invites a past worker back', async ({
    world,
    newPhone,
}) => {
    const { employer, seeker, site } = await earlyMorning(world);
    await bookAndSign(world, seeker, await postDayJob(employer, site, { dates: [TODAY] }));
    await work(world, seeker, site, { dates: [TODAY] });
    await seeker.call('dayWork.showRecord', { shown: true });
    const boss = await newPhone({ as: employer, permissions: ['clipboard-read', 'clipboard-write'] });

    await boss.tap('home.menu.jobs');
    await boss.tap('jobs.posted.post');
    await fillInJob(boss, { title: '工地小工' });
    await boss.tap('jobs.flexible');
    await boss.pick('jobs.fields.firstDate', TOMORROW);
    await boss.pick('jobs.fields.lastDate', '2027-03-05');
    for (const option of ['instantBooking', 'payAtCheckOut', 'unlisted']) {
        await boss.tap(`dayWork.options.${option}.title`);
    }
    await boss.tap('jobs.editor.publish');
    await boss.sees('refusals.booking-needs-site');
    await boss.choose('dayWork.options.site', site.name);
    await boss.look('job-options');
    await boss.tap('jobs.editor.publish');
    await boss.tap('dayWork.crew.title');
    await boss.tap('dayWork.crew.make');
    await boss.tap('dayWork.crew.share');
    await boss.look('crew-code');
    await boss.tap('dayWork.crew.invite.open');
    await boss.look('crew-invite');
    await boss.tap('dayWork.crew.invite.confirm');
    await boss.sees('dayWork.crew.invite.done', { count: 1 });
    const message = await boss.page.evaluate(() => navigator.clipboard.readText());

    const [{ jobId }] = await storedRows(world, 'jobPasses');
    await apply(seeker, { id: jobId });
    await boss.back();
    await boss.tap('jobs.posted.review');
    await boss.tap(seeker.name);
    await boss.sees('dayWork.record.onCard');
    await boss.sees('dayWork.record.days', { count: 1 });
    await boss.look('applicant-record');

    const newcomer = await newSeeker(world, { name: '李大勇', verified: false });
    const phone = await newPhone({ as: newcomer });
    await phone.tap('dayWork.join.title');
    await phone.type('dayWork.join.code', '000 000 000');
    await phone.tap('dayWork.join.find');
    await phone.sees('refusals.crew-code-unknown');
    await phone.type('dayWork.join.code', message);
    await phone.tap('dayWork.join.find');
    await phone.sees('dayWork.book.days.button');
    await submitPerson(newcomer);
    await decideWaiting(world, 'person', { uid: newcomer.uid, idNumber: newcomer.idNumber });
    await phone.hasStored(String.raw`legalName\":\"${newcomer.name}`);
    await phone.restart();
    await phone.tap('dayWork.join.title');
    await phone.sees('dayWork.join.yours');
    await phone.look('crew-join');
    await phone.tap('工地小工');
    await phone.tap('dayWork.book.days.button');
    await signOpenContract(phone);
});
