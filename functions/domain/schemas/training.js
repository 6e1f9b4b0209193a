// Courses, lessons, their videos and who must take them.
import { LIMITS } from '../limits.js';
import { refuse } from '../refusal.js';
import { date, documentId, integer, language, line, paragraph, readWith, v, wholeNumber } from './fields.js';

const title = line(LIMITS.nameChars);
const courseId = documentId;
const lessonId = documentId;

export const checkVideoSize = (sizeBytes) => {
    if (sizeBytes > LIMITS.lessonBytes) {
        refuse('video-too-large', { sizeBytes, maxBytes: LIMITS.lessonBytes });
    }
    return sizeBytes > 0 ? sizeBytes : refuse('not-a-video');
};

export const courseInput = v.object({
    courseId: v.optional(courseId),
    title,
    description: v.optional(paragraph(LIMITS.reasonChars, { min: 0 }), ''),
});

export const lessonTitleInput = v.object({ lessonId: v.optional(lessonId), title });

export const uploadInput = v.object({
    courseId,
    title,
    sizeBytes: readWith(integer, checkVideoSize),
    sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
});

export const lessonInput = v.object({ lessonId });

export const lessonBytesInput = v.object({ lessonId, offset: wholeNumber(0, LIMITS.lessonBytes) });

export const AUDIENCE_KINDS = ['everyone', 'site', 'workers'];

const namingWhom = (assignment) => {
    if (assignment.to === 'site' && !assignment.siteId) {
        refuse('required', { field: 'siteId' });
    }
    if (assignment.to === 'workers' && !assignment.workerIds?.length) {
        refuse('no-trainees-chosen', { field: 'workerIds' });
    }
    return assignment;
};

export const assignInput = readWith(
    v.object({
        courseId,
        dueDate: date,
        to: v.picklist(AUDIENCE_KINDS),
        siteId: v.optional(documentId),
        workerIds: v.optional(v.pipe(v.array(documentId), v.maxLength(LIMITS.workersPerAssignment))),
    }),
    namingWhom,
);

export const audienceInput = v.object({ audienceId: documentId });

export const traineeInput = v.object({ courseId, workerId: documentId });

export const remindInput = v.object({ courseId, workerId: v.optional(documentId) });

export const completionSheetInput = v.object({ courseId, language });
