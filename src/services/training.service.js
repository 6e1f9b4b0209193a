// An employer's courses, their lessons, and who must take them.
import { LIMITS } from '@gongdao/functions/domain/limits.js';
import { refuse } from '@gongdao/functions/domain/refusal.js';
import { arrayRemove, serverTimestamp } from 'firebase/firestore';
import { changeDoc, commitWrites, serverCall } from './calls.service.js';
import { countOf, liveDoc, liveQuery, matching } from './sources.service.js';

const FOR_A_WHOLE_CREW = { timeoutMs: 300_000 };

export const coursesOf = (employerId, archived) =>
    liveQuery('courses', { where: matching({ employerId, archived }), orderBy: [['createdAt', 'desc']] });

export const courseById = (courseId) => liveDoc(`courses/${courseId}`, { stored: 'always' });

const ofCourse = ({ employerId, id: courseId }) => matching({ employerId, courseId });

// A removed lesson is there for a moment longer than its place in the course, hence the spare room.
export const lessonsOf = (course) =>
    liveQuery(
        'lessons',
        { where: ofCourse(course), limit: 2 * LIMITS.lessonsPerCourse },
        { stored: 'always' },
    );

export const inCourseOrder = (course, lessons = []) =>
    course.lessonIds.flatMap((lessonId) => lessons.filter(({ id }) => id === lessonId));

export const uploadsOf = (course) =>
    liveQuery('lessonUploads', {
        where: [...ofCourse(course), ['status', 'in', ['open', 'refused']]],
        limit: 40,
    });

export const audiencesOf = (course) => liveQuery('courseAudiences', { where: ofCourse(course) });

// Those who have left are awaited no longer.
const traineeShape = (course, { status, today, nameFilter, limit }) => ({
    limit,
    where: [
        ...ofCourse(course),
        ['status', '==', status],
        nameFilter,
        status === 'due' && ['lastDate', '>=', today],
    ],
    orderBy: [[status === 'due' ? 'lastDate' : 'completedAt', 'desc']],
});

export const traineesOf = (course, view) =>
    liveQuery('courseAssignments', traineeShape(course, view), { stored: !view.nameFilter });

export const traineeCountOf = (course, view) => countOf('courseAssignments', traineeShape(course, view));

export const traineeProgressOf = (course, workerId) =>
    liveQuery(
        'progress',
        { where: [...ofCourse(course), ['workerId', '==', workerId]], limit: 100 },
        { stored: false },
    );

// Without a `courseId` it makes a new course. Resolves to the id.
export const saveCourse = ({ courseId, title, description }, { backend, uid, requestId }) =>
    commitWrites(backend, async (transaction, at) => {
        const ref = at(`courses/${courseId ?? requestId}`);
        const blank = { employerId: uid, archived: false, lessonIds: [], createdAt: serverTimestamp() };
        const saved = (await transaction.get(ref)).exists();
        transaction.set(ref, { ...(!saved && blank), title, description }, { merge: true });
        return ref.id;
    });

export const archiveCourse = ({ courseId, archived }, context) =>
    changeDoc(`courses/${courseId}`, { archived }, context);

export const renameLesson = ({ lessonId, title }, context) =>
    changeDoc(`lessons/${lessonId}`, { title }, context);

export const removeLesson = ({ courseId, lessonId }, context) =>
    changeDoc(`courses/${courseId}`, { lessonIds: arrayRemove(lessonId) }, context);

export const moveLesson = ({ courseId, lessonId, place }, { backend }) =>
    commitWrites(backend, async (transaction, at) => {
        const ref = at(`courses/${courseId}`);
        const { lessonIds } = (await transaction.get(ref)).data();
        const others = lessonIds.includes(lessonId)
            ? lessonIds.filter((id) => id !== lessonId)
            : refuse('not-found');
        transaction.update(ref, { lessonIds: [...others.slice(0, place), lessonId, ...others.slice(place)] });
    });

export const assignCourse = serverCall('training.assign', FOR_A_WHOLE_CREW);

export const remindOfCourse = serverCall('training.remind', FOR_A_WHOLE_CREW);

export const closeAudience = serverCall('training.closeAudience');

export const withdrawCourse = serverCall('training.withdraw');
