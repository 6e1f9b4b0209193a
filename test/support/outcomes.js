// Ways to look at what a call or a rule did.
import { setTimeout as pause } from 'node:timers/promises';

const asFacts = (error) => {
    if (!error.reason) {
        throw error;
    }
    return { reason: error.reason, ...error.details };
};

// { reason, ...details } of the refusal that a promise ends in or a function throws; null if there is none.
export const refusalOf = (attempt) => {
    if (attempt.then) {
        return attempt.then(() => null, asFacts);
    }
    try {
        attempt();
        return null;
    } catch (error) {
        return asFacts(error);
    }
};

export const reasonOf = async (attempt) => (await refusalOf(attempt))?.reason;

// Repeats `check` until it stops throwing, for what a trigger does in its own time.
export const eventually = async (check, patienceMs = 60_000) => {
    const deadline = performance.now() + patienceMs;
    while (performance.now() < deadline) {
        try {
            return await check();
        } catch {
            await pause(50);
        }
    }
    return check();
};
