// The scheduled job: resumes unfinished work and handles what lapses.
import { areas } from '../areas.js';

// One sweep's failure must not hold up another's wages.
export const runUpkeep = async (server) => {
    const sweeps = Object.values(areas).flatMap((area) => area.sweeps ?? []);
    const outcomes = await Promise.allSettled(sweeps.map((sweep) => sweep(server)));
    const errors = outcomes.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
    if (errors.length > 0) {
        throw new AggregateError(errors, errors.map(({ stack }) => stack).join('\n'));
    }
};
