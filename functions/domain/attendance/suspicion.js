// Why a punch is suspect, and when its shift is held back from pay.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../dates.js';

export const WORST_ACCURACY_M = 100;
export const LONGEST_SHIFT_MS = 16 * HOUR_MS;
const LATE_MS = 10 * MINUTE_MS;
const AHEAD_MS = 2 * MINUTE_MS;
const HELD_WHEN_LATE_MS = 3 * DAY_MS;

export const hasLapsed = ({ inAt }, at) => at - inAt > LONGEST_SHIFT_MS;

// `lateMs` is how long after the phone's time the punch arrived.
const DOUBTS = {
    accuracy: ({ accuracyM }) => accuracyM > WORST_ACCURACY_M,
    mocked: ({ mocked }) => mocked,
    late: ({ lateMs }) => lateMs > LATE_MS,
    clock: ({ lateMs }) => -lateMs > AHEAD_MS,
    'too-long': ({ lapsed }) => lapsed,
};

export const suspicionOf = (facts) => {
    const reasons = Object.keys(DOUBTS).filter((reason) => DOUBTS[reason](facts));
    return {
        status: reasons.length > 0 ? 'suspect' : 'ok',
        reasons,
        held: facts.lapsed || facts.lateMs > HELD_WHEN_LATE_MS,
    };
};
