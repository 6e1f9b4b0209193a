// After an employer changes a course: brings its assignments into step, and clears the lessons taken out.
import { isDeepStrictEqual } from 'node:util';
import { catchingUp, courseFactsOf } from '../../domain/training/assignments.js';
import { reviseWholeCourse } from './reviseAssignments.js';
import { videoFolderOf } from './videoParts.js';

const newFacts = ({ assignment, course, today }) =>
    assignment && catchingUp(assignment, courseFactsOf(course), today);

const run = async ({ before, after }, server) => {
    if (!before || !after || isDeepStrictEqual(courseFactsOf(before), courseFactsOf(after))) {
        return;
    }
    await reviseWholeCourse({ courseId: after.id }, newFacts, server);
    for (const lessonId of before.lessonIds.filter((id) => !after.lessonIds.includes(id))) {
        await server.db.doc(`lessons/${lessonId}`).delete();
        await server.files.remove(videoFolderOf(after.employerId, lessonId));
    }
};

export const followCourse = { on: 'written', document: 'courses/{courseId}', run };
