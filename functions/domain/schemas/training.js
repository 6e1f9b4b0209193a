// Courses, lessons, their videos and who must take them.
import { LIMITS } from '../limits.js';
import { refuse } from '../refusal.js';
import { date, documentId, language, line, paragraph, readWith, wholeNumber, z } from './fields.js';

const title = line(LIMITS.nameChars);
const courseId = documentId;
const lessonId = documentId;

export const checkVideoSize = (sizeBytes) => {
    if (sizeBytes > LIMITS.lessonBytes) {
        refuse('video-too-large', { sizeBytes, maxBytes: LIMITS.lessonBytes });
    }
    return sizeBytes > 0 ? sizeBytes : refuse('not-a-video');
};

export const courseInput = z.object({
    courseId: z.optional(courseId),
    title,
    description: z._default(paragraph(LIMITS.reasonChars, { min: 0 }), ''),
});

export const lessonTitleInput = z.object({ lessonId: z.optional(lessonId), title });

export const uploadInput = z.object({
    courseId,
    title,
    sizeBytes: readWith(z.int(), checkVideoSize),
    sha256: z.string().check(z.regex(/^[0-9a-f]{64}$/)),
});

export const lessonInput = z.object({ lessonId });

export const lessonBytesInput = z.object({ lessonId, offset: wholeNumber(0, LIMITS.lessonBytes) });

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
    z.object({
        courseId,
        dueDate: date,
        to: z.enum(AUDIENCE_KINDS),
        siteId: z.optional(documentId),
        workerIds: z.optional(z.array(documentId).check(z.maxLength(LIMITS.workersPerAssignment))),
    }),
    namingWhom,
);

export const audienceInput = z.object({ audienceId: documentId });

export const traineeInput = z.object({ courseId, workerId: documentId });

export const remindInput = z.object({ courseId, workerId: z.optional(documentId) });

export const completionSheetInput = z.object({ courseId, language });
