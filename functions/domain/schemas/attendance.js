// Punches, the employer's decisions, tallies and requests for a correction.
import { LIMITS } from '../limits.js';
import { refuse } from '../refusal.js';
import {
    date,
    documentId,
    instant,
    latitude,
    longitude,
    paragraph,
    readWith,
    reasonText,
    wholeNumber,
    z,
} from './fields.js';

// How many shifts or tallies one call takes. They are saved together or not at all.
export const MOST_AT_ONCE = 200;

const several = (item) => z.array(item).check(z.minLength(1), z.maxLength(MOST_AT_ONCE));
const remark = z.optional(paragraph(LIMITS.reasonChars, { min: 0 }));
const workerDay = { workerId: documentId, date };
// The worker's request that a change answers.
const answers = z.optional(z.object({ id: documentId, date }));

export const punchSchema = readWith(
    z.object({
        id: documentId,
        employerId: documentId,
        siteId: documentId,
        type: z.enum(['in', 'out']),
        lat: latitude,
        lng: longitude,
        accuracyM: z.number().check(z.gte(0)),
        mocked: z.optional(z.boolean()),
        forgot: z.optional(z.boolean()),
        queuedAt: z.optional(instant),
        deviceId: z.optional(z.string().check(z.maxLength(200))),
    }),
    // 0,0 is what a receiver reports when it has no fix.
    (punch) => (punch.lat === 0 && punch.lng === 0 ? refuse('invalid', { field: 'lat' }) : punch),
);

export const reviewSchema = readWith(
    z.object({
        verdict: z.enum(['approve', 'reject']),
        shifts: several(z.object({ ...workerDay, shiftId: documentId })),
        reason: remark,
    }),
    (review) =>
        review.verdict === 'reject' && !review.reason ? refuse('required', { field: 'reason' }) : review,
);

export const correctShiftSchema = z.object({
    ...workerDay,
    shiftId: documentId,
    inAt: z.optional(instant),
    outAt: instant,
    reason: remark,
    answers,
});

export const addShiftSchema = z.object({
    workerId: documentId,
    siteId: z.optional(documentId),
    inAt: instant,
    outAt: instant,
    reason: remark,
    answers,
});

const pieces = wholeNumber(1, LIMITS.tally);

// The same as a form holds it: a count, or none, under a key for each worker.
export const tallyCountsSchema = z.object({
    date,
    counts: z.optional(z.record(z.string(), z.optional(pieces))),
});

const oneEach = (tallies) => new Set(tallies.map(({ workerId }) => workerId)).size === tallies.length;

export const talliesSchema = z.object({
    formId: z.optional(documentId),
    date,
    tallies: several(z.object({ workerId: documentId, count: pieces })).check(z.refine(oneEach)),
});

export const mendTallySchema = z.object({
    ...workerDay,
    tallyId: documentId,
    count: wholeNumber(0, LIMITS.tally),
    reason: reasonText,
});

export const assignSitesSchema = z.object({
    workerId: documentId,
    siteIds: z.array(documentId).check(z.maxLength(LIMITS.sitesPerEmployer)),
});

export const assignWorkersSchema = z.object({
    siteId: documentId,
    workerIds: several(documentId),
    assigned: z.boolean(),
});

export const askCorrectionSchema = readWith(
    z.object({
        employerId: documentId,
        date,
        shiftId: z.optional(documentId),
        inAt: z.optional(instant),
        outAt: z.optional(instant),
        reason: reasonText,
    }),
    (request) => (request.outAt <= request.inAt ? refuse('shift-backwards', { field: 'outAt' }) : request),
);

export const answerRequestSchema = z.object({ ...workerDay, id: documentId, reason: reasonText });
