// What the employer may decide about a shift. Punches never change: each decision is kept on the shift,
// and the latest stands. A decision is { id, at, reason }.
import { chinaDate, chinaTime, DAY_MS } from '../dates.js';
import { refuse, Refusal } from '../refusal.js';
import { newShift, overlapOf, takesTime } from './shifts.js';
import { standingOf } from './standing.js';
import { entriesOf } from './timesheet.js';
import { NIGHT_ENDS, workDateOf } from './workDate.js';

const MOST_DECISIONS = 20;

// The answer is `invalid`, and the cause goes beside the field.
const refuseField = (field, { reason }) => refuse('invalid', { fields: { [field]: { reason } } });

export const hasDecision = (entry, { id }) => (entry.decisions ?? []).some((made) => made.id === id);

export const withDecision = ({ decisions = [], ...entry }, decision) =>
    decisions.length < MOST_DECISIONS
        ? { ...entry, decisions: [...decisions, decision] }
        : refuse('too-many-decisions', { max: MOST_DECISIONS });

const APPROVED = { verdict: 'approve', evidence: false, beyondEntered: false };
const REJECTED = { verdict: 'reject', beyondEntered: false };

// Why a shift cannot be approved as it is, or null.
const obstacleToApproving = (shift, others) => {
    if (shift.outAt === null || (shift.reasons.includes('missed-out') && shift.outAt === shift.inAt)) {
        return new Refusal('shift-unended');
    }
    return overlapOf(shift, others) > 0 ? new Refusal('shift-overlap') : null;
};

export const canApprove = (sheet, shift) =>
    (standingOf(shift) !== 'ok' || shift.beyondEntered === true) &&
    !obstacleToApproving(shift, entriesOf(sheet, 'shifts'));

export const approved = (shift, decision, { others }) => {
    const obstacle = obstacleToApproving(shift, others);
    return obstacle
        ? refuseField('shifts', obstacle)
        : withDecision({ ...shift, ...APPROVED }, { ...decision, kind: 'approve' });
};

// Rejecting an open shift ends it where it began.
export const rejected = (shift, decision) => {
    const ending = shift.outAt === null && { outAt: shift.inAt, reasons: [...shift.reasons, 'missed-out'] };
    return withDecision({ ...shift, ...ending, ...REJECTED }, { ...decision, kind: 'reject' });
};

const TIME_CHECKS = {
    forwards: ({ inAt, outAt }) => outAt > inAt || refuseField('outAt', new Refusal('shift-backwards')),
    withinADay: ({ inAt, outAt }) =>
        outAt - inAt <= DAY_MS || refuseField('outAt', new Refusal('shift-over-a-day')),
    over: ({ outAt }, { now }) => outAt <= now || refuseField('outAt', new Refusal('shift-in-future')),
    alone: (shift, { others }) =>
        overlapOf(shift, others) === 0 || refuseField('outAt', new Refusal('shift-overlap')),
};

const entered = (shift, { inAt, outAt }, decision, others) => {
    const next = { ...shift, inAt, outAt, ...APPROVED };
    Object.values(TIME_CHECKS).forEach((check) => check(next, { others, now: decision.at }));
    return withDecision(next, { ...decision, inAt, outAt });
};

// A shift that was resumed after midnight may start in those small hours too.
const keepsWorkDate = (shift, inAt) =>
    chinaDate(inAt) === shift.date ||
    (chinaDate(inAt) === chinaDate(shift.inAt) && chinaTime(inAt) < NIGHT_ENDS);

export const corrected = (shift, { inAt = shift.inAt, outAt }, decision, { others }) =>
    keepsWorkDate(shift, inAt)
        ? entered(shift, { inAt, outAt }, { ...decision, kind: 'correct' }, others)
        : refuseField('inAt', new Refusal('shift-other-day'));

export const added = ({ id, site, inAt, outAt }, decision, { others }) => {
    const [before] = others
        .filter((other) => takesTime(other) && other.outAt !== null && other.outAt <= inAt)
        .sort((one, other) => other.outAt - one.outAt);
    const date = workDateOf(inAt, before && { at: before.outAt, date: before.date });
    const shift = { ...newShift({ date, site, inAt }), id };
    return entered(shift, { inAt, outAt }, { ...decision, kind: 'add' }, others);
};
