// Shifts as punches make them, and how they lie among each other.
import { MINUTE_MS } from '../dates.js';
import { sumOf } from '../numbers.js';
import { awaitsReview, standingOf } from './standing.js';
import { hasLapsed, LONGEST_SHIFT_MS } from './suspicion.js';

const SHORT_SHIFT_MS = 30 * MINUTE_MS;

// A field is left out until it has something to say, since every punch and payroll reads a month of these.
export const newShift = ({ date, site, inAt, reasons = [], held = false }) => ({
    date,
    siteId: site?.id ?? null,
    siteName: site?.name ?? null,
    inAt,
    outAt: null,
    reasons,
    ...(held && { held }),
});

export const lengthOf = ({ inAt, outAt }) => (outAt === null ? 0 : outAt - inAt);

// A rejected shift and mere evidence leave their time free for another shift.
export const takesTime = (shift) => !['rejected', 'evidence'].includes(standingOf(shift));

export const timeWorkedIn = (shifts) => sumOf(shifts.filter(takesTime), lengthOf);

// How much of a shift's time others have taken. An open one may yet run until it lapses.
export const overlapOf = ({ id, inAt, outAt }, shifts) =>
    sumOf(
        shifts.filter((other) => other.id !== id && takesTime(other)),
        (other) => {
            const end = other.outAt ?? other.inAt + LONGEST_SHIFT_MS;
            return Math.max(0, Math.min(outAt, end) - Math.max(inAt, other.inAt));
        },
    );

export const closedBy = (shift, out, { others, sharedDevice }) => {
    const closed = {
        ...shift,
        outAt: out.at,
        reasons: [...new Set([...shift.reasons, ...out.reasons])],
        ...(out.held && { held: true }),
        ...(sharedDevice && { sharedDevice }),
    };
    // A lone check-in has no length, but it too can fall in entered time.
    const enteredMs = overlapOf({ ...closed, outAt: Math.max(out.at, shift.inAt + 1) }, others);
    return enteredMs === 0
        ? closed
        : { ...closed, evidence: true, beyondEntered: lengthOf(closed) - enteredMs >= SHORT_SHIFT_MS };
};

// Whether a queued check-out shows that its worker stayed well past the end that the employer entered.
export const outlasts = (out, shift) =>
    shift.verdict === 'approve' && !shift.payslipId && out.at - shift.outAt >= SHORT_SHIFT_MS;

// `standingOf`, for people: an open shift becomes 'lapsed' by time alone.
export const standingAt = (shift, now) =>
    shift.outAt === null && hasLapsed(shift, now) ? 'lapsed' : standingOf(shift);

export const lacksCheckOut = (shift, now) => ['missed', 'lapsed'].includes(standingAt(shift, now));

// A shift waits too, until the next decision, when its punches show more time than the employer entered.
export const awaitsDecision = (shift) =>
    awaitsReview(shift) || Boolean(shift.beyondEntered && !shift.payslipId);

export const needsEmployer = (shift, now) => awaitsDecision(shift) || standingAt(shift, now) === 'lapsed';

// These have no effect on pay.
const NOTES = {
    short: (shift) =>
        ['ok', 'suspect', 'held'].includes(standingOf(shift)) && lengthOf(shift) < SHORT_SHIFT_MS,
    'shared-device': (shift) => shift.sharedDevice,
    'beyond-entered': (shift) => shift.beyondEntered,
};

export const anomaliesOf = (shift) => [
    ...shift.reasons,
    ...Object.keys(NOTES).filter((note) => NOTES[note](shift)),
];
