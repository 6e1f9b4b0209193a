// The caller's own course.
import { refuse } from '../../domain/refusal.js';
import { readOwnDoc } from '../core/documents.js';

export const readOwnCourse = ({ input, caller }, { db }, reader = db) =>
    readOwnDoc(reader, db.doc(`courses/${input.courseId}`), caller.uid, 'employerId');

// One that a worker could take today.
export const readTeachableCourse = async (call, server) => {
    const course = await readOwnCourse(call, server);
    if (course.archived) {
        refuse('course-archived');
    }
    return course.lessonIds.length > 0 ? course : refuse('course-empty');
};
