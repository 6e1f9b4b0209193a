// How much of a booking can still be cancelled.
import { earliestStartFor } from '../contracts/terms.js';
import { addDays, chinaDate, laterOf } from '../dates.js';
import { isDayOpen } from './booking.js';

// A worker can give up today until its shift starts. An employer cannot take today back, since the
// worker may be on the way, or have checked in with no signal. Either may ask for a later day, `from`.
export const firstDayToCancel = (crew, terms, { role, now, from }) => {
    const today = chinaDate(now);
    const soonest = role === 'seeker' && isDayOpen(terms, today, { now }) ? today : addDays(today, 1);
    return [soonest, earliestStartFor(crew), from].filter(Boolean).reduce(laterOf);
};

// Once new terms follow it, it is the first part of an ordinary employment.
export const isBooking = ({ booked, ending }) => Boolean(booked) && !ending?.contractId;

export const canCancel = (crew, employment, who) =>
    isBooking(employment) &&
    laterOf(firstDayToCancel(crew, employment, who), employment.startDate) <= employment.endDate;
