import fs from 'node:fs';
import { readSheet } from 'read-excel-file/node';
import { newEmployer, newSeeker } from '../../dev/actors/accounts.js';
import { hire } from '../../dev/actors/contracts.js';
import { addSite } from '../../dev/actors/sites.js';
import {
    addCourse,
    addLesson,
    assignCourse,
    sha256Of,
    videoOfSize,
    watchLesson,
} from '../../dev/actors/training.js';
import { LIMITS } from '../../functions/domain/limits.js';
import { PART_BYTES } from '../../functions/domain/training/parts.js';
import { alertKindsOf, storedRows } from '../support/stored.js';
import { expect, test } from './support/fixtures.js';

const VIDEO = videoOfSize(2.5 * PART_BYTES);

const crewOfTwo = async (world) => {
    const boss = await newEmployer(world);
    const workers = [await newSeeker(world, { name: '王建国' }), await newSeeker(world, { name: '李秀英' })];
    for (const worker of workers) {
        await hire(world, boss, worker);
    }
    return [boss, ...workers];
};

// Notes which parts a phone asks to move. `stall` holds the middle one back, and resolves to its request.
const watchParts = async ({ page }) => {
    const asked = [];
    let onMiddle = null;
    await page.route(/lessonPart/, (route) => {
        const part = JSON.parse(new URL(route.request().url()).searchParams.get('input')).offset / PART_BYTES;
        asked.push(part);
        return part === 1 && onMiddle ? onMiddle(route) : route.continue();
    });
    const stall = () => new Promise((resolve) => (onMiddle = resolve)).finally(() => (onMiddle = null));
    return { asked, stall };
};

const chooseVideo = async (phone, file) => {
    const chooser = phone.page.waitForEvent('filechooser');
    await phone.tap('training.upload.add');
    await (await chooser).setFiles(file);
};

const upload = async (phone, title, buffer) => {
    await chooseVideo(phone, { name: 'lesson.mp4', mimeType: 'video/mp4', buffer });
    await phone.type('training.admin.lessonTitle', title);
    await phone.look('training-upload-dialog');
    await phone.tap('training.upload.start');
};

const openTraining = async (phone) => {
    await phone.tap('home.workTab');
    await phone.tap('training.title');
};

const pauseAfter = (video, seconds) =>
    new Promise((resolve) => {
        video.ontimeupdate = () => {
            if (video.currentTime >= seconds) {
                video.pause();
                resolve(video.currentTime);
            }
        };
    });

// The sample's captions are white on a dark ground.
const whitePixelsOf = (video) => {
    const canvas = new OffscreenCanvas(160, 90).getContext('2d');
    canvas.drawImage(video, 0, 0, 160, 90);
    return canvas.getImageData(0, 0, 160, 90).data.filter((level, index) => index % 4 === 2 && level > 200)
        .length;
};

const digestOf = async ({ src }) => [
    ...new Uint8Array(await crypto.subtle.digest('SHA-256', await (await fetch(src)).arrayBuffer())),
];

