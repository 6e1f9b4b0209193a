import { writeAll } from '../../bench/support/bulk.js';
import { newEmployer, newSeeker } from '../../dev/actors/accounts.js';
import * as actors from '../../dev/actors/hiring.js';
import { cityName } from '../../functions/domain/jobs/cities.js';
import { alertKindsOf, storedDoc, storedRows } from '../support/stored.js';
import { issueContract } from './steps/contracts.js';
import { apply, chooseCity, fillInJob, pickCity, postJob, startHiring } from './steps/hiring.js';
import { expect, test } from './support/fixtures.js';

const { CITY } = actors;

const rowsOn = (phone) => phone.page.locator('[data-testid="list-row"]:not([aria-hidden="true"] *):visible');

test('a seeker finds a job, applies, withdraws, and still has the feed offline', async ({
    world,
    newPhone,
}) => {
    const [employer, seeker] = await Promise.all([newEmployer(world), newSeeker(world)]);
    const dates = { flexible: true, firstDate: '2027-03-02', lastDate: '2027-03-08' };
    await actors.postJob(employer, {
        title: '夜班装卸工',
        payType: 'hourly',
        payFen: 2850,
        shiftStart: '20:00',
        shiftEnd: '06:00',
        ...dates,
    });
    await actors.postJob(employer, {
        title: '钢结构电焊工（包吃住，有证优先）',
        trade: 'welder',
        payType: 'monthly',
        payFen: 1_200_000,
        address: '深圳市龙岗区坪地街道高桥工业园',
    });
    const model = (await world.db.doc(`jobs/${(await actors.postJob(employer)).id}`).get()).data();
    await writeAll(
        world.db,
        Array.from({ length: 25 }, (_, index) => [
            `jobs/away${index}`,
            { ...model, title: `普工 ${index + 10}`, city: CITY.dongguan, createdAt: new Date(index) },
        ]),
    );

    const phone = await newPhone({ as: seeker });
    await phone.sees('jobs.feed.noCity.title');
    await phone.look('feed-no-city');
    await chooseCity(phone);
    await expect(rowsOn(phone)).toContainText(['仓库分拣员', '电焊工', '夜班装卸工']);
    await phone.look('feed-first');
    await phone.tap('jobs.findMe.no');
    await phone.seesNo('jobs.findMe.question');

    await phone.type('jobs.feed.search', '电焊');
    await expect(rowsOn(phone)).toHaveText([/电焊工/]);
    await phone.choose('jobs.fields.payType', 'common.payTypes.hourly');
    await phone.sees('common.read.filtered.title');
    await phone.look('feed-filtered');
    await phone.tap('common.clear');
    await expect(rowsOn(phone)).toHaveText([/夜班装卸工/]);
    await phone.choose('jobs.fields.payType', 'jobs.feed.any.payType');

    await phone.tap('夜班装卸工');
    await phone.sees('jobs.detail.placesLeft', { left: 10, headcount: 10 });
    await phone.sees(employer.address);
    await phone.look('job-detail');
    await phone.back();
    await apply(phone, '夜班装卸工');
    await phone.sees('jobs.mine.next.applied');
    await phone.look('my-applications');
    await phone.tap('夜班装卸工');
    await phone.tap('jobs.withdraw.button');
    await phone.look('application-withdraw');
    await phone.tap('jobs.withdraw.confirm');
    await phone.sees('jobs.mine.empty.going');
    await phone.look('my-applications-empty');
    await phone.tap('jobs.mine.segments.ended');
    await phone.tap('夜班装卸工');
    await phone.tap('jobs.mine.renew');
    await phone.tap('jobs.mine.findJobs');
    await expect(rowsOn(phone).first()).toContainText(phone.t('jobs.applicationStatus.seeker.applied'));

    await phone.tap('jobs.feed.toPreferences');
    await phone.tap('jobs.trades.welder');
    await phone.tap('jobs.preferences.flexible');
    await phone.look('job-preferences');
    await phone.tap('common.save');
    await phone.sees('jobs.reasons.trade');
    await phone.look('feed');
    expect(await storedDoc(world, `profiles/${seeker.uid}`)).toMatchObject({
        trades: ['welder'],
        prefersFlexible: true,
        findable: false,
    });

    await phone.tap(cityName(CITY.shenzhen, phone.language));
    await phone.choose('jobs.city.all', cityName(CITY.guangzhou, phone.language));
    await phone.tap('jobs.city.confirm', { city: cityName(CITY.guangzhou, phone.language) });
    await phone.sees('jobs.feed.empty.message');
    await phone.look('feed-empty');
    await phone.tap('jobs.feed.otherCity');
    await pickCity(phone, CITY.dongguan);
    await expect(async () => {
        await rowsOn(phone).last().scrollIntoViewIfNeeded();
        expect(await phone.text('普工 10').count()).toBe(1);
    }).toPass();

    await phone.hasStored('普工 10');
    await phone.goOffline();
    await phone.restart();
    await phone.sees('common.offlineBanner');
    await expect(rowsOn(phone)).toContainText(['夜班装卸工', '仓库分拣员', '电焊工']);

    // This job has never been opened.
    await phone.tap('钢结构电焊工（包吃住，有证优先）');
    await phone.sees('深圳市龙岗区坪地街道高桥工业园');
    await phone.sees('jobs.detail.aboutOffline');
    await phone.look('job-detail-offline');
});

