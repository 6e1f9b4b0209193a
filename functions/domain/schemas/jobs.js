// Jobs, applications and a seeker's preferences. firestore.rules holds what a client writes to the same limits.
import { PAY_TYPES } from '../crew.js';
import { isCity } from '../jobs/cities.js';
import { optionsOf } from '../jobs/options.js';
import { isOver } from '../jobs/places.js';
import { TRADES } from '../jobs/trades.js';
import { LIMITS } from '../limits.js';
import { refuse } from '../refusal.js';
import { date, documentId, line, paragraph, readWith, time, v, wageFen, wholeNumber } from './fields.js';
import { pin } from './sites.js';

const city = v.pipe(v.string(), v.check(isCity));

const hasItsDates = (job) =>
    ['firstDate', 'lastDate'].forEach(
        (field) => job.flexible && !job[field] && refuse('required', { field }),
    );

const datesAreInOrder = ({ flexible, firstDate, lastDate }) =>
    flexible && lastDate < firstDate && refuse('job-dates-reversed', { field: 'lastDate' });

const bookingHasItsSite = (job) =>
    optionsOf(job).instantBooking && !job.siteId && refuse('booking-needs-site', { field: 'siteId' });

export const jobSchema = readWith(
    v.object({
        jobId: v.optional(documentId),
        status: v.picklist(['draft', 'open']),
        title: line(LIMITS.nameChars, { min: 2 }),
        description: v.optional(paragraph(LIMITS.descriptionChars, { min: 0 }), ''),
        trade: v.picklist(TRADES),
        city,
        address: line(LIMITS.addressChars),
        pin,
        payType: v.picklist(PAY_TYPES),
        payFen: wageFen,
        headcount: wholeNumber(1, LIMITS.headcount),
        shiftStart: time,
        shiftEnd: time,
        flexible: v.boolean(),
        firstDate: v.nullish(date),
        lastDate: v.nullish(date),
        siteId: v.nullish(documentId),
        instantBooking: v.optional(v.boolean()),
        payAtCheckOut: v.optional(v.boolean()),
        unlisted: v.optional(v.boolean()),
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

export const preferencesSchema = v.object({
    city,
    trades: v.pipe(v.array(v.picklist(TRADES)), v.maxLength(TRADES.length)),
    prefersFlexible: v.boolean(),
    jobAlerts: v.boolean(),
    findable: v.boolean(),
});

export const applySchema = v.object({ jobId: documentId });

export const withdrawSchema = v.object({ applicationId: documentId });

export const rejectSchema = v.object({
    applicationIds: v.pipe(v.array(documentId), v.minLength(1), v.maxLength(LIMITS.applicantsAtOnce)),
    reason: v.optional(paragraph(LIMITS.reasonChars, { min: 0 }), ''),
});

export const suggestSchema = v.object({
    jobId: documentId,
    firstId: v.optional(documentId),
    limit: wholeNumber(1, LIMITS.suggestedPeople),
});

export const inviteToApplySchema = v.object({ jobId: documentId, seekerId: documentId });
