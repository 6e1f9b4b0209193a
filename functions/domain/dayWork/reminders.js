// A booked worker is reminded two hours before each shift.
import { addDays, chinaDate, HOUR_MS, laterOf } from '../dates.js';
import { shiftOn } from '../jobs/shiftHours.js';

export const REMINDER_LEAD_MS = 2 * HOUR_MS;

// The first of a contract's shifts to start after an instant: { date, startAt }, or undefined.
export const shiftAfter = (terms, instant) => {
    const first = laterOf(terms.startDate, chinaDate(instant));
    return [first, addDays(first, 1)]
        .map((date) => ({ date, ...shiftOn(terms, date) }))
        .find(({ date, startAt }) => startAt > instant && date <= terms.endDate);
};

export const nextReminderAt = (terms, now) => {
    const shift = shiftAfter(terms, now + REMINDER_LEAD_MS);
    return shift ? shift.startAt - REMINDER_LEAD_MS : null;
};