test('an employer drafts, publishes, edits, closes, reopens and copies a job', async ({
    world,
    newPhone,
}) => {
    const phone = await newPhone({ as: await newEmployer(world) });
    await phone.tap('home.menu.jobs');
    await phone.sees('jobs.posted.first');
    await phone.look('posted-jobs-empty');
    await phone.tap('jobs.posted.post');
    await phone.type('jobs.fields.title', '工');
    await phone.tap('jobs.editor.publish');
    await phone.sees('refusals.too-short', { min: 2 });
    await phone.look('job-editor-faults');
    await fillInJob(phone, { yuan: '２２０.5元' });
    await phone.look('job-editor-place');
    await phone.tap('jobs.flexible');
    await phone.pick('jobs.fields.firstDate', '2027-03-02');
    await phone.pick('jobs.fields.lastDate', '2027-03-05');
    await phone.look('job-editor-dates');
    await phone.tap('jobs.editor.saveDraft');
    await phone.sees('jobs.posted.why.draft');
    await phone.look('posted-job-draft');
    await phone.tap('jobs.editor.publish');
    await phone.sees('jobs.posted.review');
    await phone.look('posted-job');

    const [{ id }] = await storedRows(world, 'jobs');
    await phone.tap('jobs.editor.edit');
    await phone.type('jobs.fields.title', '快递分拣员');
    await phone.type('jobs.fields.headcount', '1');
    await world.db.doc(`jobs/${id}`).update({ offeredCount: 2 });
    await phone.tap('common.save');
    await phone.sees('refusals.headcount-taken', { min: 2 });
    await phone.type('jobs.fields.headcount', '2');
    await phone.tap('common.save');

    await phone.tap('jobs.posted.end.open.item');
    await phone.look('job-close');
    await phone.tap('jobs.posted.end.open.confirm');
    await phone.tap('jobs.posted.reopen');
    await phone.sees('jobs.posted.review');
    await phone.tap('jobs.posted.copy');
    await phone.tap('jobs.editor.saveDraft');
    await phone.sees('jobs.posted.why.draft');
    expect((await storedRows(world, 'jobs')).find((job) => job.id !== id)).toMatchObject({
        title: '快递分拣员',
        offeredCount: 0,
    });
    await phone.tap('jobs.posted.end.draft.item');
    await phone.tap('jobs.posted.end.draft.confirm');
    await phone.sees('jobs.posted.review');
    await phone.back();
    await phone.sees('jobs.posted.hiredOf', { hired: 0, headcount: 2 });
    await phone.look('posted-jobs');
    expect(await storedRows(world, 'jobs')).toMatchObject([
        { id, title: '快递分拣员', status: 'open', payFen: 22_050, lastDate: '2027-03-05' },
    ]);

    await phone.tap('快递分拣员');
    await phone.sees('jobs.posted.copy');
    await phone.goOffline();
    await expect(phone.control('jobs.editor.edit')).toBeDisabled();
    await expect(phone.control('jobs.posted.copy')).toBeDisabled();
    await phone.look('posted-job-offline');
});

test('an employer invites a suggested person, hires them, and rejects the rest at once', async ({
    world,
    newPhone,
}) => {
    const [employer, chosen, ...others] = await Promise.all([
        newEmployer(world),
        ...['王建国', '李秀英', '阿依努尔·买买提'].map((name) => newSeeker(world, { name })),
    ]);
    await actors.prefer(others[0], { trades: ['cleaning'], findable: true });
    await actors.prefer(chosen, { trades: ['warehouse', 'driver'], findable: true });
    const phone = await newPhone({ as: employer });
    await postJob(phone);
    const [job] = await storedRows(world, 'jobs');

    await phone.tap('home.menu.jobs');
    await phone.tap(job.title);
    await phone.tap('jobs.posted.review');
    await phone.sees('jobs.applicants.empty.fresh.title');
    await phone.look('applicants-empty');
    await phone.tap('jobs.suggested.see');
    await rowsOn(phone).first().getByRole('button').click();
    await phone.sees('jobs.suggested.invited');
    await phone.look('suggested-people');
    expect(await alertKindsOf(world, chosen)).toContain('job-invitation');

    await Promise.all([chosen, ...others].map((seeker) => actors.apply(seeker, job)));
    await phone.restart();
    await startHiring(phone, chosen.name);
    await issueContract(phone);
    await expect(rowsOn(phone)).toHaveCount(2);
    await phone.look('applicants');
    const { id, ...waiting } = await storedDoc(world, `applications/${job.id}_${others[1].uid}`);
    await writeAll(
        world.db,
        Array.from({ length: 25 }, (_, index) => [`applications/${id}${index}`, waiting]),
    );
    await rowsOn(phone).nth(2).waitFor();
    await phone.tap('jobs.applicants.select');
    await phone.tap('jobs.applicants.selectAll');
    await phone.sees('jobs.applicants.selected', { people: 27 });
    await phone.look('applicants-selected');
    await phone.tap('jobs.reject.button');
    await expect(phone.page.getByRole('dialog')).toContainText(others[0].name);
    await phone.type('common.reason', '需要会开叉车');
    await phone.look('applicants-reject');
    await phone.tap('jobs.reject.confirm');
    await phone.sees('jobs.applicants.empty.fresh.title');

    await phone.signIn(others[0]);
    await phone.sees('jobs.feed.empty.message');
    await phone.type('jobs.feed.search', '分拣');
    await phone.tap(job.title);
    await phone.sees('jobs.mine.theirReason', { reason: '需要会开叉车' });
    await phone.look('job-detail-rejected');

    const worker = await newPhone({ as: chosen });
    await worker.tap('home.workTab');
    await worker.tap('home.menu.applications');
    await worker.tap('jobs.mine.next.offered');
    await worker.look('application-offered');
    await worker.tap('jobs.mine.sign');
    await worker.sees('contracts.sign.open');
});
