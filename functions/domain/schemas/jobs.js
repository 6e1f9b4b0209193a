// Jobs, applications and a seeker's preferences. firestore.rules holds what a client writes to the same limits.
import { PAY_TYPES } from '../crew.js';
import { isCity } from '../jobs/cities.js';
import { optionsOf } from '../jobs/options.js';
import { isOver } from '../jobs/places.js';
import { TRADES } from '../jobs/trades.js';
import { LIMITS } from '../limits.js';
import { refuse } from '../refusal.js';
import { date, documentId, line, paragraph, readWith, time, wageFen, wholeNumber, z } from './fields.js';
import { pin } from './sites.js';

const city = z.string().check(z.refine(isCity));

const hasItsDates = (job) =>
    ['firstDate', 'lastDate'].forEach(
        (field) => job.flexible && !job[field] && refuse('required', { field }),
    );

const datesAreInOrder = ({ flexible, firstDate, lastDate }) =>
    flexible && lastDate < firstDate && refuse('job-dates-reversed', { field: 'lastDate' });

const bookingHasItsSite = (job) =>
    optionsOf(job).instantBooking && !job.siteId && refuse('booking-needs-site', { field: 'siteId' });

export const jobSchema = readWith(
    z.object({
        jobId: z.optional(documentId),
        status: z.enum(['draft', 'open']),
        title: line(LIMITS.nameChars, { min: 2 }),
        description: z._default(paragraph(LIMITS.descriptionChars, { min: 0 }), ''),
        trade: z.enum(TRADES),
        city,
        address: line(LIMITS.addressChars),
        pin,
        payType: z.enum(PAY_TYPES),
        payFen: wageFen,
        headcount: wholeNumber(1, LIMITS.headcount),
        shiftStart: time,
        shiftEnd: time,
        flexible: z.boolean(),
        firstDate: z.nullish(date),
        lastDate: z.nullish(date),
        siteId: z.nullish(documentId),
        instantBooking: z.optional(z.boolean()),
        payAtCheckOut: z.optional(z.boolean()),
        unlisted: z.optional(z.boolean()),
    }),
    ({ pin: place, ...job }) => {
        [hasItsDates, datesAreInOrder, bookingHasItsSite].forEach((check) => check(job));
        return {
            ...job,
            ...place,
            ...optionsOf(job),
            ...(!job.flexible && { firstDate: null, lastDate: null }),
        };
    },
);

export const jobSchemaOn = (today) =>
    readWith(jobSchema, (job) =>
        isOver(job, today) ? refuse('job-dates-past', { field: 'lastDate' }) : job,
    );

export const preferencesSchema = z.object({
    city,
    trades: z.array(z.enum(TRADES)).check(z.maxLength(TRADES.length)),
    prefersFlexible: z.boolean(),
    jobAlerts: z.boolean(),
    findable: z.boolean(),
});

export const applySchema = z.object({ jobId: documentId });

export const withdrawSchema = z.object({ applicationId: documentId });

export const rejectSchema = z.object({
    applicationIds: z.array(documentId).check(z.minLength(1), z.maxLength(LIMITS.applicantsAtOnce)),
    reason: z._default(paragraph(LIMITS.reasonChars, { min: 0 }), ''),
});

export const suggestSchema = z.object({
    jobId: documentId,
    firstId: z.optional(documentId),
    limit: wholeNumber(1, LIMITS.suggestedPeople),
});

export const inviteToApplySchema = z.object({ jobId: documentId, seekerId: documentId });
