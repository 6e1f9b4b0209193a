// Turns the times of day that someone picked for a shift into instants.
import { addDays, chinaDate, chinaInstant, chinaTime, MINUTE_MS } from '../dates.js';
import { shiftLengthOf } from '../jobs/shiftHours.js';
import { LONGEST_SHIFT_MS } from './suspicion.js';
import { NIGHT_ENDS } from './workDate.js';

export const clockTimesOf = ({ inAt, outAt }) => ({
    inAt: inAt ? chinaTime(inAt) : undefined,
    outAt: outAt && outAt !== inAt ? chinaTime(outAt) : undefined,
});

// The contract's hours stand in for missing times, but give no end to someone who came after they were over.
export const withUsualHours = (known, { shiftStart, shiftEnd } = {}) => {
    const inAt = known.inAt ?? shiftStart;
    const outAt = known.outAt ?? shiftEnd;
    const likely = inAt && outAt && shiftLengthOf({ shiftStart: inAt, shiftEnd: outAt }) <= LONGEST_SHIFT_MS;
    return likely ? { inAt, outAt } : known;
};

// A picker has no seconds. A minute that holds a punch means that punch, so that an untouched time does
// not move, and a shift can start in the minute in which another ended.
const exactly = (minute, punches) => punches.find((at) => at >= minute && at < minute + MINUTE_MS) ?? minute;

// An end before the start is next morning. `shift` is the one being changed, if any.
export const instantsOf = ({ inAt: start, outAt: end }, { date, shift, others = [] }) => {
    const startDate = shift?.inAt && start < NIGHT_ENDS ? chinaDate(shift.inAt) : date;
    const nextMorning = start ? end < start : shift?.outAt && chinaDate(shift.outAt) > date;
    const endDate = nextMorning ? addDays(startDate, 1) : startDate;
    return {
        inAt:
            start &&
            exactly(chinaInstant(startDate, start), [shift?.inAt, ...others.map(({ outAt }) => outAt)]),
        outAt: end && exactly(chinaInstant(endDate, end), [shift?.outAt]),
    };
};
