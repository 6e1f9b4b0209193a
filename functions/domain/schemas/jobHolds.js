// Holding a job's wages, and taking back the rest.
import { LIMITS } from '../limits.js';
import { refuse } from '../refusal.js';
import { date, documentId, readWith, time, wageFen, wholeNumber, z } from './fields.js';

// The fields that make a job's wage bill, as they are to be.
const edit = readWith(
    z.object({
        payType: z.enum(['hourly', 'daily']),
        payFen: wageFen,
        headcount: wholeNumber(1, LIMITS.headcount),
        shiftStart: time,
        shiftEnd: time,
        firstDate: date,
        lastDate: date,
    }),
    (job) => (job.lastDate < job.firstDate ? refuse('job-dates-reversed', { field: 'lastDate' }) : job),
);

export const heldJobInput = z.object({ jobId: documentId });

// `agreedFen` is the most that may leave the balance: what the employer was shown.
export const holdWagesInput = z.extend(heldJobInput, {
    agreedFen: wholeNumber(0, Number.MAX_SAFE_INTEGER),
    edit: z.optional(edit),
});
