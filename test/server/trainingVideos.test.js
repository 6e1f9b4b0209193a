import { fork } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { expect } from 'expect';
import { newEmployer } from '../../dev/actors/accounts.js';
import { callerIn } from '../../dev/actors/person.js';
import {
    addLesson,
    assignCourse,
    beginLesson,
    SAMPLE_VIDEO,
    sendParts,
    videoOfSize,
} from '../../dev/actors/training.js';
import { HOUR_MS } from '../../functions/domain/dates.js';
import { LIMITS } from '../../functions/domain/limits.js';
import { PART_BYTES } from '../../functions/domain/training/parts.js';
import { archiveCourse, courseById, removeLesson, uploadsOf } from '../../src/services/training.service.js';
import { eventually, reasonOf, refusalOf } from '../support/outcomes.js';
import { storedRows } from '../support/stored.js';
import { trainingWorld } from './support/trainingWorld.js';

const VIDEO = videoOfSize(2 * PART_BYTES + 1000);

const videosOf = (world, boss) => world.server.files.list(`lessons/${boss.uid}`);

const arrivesWhole = async (person, lessonId, video, from = 0) => {
    for (let offset = from; offset < video.length;) {
        const piece = await person.download('lessonPart', { lessonId, offset });
        expect(piece.length > 0 && piece.equals(video.subarray(offset, offset + piece.length))).toBe(true);
        offset += piece.length;
    }
};

test('200 MB go up and come back byte for byte, while the server grows by less than 100 MB', async (t) => {
    const { world, boss, course } = await trainingWorld(t);
    const server = fork(new URL('support/measuredServer.js', import.meta.url), [
        JSON.stringify(world.config),
    ]);
    t.after(() => server.kill());
    const [{ port }] = await once(server, 'message');
    const memory = async () => server.send('memory') && (await once(server, 'message'))[0];
    const functionsUrl = Object.assign(new URL(world.functionsUrl), { port }).href;
    const caller = { ...boss, ...callerIn({ functionsUrl }, boss.idToken) };
    const roundTrip = async (video) =>
        arrivesWhole(caller, (await addLesson(caller, course, { video })).id, video);

    // A small video first, so that loading the server's libraries is not counted.
    await roundTrip(SAMPLE_VIDEO);
    const { nowMb } = await memory();
    await roundTrip(videoOfSize(LIMITS.lessonBytes));
    const grownMb = (await memory()).peakMb - nowMb;
    t.diagnostic(`The server grew by ${Math.round(grownMb)} MB, from ${Math.round(nowMb)} MB.`);
    expect(grownMb).toBeLessThan(100);
});

