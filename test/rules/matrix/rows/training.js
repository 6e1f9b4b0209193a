import { serverTimestamp } from 'firebase/firestore/lite';
import { BOSS, OF_BOSS, PARTIES, readByEmployer, readByParties, SIGNED_IN, WORKER } from '../people.js';

const courseId = 'safety';

const TAUGHT_BY_BOSS = { get: PARTIES, writer: 'boss', verified: true };

export default [
    {
        ...readByEmployer('courses/safety', {
            title: '安全教育',
            description: '',
            archived: false,
            lessonIds: [],
            createdAt: serverTimestamp(),
        }),
        ...TAUGHT_BY_BOSS,
        missing: SIGNED_IN,
        create: true,
        forgeries: [{ lessonIds: ['one'] }, { createdAt: new Date(0) }],
        edits: { title: '入场须知', description: '必学', archived: true },
    },
    {
        ...readByEmployer('lessons/one', {
            courseId,
            title: '安全帽',
            videoUrl: 'lessons/boss/one',
            sizeBytes: 1,
            sha256: 'a',
            durationS: 100,
        }),
        ...TAUGHT_BY_BOSS,
        lists: [
            [OF_BOSS, BOSS],
            [{ courseId }, WORKER],
        ],
        edits: { title: '安全带' },
    },
    readByEmployer('lessonUploads/two', { courseId, status: 'open', videoUrl: 'lessons/boss/two' }),
    readByEmployer('courseAudiences/a', { courseId, siteId: null }),
    readByParties('courseAssignments/safety_worker', {
        courseId,
        status: 'due',
        dueDate: '2027-03-08',
        doneAt: {},
    }),
    {
        ...readByParties('progress/worker_one', {
            courseId,
            lessonId: 'one',
            spans: [],
            playedMs: 0,
            positionS: 0,
            playedAt: 1,
            completed: false,
        }),
        missing: WORKER,
        writer: 'worker',
        create: true,
        forgeries: [{ completed: true }, { employerId: 'rival' }],
        edits: { positionS: 5, spans: [{ from: 0, to: 5000 }], playedMs: 5000, playedAt: 2 },
    },
];
