// A video from a byte to the end of that part, for the course's employer and its assigned workers.
import { refuse } from '../../domain/refusal.js';
import { lessonBytesInput } from '../../domain/schemas/training.js';
import { partAt, partsOf } from '../../domain/training/parts.js';
import { readDoc } from '../core/documents.js';
import { assignmentRef } from './reviseAssignments.js';
import { readerOf } from './videoParts.js';

const mayWatch = async (uid, lesson, db) => {
    if (lesson.employerId === uid) {
        return true;
    }
    const assignment = await readDoc(db, assignmentRef(db, lesson.courseId, uid));
    return Boolean(assignment) && assignment.status !== 'withdrawn' && !assignment.archived;
};

const run = async ({ input: { lessonId, offset }, caller }, { db, files }) => {
    const lesson = await readDoc(db, db.doc(`lessons/${lessonId}`));
    if (!lesson || !(await mayWatch(caller.uid, lesson, db))) {
        refuse('not-found');
    }
    const { end } = offset < lesson.sizeBytes ? partsOf(lesson.sizeBytes)[partAt(offset)] : refuse('invalid');
    return { type: 'application/octet-stream', body: await readerOf(lesson, files)(offset, end) };
};

export const serveLessonPart = { who: 'member', input: lessonBytesInput, run };
