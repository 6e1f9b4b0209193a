import {
    addCourse,
    addLesson,
    assignCourse,
    beginLesson,
    sha256Of,
    videoOfSize,
} from '../../../../dev/actors/training.js';
import { storedRows } from '../../../support/stored.js';
import { employer, member, verifiedEmployer } from '../audiences.js';

export default async ({ world, boss, workerId }) => {
    const course = await addCourse(boss);
    const courseId = course.id;
    const lesson = await addLesson(boss, course);
    const video = videoOfSize(50_000);
    const { lessonId } = await beginLesson(boss, course, { video });
    await assignCourse(world, boss, course);
    const [{ id: audienceId }] = await storedRows(world, 'courseAudiences');
    return {
        'training.beginUpload': verifiedEmployer({
            courseId,
            title: '新课',
            sizeBytes: 1,
            sha256: sha256Of('a'),
        }),
        'training.finishUpload': verifiedEmployer([{ lessonId }, { lessonId: lesson.id }]),
        'upload lessonPart': verifiedEmployer({ lessonId, offset: 0 }, { bytes: video }),
        'training.cancelUpload': employer({ lessonId }),
        'download lessonPart': member({ lessonId: lesson.id, offset: 0 }),
        'training.assign': verifiedEmployer({ courseId, dueDate: '2027-03-20', to: 'everyone' }),
        'training.closeAudience': employer({ audienceId }, { outsiders: 'nothing' }),
        'training.remind': verifiedEmployer({ courseId, workerId }),
        'training.withdraw': employer({ courseId, workerId }),
        'download completionSheet': employer({ courseId, language: 'zh' }),
    };
};
