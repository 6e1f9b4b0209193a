import { beforeEach, test } from 'node:test';
import { deleteDoc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { allowed, denied, rulesWorld } from './support/rulesWorld.js';

const { docAs, given } = await rulesWorld();

const COURSE = { employerId: 'boss', title: '安全教育', description: '', archived: false, lessonIds: [] };
const OF_COURSE = { employerId: 'boss', courseId: 'safety' };

beforeEach(() =>
    given({
        'courses/safety': { ...COURSE, lessonIds: ['one', 'two'] },
        'lessons/one': { ...OF_COURSE, title: '安全帽', videoUrl: 'lessons/boss/one', durationS: 100 },
        'lessons/other': { employerId: 'rival', courseId: 'theirs', durationS: 100 },
        'lessonUploads/three': OF_COURSE,
        'courseAudiences/all': OF_COURSE,
        'courseAssignments/safety_worker': { ...OF_COURSE, workerId: 'worker', status: 'due' },
        'crew/boss_stranger': { employerId: 'boss', workerId: 'stranger' },
    }),
);

const create = (uid, changes) =>
    setDoc(docAs(uid, 'courses/new'), {
        ...COURSE,
        employerId: uid,
        createdAt: serverTimestamp(),
        ...changes,
    });

const play = (uid, changes, id = `${uid}_${changes?.lessonId ?? 'one'}`) =>
    setDoc(docAs(uid, `progress/${id}`), {
        ...OF_COURSE,
        workerId: uid,
        lessonId: 'one',
        spans: [],
        playedMs: 0,
        positionS: 0,
        playedAt: 1,
        completed: false,
        ...changes,
    });

test('a course is made by a verified employer, in their own name and with no lessons', async () => {
    await denied(create('unverified'));
    await denied(create('worker'));
    await denied(create('rival', { employerId: 'boss' }));
    for (const changes of [
        { lessonIds: ['other'] },
        { title: ' ' },
        { title: '安'.repeat(41) },
        { createdAt: 1 },
        { extra: 1 },
    ]) {
        await denied(create('boss', changes));
    }
    await allowed(create('boss'));
});

test('its employer edits, reorders and removes, but adds no lesson id and deletes no course', async () => {
    const edit = (uid, changes) => updateDoc(docAs(uid, 'courses/safety'), changes);
    await denied(edit('rival', { title: '改名' }));
    await denied(edit('worker', { archived: true }));
    await allowed(edit('boss', { title: '改名', archived: true, lessonIds: ['two', 'one'] }));
    await denied(edit('boss', { lessonIds: ['one', 'other'] }));
    await denied(edit('boss', { lessonIds: ['one', 'one'] }));
    await allowed(edit('boss', { lessonIds: ['one'] }));
    await denied(edit('boss', { employerId: 'rival' }));
    await denied(deleteDoc(docAs('boss', 'courses/safety')));
});

test('of a lesson, only the title is the employer’s to write', async () => {
    await allowed(updateDoc(docAs('boss', 'lessons/one'), { title: '改名' }));
    await denied(updateDoc(docAs('rival', 'lessons/one'), { title: '别名' }));
    await denied(updateDoc(docAs('boss', 'lessons/one'), { videoUrl: 'lessons/rival/other' }));
    await denied(setDoc(docAs('boss', 'lessons/new'), { ...OF_COURSE, title: '新' }));
});

test('each document is read by those it concerns, and the server’s are written by nobody', async () => {
    await play('worker');
    for (const [path, readers] of Object.entries({
        'courses/safety': ['boss', 'worker'],
        'lessons/one': ['boss', 'worker'],
        'progress/worker_one': ['boss', 'worker'],
        'courseAssignments/safety_worker': ['boss', 'worker'],
        'lessonUploads/three': ['boss'],
        'courseAudiences/all': ['boss'],
    })) {
        for (const uid of ['boss', 'worker', 'stranger', 'rival', null]) {
            await (readers.includes(uid) ? allowed : denied)(getDoc(docAs(uid, path)));
        }
        for (const uid of readers) {
            await denied(updateDoc(docAs(uid, path), { status: 'completed' }));
        }
    }
});

test('progress is written by its assigned worker alone', async () => {
    await denied(play('stranger'));
    await denied(play('boss', { workerId: 'worker' }, 'worker_one'));
    await denied(play('worker', {}, 'worker_again'));
    for (const changes of [
        { lessonId: 'other' },
        { employerId: 'rival' },
        { positionS: 101 },
        { extra: 1 },
    ]) {
        await denied(play('worker', changes));
    }
    await allowed(play('worker', { positionS: 100 }));
    await denied(deleteDoc(docAs('worker', 'progress/worker_one')));
});

test('a lesson is complete at 90%, and from then on', async () => {
    await denied(play('worker', { playedMs: 89_999, completed: true }));
    await allowed(play('worker', { playedMs: 90_000, completed: true }));
    await denied(play('worker', { playedMs: 1000, completed: false }));
});
