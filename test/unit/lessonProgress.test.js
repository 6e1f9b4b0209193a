import { test } from 'node:test';
import { expect } from 'expect';
import {
    combinedProgress,
    progressBetween,
    resumePointOf,
} from '../../functions/domain/training/progress.js';
import { fc, forAll } from '../support/property.js';

const DURATION_S = 600;

// A player's reports, twice a second.
const playing = (fromS, toS, changes) =>
    Array.from({ length: 2 * (toS - fromS) + 1 }, (_, step) => ({
        positionS: fromS + step / 2,
        playing: true,
        ...changes,
    }));

const after = (reports, saved) =>
    combinedProgress(
        DURATION_S,
        saved,
        ...reports.map((report, index) => progressBetween(reports[index - 1], report, 1)),
    );

test('a lesson reopened at 300 s stays there when the player first reports 0', () => {
    const saved = after(playing(0, 300));
    const reopened = after([...playing(0, 0), ...playing(0, 0), ...playing(300, 300)], saved);
    expect(resumePointOf(DURATION_S, after(playing(0, 0), saved))).toBe(300);
    expect(reopened).toMatchObject({ positionS: 300, playedMs: 300_000 });
});

for (const [name, reports, completed, resumesAt] of [
    ['10 s, then a jump to the end', [...playing(0, 10), ...playing(599, 600)], false, 10],
    ['a second short of 90%', playing(0, 539), false, 539],
    ['exactly 90%', playing(0, 540), true, 540],
    ['all of it', playing(0, 600), true, 0],
    ['the first half twice', [...playing(0, 300), ...playing(0, 300)], false, 300],
    ['the second half, then the first', [...playing(300, 600), ...playing(0, 300)], true, 300],
    ['only the second half', playing(300, 600), false, 0],
    ['dragged slowly through while paused', playing(0, 600, { playing: false }), false, 0],
    ['positions that are not numbers', playing(0, 5, { positionS: NaN }), false, 0],
]) {
    test(`${name}: ${completed ? 'complete' : 'not complete'}, and resumes at ${resumesAt} s`, () => {
        const progress = after(reports);
        expect([progress.completed, resumePointOf(DURATION_S, progress)]).toEqual([completed, resumesAt]);
    });
}

test('the phone that played last sets the position, whichever is heard last', () => {
    const [early, late] = [20, 90].map((positionS) => ({ spans: [], positionS, playedAt: positionS }));
    expect(combinedProgress(DURATION_S, late, early).positionS).toBe(90);
});

test('endless skipping keeps the record small, and keeps its longest stretch', () => {
    const skips = Array.from({ length: 120 }, (_, index) => playing(index * 4.5, index * 4.5 + 0.5));
    const { spans } = after([...skips.flat(), ...playing(550, 600)]);
    expect([spans.length, spans.at(-1)]).toEqual([100, { from: 550_000, to: 600_000 }]);
});

test('each second counts once, in any order and however often records are repeated', () => {
    forAll(
        fc.array(fc.tuple(fc.nat(500), fc.integer({ min: 1, max: 100 })), { maxLength: 30 }),
        (stretches) => {
            const seconds = new Set(
                stretches.flatMap(([from, length]) => Array.from({ length }, (_, step) => from + step)),
            );
            const records = stretches.map(([from, length]) => ({
                spans: [{ from: 1000 * from, to: 1000 * (from + length) }],
                positionS: from,
                playedAt: 1,
            }));
            const oneByOne = [...records, ...records].reduceRight(
                (sum, record) => combinedProgress(DURATION_S, sum, record),
                after([]),
            );
            expect(oneByOne).toMatchObject({ playedMs: 1000 * seconds.size, completed: seconds.size >= 540 });
        },
    );
});