test('a lesson goes up across a lost signal, is watched offline, and shows as finished', async ({
    world,
    newPhone,
}) => {
    const [boss, worker, other] = await crewOfTwo(world);
    await addSite(boss);
    const office = await newPhone({ as: boss });
    const phone = await newPhone({ as: worker });
    const video = phone.page.locator('video');
    await openTraining(phone);
    await phone.sees('training.mine.due.title');
    await phone.look('training-empty');

    await test.step('the employer uploads, and only the interrupted part is sent again', async () => {
        await office.tap('training.title');
        await office.sees('training.admin.current.title');
        await office.look('training-admin-empty');
        await office.tap('training.admin.newCourse');
        await office.type('training.admin.courseTitle', '入场安全教育');
        await office.type('training.admin.description', '进场前必须学完，有不懂的问班组长。');
        await office.look('training-course-dialog');
        await office.tap('common.save');
        await office.sees('training.upload.emptyTitle');
        await office.look('training-course-admin-empty');

        const { asked, stall } = await watchParts(office);
        const [middle] = await Promise.all([stall(), upload(office, '上岗前三件事', VIDEO)]);
        await office.goOffline();
        await middle.abort();
        await office.sees('training.upload.waiting');
        await office.sees('60%');
        await office.look('training-upload-waiting');
        await office.goOnline();
        await office.sees('0:10 · 5 MB');
        expect(asked).toEqual([0, 2, 1, 1]);
    });

    await test.step('assigns it to one worker', async () => {
        await office.tap('training.assign.label');
        await office.tap('training.assign.to.site');
        await office.look('training-assign-site');
        await office.tap('training.assign.to.workers');
        await office.tap('training.assign.confirm');
        await office.sees('refusals.no-trainees-chosen');
        await office.pick('training.assign.dueDate', '2027-03-05');
        await office.sees('李秀英');
        await office.type('common.crewPicker.search', '建国');
        await office.seesNo('李秀英');
        await office.tap('王建国');
        await office.look('training-assign-workers');
        await office.tap('training.assign.toCount', { count: 1 });
        await office.sees('training.table.summary', { completed: 0, total: 1 });
        await phone.sees('training.standings.due', { date: '2027-03-05' });
    });

    await test.step('the worker downloads it, across a full disk and a restart', async () => {
        await phone.tap('入场安全教育');
        await phone.sees('0:10 · 5 MB');
        await phone.look('training-course');
        await phone.tap('training.start');
        await phone.set({ storageFull: true });
        await phone.tap('training.download.start', { sizeBytes: VIDEO.length });
        await phone.sees('refusals.no-room-for-lesson');
        await phone.set({ storageFull: false });

        const { asked, stall } = await watchParts(phone);
        await Promise.all([stall(), phone.tap('training.download.start', { sizeBytes: VIDEO.length })]);
        await phone.sees('40%');
        await phone.look('training-downloading');
        await phone.restart();
        await openTraining(phone);
        await phone.tap('入场安全教育');
        await phone.tap('training.start');
        await phone.tap('training.download.resume', { sizeBytes: VIDEO.length - PART_BYTES });
        await expect(video).toBeVisible();
        expect(asked).toEqual([0, 1, 1, 2]);
    });

    await test.step('plays it with a picture, and resumes it after a restart with no signal', async () => {
        const stoppedAt = Math.floor(await video.evaluate(pauseAfter, 4.2));
        expect(await video.evaluate(whitePixelsOf)).toBeGreaterThan(100);
        expect(Buffer.from(await video.evaluate(digestOf)).toString('hex')).toBe(sha256Of(VIDEO));
        await phone.look('training-player');
        await phone.goOffline();
        await phone.hasStored(`positionS\\":${stoppedAt}`);
        await phone.restart();
        await openTraining(phone);
        await phone.look('training-list');
        await phone.tap('入场安全教育');
        await phone.tap('training.goOn');
        await phone.sees('training.lessonCompleted');
        expect(await video.evaluate(({ played }) => played.start(0))).toBeCloseTo(stoppedAt, 0);
        await phone.sees('training.sentLater');
        await phone.look('training-player-completed');
        await phone.tap('common.done');
        await phone.sees('training.standings.unsent');
        await phone.look('training-course-unsent');
    });

    await test.step('the employer sees it once the signal returns', async () => {
        expect(await storedRows(world, 'courseAssignments')).toMatchObject([{ status: 'due' }]);
        await phone.restart();
        await phone.goOnline();
        await office.sees('training.table.summary', { completed: 1, total: 1 });
        await office.tap('training.table.title');
        await office.tap(`${office.t('training.views.completed')} 1`);
        await office.sees('training.standings.completed', { date: '2027-03-01' });
        const [sheet] = await Promise.all([
            office.page.waitForEvent('download'),
            office.tap('training.table.export'),
        ]);
        expect((await readSheet(await sheet.path()))[1].slice(0, 3)).toEqual([
            '王建国',
            '入场安全教育',
            office.t('training.views.completed'),
        ]);
    });

    await test.step('the download is that worker’s alone, and can be removed', async () => {
        await phone.signIn(other);
        await phone.hasStored(other.phone);
        await openTraining(phone);
        await phone.sees('training.mine.due.title');
        await phone.seesNo('training.downloads.title');
        await phone.signIn(worker);
        await openTraining(phone);
        await phone.tap('training.downloads.title');
        await phone.look('training-downloads');
        await phone.tap('training.downloads.remove');
        await phone.tap('training.remove');
        await phone.sees('training.downloads.empty');
        expect(
            await phone.page.evaluate(async () =>
                Array.fromAsync((await navigator.storage.getDirectory()).keys()),
            ),
        ).toEqual([]);
    });
});

