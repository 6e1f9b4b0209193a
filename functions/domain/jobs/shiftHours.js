// The working hours of a job or a contract. An end at or before the start is on the next day.
import { addDays, chinaInstant } from '../dates.js';

const ANY_DATE = '2000-01-01';

export const shiftOn = ({ shiftStart, shiftEnd }, date) => ({
    startAt: chinaInstant(date, shiftStart),
    endAt: chinaInstant(shiftEnd > shiftStart ? date : addDays(date, 1), shiftEnd),
});

export const shiftLengthOf = (hours) => {
    const { startAt, endAt } = shiftOn(hours, ANY_DATE);
    return endAt - startAt;
};
