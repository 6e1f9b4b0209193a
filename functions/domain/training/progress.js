// A worker's progress in one lesson. `spans` are the stretches really played, in milliseconds.
import { sumOf } from '../numbers.js';

export const COMPLETE_PERCENT = 90;

const MOST_SPANS = 100;

// Players report about twice a second, so a longer step is a jump.
const LONGEST_STEP_S = 3;

export const progressIdOf = (workerId, lessonId) => `${workerId}_${lessonId}`;

const lengthOf = ({ from, to }) => to - from;

const inOrder = (spans) => [...spans].sort((one, other) => one.from - other.from);

const joined = (spans) => {
    const apart = [];
    for (const { from, to } of inOrder(spans)) {
        const last = apart.at(-1);
        if (last && from <= last.to) {
            last.to = Math.max(last.to, to);
        } else {
            apart.push({ from, to });
        }
    }
    return inOrder(apart.sort((one, other) => lengthOf(other) - lengthOf(one)).slice(0, MOST_SPANS));
};

// The progress made between two of the player's reports, { positionS, playing }, or null for none.
// Only this moves the saved position, so the 0 that a player reports as it opens cannot.
export const progressBetween = (last, next, playedAt) => {
    const stepS = next.positionS - last?.positionS;
    if (!(stepS > 0 && stepS <= LONGEST_STEP_S && (last.playing || next.playing))) {
        return null;
    }
    const [from, to] = [last, next].map(({ positionS }) => Math.round(positionS * 1000));
    return { spans: [{ from, to }], positionS: Math.floor(next.positionS), playedAt };
};

// Records from any phone, in any order and any number of times, add up to the same time played.
export const combinedProgress = (durationS, ...maybeRecords) => {
    const records = [{ spans: [], positionS: 0, playedAt: 0 }, ...maybeRecords.filter(Boolean)];
    const latest = records.reduce((one, other) => (other.playedAt >= one.playedAt ? other : one));
    const spans = joined(records.flatMap((record) => record.spans));
    const playedMs = sumOf(spans, lengthOf);
    return {
        spans,
        playedMs,
        positionS: Math.min(latest.positionS, durationS),
        playedAt: latest.playedAt,
        completed:
            records.some(({ completed }) => completed) || playedMs >= durationS * 10 * COMPLETE_PERCENT,
    };
};

export const playedPercentOf = (durationS, { playedMs }) =>
    Math.min(Math.floor(playedMs / durationS / 10), 100);

// A lesson left at its end starts over if it is complete, and otherwise at the first stretch that was skipped.
export const resumePointOf = (durationS, { positionS, completed, spans: [first] }) => {
    if (positionS < durationS - 1) {
        return positionS;
    }
    return !completed && first?.from < 1000 ? Math.floor(first.to / 1000) : 0;
};