test('an employer keeps a course in order', async ({ world, newPhone }, { outputDir }) => {
    const [boss, keen, slow] = await crewOfTwo(world);
    const course = await addCourse(boss);
    const first = await addLesson(boss, course, { title: '安全帽' });
    const second = await addLesson(boss, course, { title: '高处作业' });
    await assignCourse(world, boss, course);
    await watchLesson(world, keen, first);
    await watchLesson(world, keen, second, { toS: 4 });
    const office = await newPhone({ as: boss });
    const lessonIds = async () => (await storedRows(world, 'courses'))[0].lessonIds;
    await office.tap('training.title');
    await office.sees('training.lessonCount', { count: 2 });
    await office.look('training-admin');
    await office.tap(course.title);

    await test.step('what is too large or no video is refused, and an upload can be cancelled', async () => {
        const [huge, maxBytes] = [`${outputDir}/huge.mp4`, LIMITS.lessonBytes];
        fs.mkdirSync(outputDir, { recursive: true });
        fs.writeFileSync(huge, '');
        fs.truncateSync(huge, maxBytes + 1);
        await upload(office, '临时用电', Buffer.from('这不是视频'));
        await office.sees('refusals.not-a-video');
        await office.look('training-course-admin');
        await office.tap('training.upload.cancel');
        await office.seesNo('临时用电');

        await Promise.all([(await watchParts(office)).stall(), upload(office, '消防', VIDEO)]);
        await office.tap('training.upload.cancel');
        await expect.poll(() => world.server.files.list(`lessons/${boss.uid}`)).toHaveLength(2);
        await chooseVideo(office, huge);
        await office.sees('refusals.video-too-large', { sizeBytes: maxBytes + 1, maxBytes });
    });

    await test.step('those who have not finished are reminded, or taken off', async () => {
        await office.tap('training.table.title');
        await office.sees('1/2');
        await office.look('training-completion');
        await office.tap('training.remind.all');
        await office.tap('training.remind.label');
        await office.sees('training.remind.done', { count: 2 });
        expect(await alertKindsOf(world, slow)).toContain('course-reminder');
        await office.tap(keen.name);
        await office.sees('training.watchedShare', { percent: 40 });
        await office.look('training-trainee');
        await office.tap('training.table.withdraw');
        await office.seesNo(keen.name);
        await office.back();
    });

    await test.step('lessons are reordered, renamed and removed', async () => {
        await office.tap('training.admin.reorder');
        await office.tap('training.admin.up', { title: second.title });
        await expect.poll(lessonIds).toEqual([second.id, first.id]);
        await office.look('training-reorder');
        await office.tap('common.done');
        await office.tap(first.title);
        await office.type('training.admin.lessonTitle', '劳保用品');
        await office.tap('common.save');
        await office.tap('劳保用品');
        await office.tap('training.admin.removeLesson');
        await office.look('training-lesson-dialog');
        await office.tap('training.remove');
        await expect.poll(lessonIds).toEqual([second.id]);
    });

    await test.step('the course is renamed, closed to newcomers and archived', async () => {
        await office.tap('training.admin.editCourse');
        await office.type('training.admin.courseTitle', '三级安全教育');
        await office.tap('common.save');
        await office.tap('training.assign.to.everyone');
        await office.tap('training.audience.stop');
        await office.seesNo('training.assign.to.everyone');
        await office.tap('training.archive.label');
        await office.tap('training.archive.confirm');
        await office.sees('training.admin.isArchived');
        await office.back();
        await office.tap('training.admin.archived.label');
        await office.sees('三级安全教育');
    });
});
