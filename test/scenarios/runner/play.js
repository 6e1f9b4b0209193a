// Plays one scenario in a world of its own. A verb acts, and may return a function that reads its
// result, which is called once no payout is pending.
import { settled } from '../../../dev/actors/money.js';
import { startWorld } from '../../../dev/world/world.js';
import { stopNotingIndexes } from '../../support/indexes/usedIndexes.js';
import { Refusal } from '../../../functions/domain/refusal.js';
import { differences } from './differences.js';
import { moveClock, setStage } from './stage.js';
import { MONEY_VERBS } from './verbs/money.js';
import { WORK_VERBS } from './verbs/work.js';

const VERBS = { ...WORK_VERBS, ...MONEY_VERBS };

const send = async (stage, { do: verb, at, times, expect, label, ...keys }) => {
    try {
        return await VERBS[verb](stage, keys);
    } catch (error) {
        if (!(error instanceof Refusal)) {
            throw error;
        }
        return () => ({ refused: error.reason, ...error.details });
    }
};

const requestsOf = (step) =>
    Array.from({ length: step.times ?? 1 }).flatMap(() => step.steps?.flatMap(requestsOf) ?? step);

const playStep = async (stage, step) => {
    const requests = requestsOf(step);
    for (const { at } of [step, ...requests].filter(({ at }) => at !== undefined)) {
        moveClock(stage.world, at);
    }
    const [readResult] = await Promise.all(requests.map((request) => send(stage, request)));
    await settled(stage.world);
    const raced = step.steps || step.times;
    return raced ? [] : differences(step.expect, await readResult?.());
};

const messagesOf = (error) => error.errors?.flatMap(messagesOf) ?? [error.message];

const playIn = async (world, { scenario, where }) => {
    let place = `${where}, before the first step`;
    try {
        const stage = await setStage(world, scenario);
        for (const step of scenario.steps) {
            place = step.label;
            const faults = await playStep(stage, step);
            if (faults.length > 0) {
                return [place, ...faults];
            }
        }
        return [];
    } catch (error) {
        return [place, ...messagesOf(error)];
    }
};

// Resolves to the lines that say what went wrong; none if it passed.
export const play = async (entry) => {
    const world = await startWorld();
    const faults = await playIn(world, entry);
    return [...faults, ...(await stopNotingIndexes(world).then(() => [], messagesOf))];
};
