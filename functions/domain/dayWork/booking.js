// Who gets a job's contract at once, and for which days. The job's screen and the server ask the same.
import { valuesForJob } from '../contracts/prefill.js';
import { nextTermsOf, termsOn } from '../crew.js';
import { addDays, chinaDate, laterOf, MINUTE_MS } from '../dates.js';
import { nextPlaceFrom } from '../jobs/freedPlaces.js';
import { placesTaken } from '../jobs/places.js';
import { shiftOn } from '../jobs/shiftHours.js';

export const BOOKING_LAPSE_MS = 30 * MINUTE_MS;

// `invited` is someone who has the employer's code or invitation.
const mayBook = (job, invited) => Boolean(invited || (job.instantBooking && !job.unlisted));

// A daily wage is earned by a shift of any length, so a stranger cannot take one that has begun.
export const isDayOpen = (job, date, { now, invited }) =>
    now <= shiftOn(job, date)[invited ? 'endAt' : 'startAt'];

const firstDayFor = (job, { now, invited, fromTomorrow }) => {
    const today = chinaDate(now);
    const soonest = !fromTomorrow && isDayOpen(job, today, { now, invited }) ? today : addDays(today, 1);
    return [soonest, job.firstDate, nextPlaceFrom(job)].filter(Boolean).reduce(laterOf);
};

const firstFreeDay = (crew, date) => {
    const taken = crew && termsOn(crew, date);
    return taken ? firstFreeDay(crew, addDays(taken.endDate, 1)) : date;
};

// Returns { values } for the contract, or the reason code of the { obstacle }. `crew` is the worker's
// record with this employer, if any: days that are under contract already are left out at the start.
export const bookingFor = (job, { crew, ...asked }) => {
    const latestStart = job.lastDate ?? addDays(chinaDate(asked.now), 1);
    const firstDay = firstDayFor(job, asked);
    const values = valuesForJob(job, firstFreeDay(crew, firstDay));
    const later = crew && nextTermsOf(crew, values.startDate);
    const obstacles = {
        'booking-closed': !mayBook(job, asked.invited),
        'shift-begun': firstDay > latestStart,
        'already-booked': values.startDate > latestStart || (later && later.startDate <= values.endDate),
        'places-held': placesTaken(job) >= job.headcount,
    };
    const obstacle = Object.keys(obstacles).find((reason) => obstacles[reason]);
    return obstacle ? { obstacle } : { values };
};
