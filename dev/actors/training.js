// Courses, lessons and watching them, through the calls and rules that the app uses.
import { createCipheriv, createHash } from 'node:crypto';
import fs from 'node:fs';
import { addDays, chinaDate } from '../../functions/domain/dates.js';
import { saveProgress } from '../../src/services/learning.service.js';
import { liveDoc } from '../../src/services/sources.service.js';
import { saveCourse } from '../../src/services/training.service.js';

// Ten seconds of captions, as H.264 with a silent AAC track.
export const SAMPLE_VIDEO = fs.readFileSync(new URL('../media/safety-lesson.mp4', import.meta.url));

// The sample, grown by a box that players skip. Its filling never repeats, so a misplaced part shows.
export const videoOfSize = (sizeBytes) => {
    const video = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(
        Buffer.alloc(sizeBytes),
    );
    const at = SAMPLE_VIDEO.copy(video);
    video.write('free', video.writeUInt32BE(sizeBytes - at, at));
    return video;
};

export const sha256Of = (bytes) => createHash('sha256').update(bytes).digest('hex');

export const addCourse = async (
    employer,
    { title = '入场安全教育', description = '进场前必须学完。' } = {},
) => ({
    id: await employer.act(saveCourse, { title, description }),
    employerId: employer.uid,
    title,
});

export const beginLesson = (employer, course, { title = '上岗前三件事', video = SAMPLE_VIDEO } = {}) =>
    employer.call('training.beginUpload', {
        courseId: course.id,
        title,
        sizeBytes: video.length,
        sha256: sha256Of(video),
    });

export const sendParts = async (employer, { lessonId, parts }, video) => {
    for (const { start, end } of parts) {
        await employer.upload('lessonPart', { lessonId, offset: start }, video.subarray(start, end));
    }
};

// Resolves to the lesson.
export const addLesson = async (employer, course, { title, video = SAMPLE_VIDEO } = {}) => {
    const upload = await beginLesson(employer, course, { title, video });
    await sendParts(employer, upload, video);
    await employer.call('training.finishUpload', upload);
    return employer.read(liveDoc(`lessons/${upload.lessonId}`));
};

// To `workers`, to a `site`, or with neither to everyone. By default it is due in a week.
export const assignCourse = (world, employer, course, { workers, site, dueDate } = {}) =>
    employer.call('training.assign', {
        courseId: course.id,
        dueDate: dueDate ?? addDays(chinaDate(world.clock.now()), 7),
        to: workers ? 'workers' : site ? 'site' : 'everyone',
        workerIds: workers?.map(({ uid }) => uid),
        siteId: site?.id,
    });

export const watchLesson = (world, worker, lesson, { fromS = 0, toS = lesson.durationS } = {}) =>
    worker.act(saveProgress, {
        lesson,
        progress: {
            spans: [{ from: 1000 * fromS, to: 1000 * toS }],
            positionS: toS,
            playedAt: world.clock.now(),
        },
    });
