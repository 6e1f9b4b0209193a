// A job's wage bill: every place, on every date, for a whole shift.
import { daysBetween, earlierOf, laterOf, MINUTE_MS } from '../dates.js';
import { canPayAtCheckOut } from '../jobs/options.js';
import { isOver } from '../jobs/places.js';
import { shiftLengthOf } from '../jobs/shiftHours.js';
import { MOST_OVER_MS } from './checkOutPay.js';

export const hasWageBill = (job) => job.flexible && canPayAtCheckOut(job);

export const canHoldWages = (job, today) =>
    hasWageBill(job) && job.status !== 'draft' && !job.takenDown && !isOver(job, today);

// Rounded up, so that several days rounded together never come to more than is held.
const hourlyPayFor = (payFen, ms) => Math.ceil((payFen * (ms / MINUTE_MS)) / 60);

// What a hold covers. Nobody punches on the minute, so an hourly day has all that check-out may pay for it.
export const coverOf = (job) => {
    const { payType, payFen, headcount, firstDate, lastDate } = job;
    const dayFen = payType === 'hourly' ? hourlyPayFor(payFen, shiftLengthOf(job) + MOST_OVER_MS) : payFen;
    return { dayFen, headcount, firstDate, lastDate };
};

export const daysOf = ({ firstDate, lastDate }) => daysBetween(firstDate, lastDate) + 1;

export const billOf = (cover) => cover.dayFen * cover.headcount * daysOf(cover);

// firestore.rules refuses these edits of a job whose wages are held, so they go through the server.
export const outgrows = (edited, job) =>
    !edited.flexible ||
    edited.payType !== job.payType ||
    edited.payFen > job.payFen ||
    edited.headcount > job.headcount ||
    edited.firstDate < job.firstDate ||
    edited.lastDate > job.lastDate ||
    (job.payType === 'hourly' && shiftLengthOf(edited) > shiftLengthOf(job));

export const widened = (cover, other) => ({
    dayFen: Math.max(cover.dayFen, other.dayFen),
    headcount: Math.max(cover.headcount, other.headcount),
    firstDate: earlierOf(cover.firstDate, other.firstDate),
    lastDate: laterOf(cover.lastDate, other.lastDate),
});
