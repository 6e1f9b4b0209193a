// A worker's courses, and their progress in each lesson.
import { assignmentIdOf } from '@gongdao/functions/domain/training/assignments.js';
import { combinedProgress, progressIdOf } from '@gongdao/functions/domain/training/progress.js';
import { commitWrites } from './calls.service.js';
import { liveDoc, liveQuery, matching } from './sources.service.js';

const FOR_OFFLINE = { stored: 'always' };

// `status` is 'due' or 'completed'.
export const assignmentsOf = (workerId, status) =>
    liveQuery(
        'courseAssignments',
        {
            where: matching({ workerId, status, archived: false }),
            orderBy: [[status === 'due' ? 'lastDate' : 'completedAt', 'desc']],
        },
        FOR_OFFLINE,
    );

export const assignmentOf = (workerId, courseId) =>
    liveDoc(`courseAssignments/${assignmentIdOf(courseId, workerId)}`, FOR_OFFLINE);

export const progressIn = (workerId, courseId) =>
    liveQuery('progress', { where: matching({ workerId, courseId }), limit: 100 }, FOR_OFFLINE);

// Adds to what the server holds, which another phone may have written.
export const saveProgress = ({ lesson, progress }, { backend, uid: workerId }) =>
    commitWrites(backend, async (transaction, at) => {
        const { id: lessonId, courseId, employerId, durationS } = lesson;
        const ref = at(`progress/${progressIdOf(workerId, lessonId)}`);
        const held = (await transaction.get(ref)).data();
        transaction.set(ref, {
            workerId,
            lessonId,
            courseId,
            employerId,
            ...combinedProgress(durationS, held, progress),
        });
    });
