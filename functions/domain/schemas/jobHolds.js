// Holding a job's wages, and taking back the rest.
import { LIMITS } from '../limits.js';
import { refuse } from '../refusal.js';
import { date, documentId, readWith, time, v, wageFen, wholeNumber } from './fields.js';

// The fields that make a job's wage bill, as they are to be.
const edit = readWith(
    v.object({
        payType: v.picklist(['hourly', 'daily']),
        payFen: wageFen,
        headcount: wholeNumber(1, LIMITS.headcount),
        shiftStart: time,
        shiftEnd: time,
        firstDate: date,
        lastDate: date,
    }),
    (job) => (job.lastDate < job.firstDate ? refuse('job-dates-reversed', { field: 'lastDate' }) : job),
);

export const heldJobInput = v.object({ jobId: documentId });

// `agreedFen` is the most that may leave the balance: what the employer was shown.
export const holdWagesInput = v.object({
    ...heldJobInput.entries,
    agreedFen: wholeNumber(0, Number.MAX_SAFE_INTEGER),
    edit: v.optional(edit),
});
