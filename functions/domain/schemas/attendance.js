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
    v,
    wholeNumber,
} from './fields.js';

// How many shifts or tallies one call takes. They are saved together or not at all.
export const MOST_AT_ONCE = 200;

const several = (item) => v.pipe(v.array(item), v.minLength(1), v.maxLength(MOST_AT_ONCE));
const remark = v.optional(paragraph(LIMITS.reasonChars, { min: 0 }));
const workerDay = { workerId: documentId, date };
// The worker's request that a change answers.
const answers = v.optional(v.object({ id: documentId, date }));

export const punchSchema = readWith(
    v.object({
        id: documentId,
        employerId: documentId,
        siteId: documentId,
        type: v.picklist(['in', 'out']),
        lat: latitude,
        lng: longitude,
        accuracyM: v.pipe(v.number(), v.finite(), v.minValue(0)),
        mocked: v.optional(v.boolean()),
        forgot: v.optional(v.boolean()),
        queuedAt: v.optional(instant),
        deviceId: v.optional(v.pipe(v.string(), v.maxLength(200))),
    }),
    // 0,0 is what a receiver reports when it has no fix.
    (punch) => (punch.lat === 0 && punch.lng === 0 ? refuse('invalid', { field: 'lat' }) : punch),
);

export const reviewSchema = readWith(
    v.object({
        verdict: v.picklist(['approve', 'reject']),
        shifts: several(v.object({ ...workerDay, shiftId: documentId })),
        reason: remark,
    }),
    (review) =>
        review.verdict === 'reject' && !review.reason ? refuse('required', { field: 'reason' }) : review,
);

export const correctShiftSchema = v.object({
    ...workerDay,
    shiftId: documentId,
    inAt: v.optional(instant),
    outAt: instant,
    reason: remark,
    answers,
});

export const addShiftSchema = v.object({
    workerId: documentId,
    siteId: v.optional(documentId),
    inAt: instant,
    outAt: instant,
    reason: remark,
    answers,
});

const pieces = wholeNumber(1, LIMITS.tally);

// The same as a form holds it: a count, or none, under a key for each worker.
export const tallyCountsSchema = v.object({
    date,
    counts: v.optional(v.record(v.string(), v.optional(pieces))),
});

const oneEach = (tallies) => new Set(tallies.map(({ workerId }) => workerId)).size === tallies.length;

export const talliesSchema = v.object({
    formId: v.optional(documentId),
    date,
    tallies: v.pipe(several(v.object({ workerId: documentId, count: pieces })), v.check(oneEach)),
});

export const mendTallySchema = v.object({
    ...workerDay,
    tallyId: documentId,
    count: wholeNumber(0, LIMITS.tally),
    reason: reasonText,
});

export const assignSitesSchema = v.object({
    workerId: documentId,
    siteIds: v.pipe(v.array(documentId), v.maxLength(LIMITS.sitesPerEmployer)),
});

export const assignWorkersSchema = v.object({
    siteId: documentId,
    workerIds: several(documentId),
    assigned: v.boolean(),
});

export const askCorrectionSchema = readWith(
    v.object({
        employerId: documentId,
        date,
        shiftId: v.optional(documentId),
        inAt: v.optional(instant),
        outAt: v.optional(instant),
        reason: reasonText,
    }),
    (request) => (request.outAt <= request.inAt ? refuse('shift-backwards', { field: 'outAt' }) : request),
);

export const answerRequestSchema = v.object({ ...workerDay, id: documentId, reason: reasonText });