test('uploads', async (t) => {
    const { world, boss, course, newWorker } = await trainingWorld(t);
    const rival = await newEmployer(world, { companyName: '东莞顺发物流有限公司' });
    const finish = (upload, who = boss) => who.call('training.finishUpload', upload);
    const partly = async (video, ...indexes) => {
        const upload = await beginLesson(boss, course, { video });
        await sendParts(boss, { ...upload, parts: indexes.map((index) => upload.parts[index]) }, video);
        return upload;
    };

    await t.test('what is too large or empty is refused before a byte is sent', async () => {
        const begin = (sizeBytes) =>
            refusalOf(
                boss.call('training.beginUpload', {
                    courseId: course.id,
                    title: '大',
                    sizeBytes,
                    sha256: '0'.repeat(64),
                }),
            );
        expect((await begin(LIMITS.lessonBytes + 1)).fields.sizeBytes.reason).toBe('video-too-large');
        expect((await begin(0)).fields.sizeBytes.reason).toBe('not-a-video');
    });

    await t.test('what will not play is refused at its first part, and says why', async () => {
        expect(await reasonOf(partly(Buffer.alloc(3 * PART_BYTES, '文'), 0))).toBe('not-a-video');
        expect(await boss.read(uploadsOf(course))).toMatchObject([{ fault: 'not-a-video' }]);
        expect(await videosOf(world, boss)).toEqual([]);
    });

    await t.test('a short, misplaced or altered part never gets into a lesson', async () => {
        const upload = await partly(VIDEO, 0, 2);
        const send = (offset, bytes) =>
            boss.upload('lessonPart', { lessonId: upload.lessonId, offset }, Buffer.alloc(bytes));
        expect(await reasonOf(send(PART_BYTES, 5))).toBe('invalid');
        expect(await reasonOf(send(7, PART_BYTES))).toBe('invalid');
        expect(await reasonOf(finish(upload))).toBe('upload-incomplete');
        await send(PART_BYTES, PART_BYTES);
        expect(await reasonOf(finish(upload))).toBe('video-damaged');
    });

    await t.test('only its employer can add to an upload or cancel it, which clears its parts', async () => {
        const upload = await partly(VIDEO, 0);
        expect(await reasonOf(beginLesson(rival, course))).toBe('not-found');
        expect(await reasonOf(sendParts(rival, upload, VIDEO))).toBe('not-found');
        expect(await reasonOf(rival.call('training.cancelUpload', upload))).toBe('not-found');
        await boss.call('training.cancelUpload', upload);
        expect(await reasonOf(sendParts(boss, upload, VIDEO))).toBe('not-found');
        expect(await videosOf(world, boss)).toEqual([]);
    });

    await t.test('abandoned parts are cleared after a day', async () => {
        const { lessonId } = await partly(VIDEO, 0);
        for (const [hours, left] of [
            [23, [lessonId]],
            [1, []],
        ]) {
            world.clock.advance(hours * HOUR_MS);
            await world.upkeep();
            expect(await videosOf(world, boss)).toEqual(left);
        }
        expect(await storedRows(world, 'lessonUploads')).toEqual([]);
    });

    const { lessonId } = await partly(VIDEO, 0, 2);

    await t.test(
        'the same video takes up where it stopped, and makes one lesson however often it is finished',
        async () => {
            const again = await beginLesson(boss, course, { video: VIDEO });
            expect(again).toMatchObject({ lessonId, parts: [{ index: 1 }] });
            await sendParts(boss, again, VIDEO);
            await finish(again);
            await finish(again);
            expect(await reasonOf(finish(again, rival))).toBe('not-found');
            expect(await reasonOf(boss.call('training.cancelUpload', again))).toBe('not-found');
            world.clock.advance(48 * HOUR_MS);
            await world.upkeep();
            expect((await boss.read(courseById(course.id))).lessonIds).toEqual([lessonId]);
            await arrivesWhole(boss, lessonId, VIDEO, 12_345);
        },
    );

    await t.test('a video is for its employer and assigned workers, while the course is in use', async () => {
        const [assigned, other] = [await newWorker('王建国'), await newWorker('李秀英')];
        const fetchAs = (person, offset = 2 * PART_BYTES) =>
            reasonOf(person.download('lessonPart', { lessonId, offset }));
        await assignCourse(world, boss, course, { workers: [assigned] });
        expect(
            await Promise.all([assigned, other, rival, callerIn(world)].map((person) => fetchAs(person))),
        ).toEqual([undefined, 'not-found', 'not-found', 'signed-out']);
        expect(await fetchAs(assigned, VIDEO.length)).toBe('invalid');

        await assignCourse(world, boss, course, { workers: [other] });
        await boss.call('training.withdraw', { courseId: course.id, workerId: other.uid });
        expect(await fetchAs(other)).toBe('not-found');
        await boss.act(archiveCourse, { courseId: course.id, archived: true });
        await eventually(async () => expect(await fetchAs(assigned)).toBe('not-found'));
    });

    await t.test('a removed lesson takes its video with it', async () => {
        await boss.act(removeLesson, { courseId: course.id, lessonId });
        await eventually(async () => expect(await videosOf(world, boss)).toEqual([]));
        expect(await storedRows(world, 'lessons')).toEqual([]);
    });

    await t.test('uploads on their way count towards a full course', async () => {
        const lessonIds = Array.from({ length: LIMITS.lessonsPerCourse - 1 }, (_, index) => `lesson${index}`);
        await world.db.doc(`courses/${course.id}`).update({ lessonIds });
        await beginLesson(boss, course);
        expect(await reasonOf(beginLesson(boss, course, { video: VIDEO }))).toBe('course-full');
    });
});
