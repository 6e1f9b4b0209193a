// A seeker, verified or not yet, enters a crew code and gets a pass to its job.
import { chinaDate } from '../../domain/dates.js';
import { LIMITS } from '../../domain/limits.js';
import { refuse } from '../../domain/refusal.js';
import { crewCodeInput } from '../../domain/schemas/dayWork.js';
import { countToday, dailyCounterOf } from '../core/dailyCounters.js';
import { rowsOf } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { readOpenJob } from '../hiring/newApplication.js';
import { withCode } from './crewCodes.js';
import { holdsPass, newPass, passRefOf } from './passes.js';

// A right try writes the counter too, so that guesses sent all at once cannot slip past the limit.
const lookUp = (code, seekerId, server) =>
    withoutLocks(server.db, async (transaction) => {
        const date = chinaDate(server.clock.now());
        const [counter] = await transaction.getAll(dailyCounterOf(server.db, seekerId, 'wrongCrewCodes'));
        const wrong = countToday(counter, date);
        if (wrong >= LIMITS.wrongCrewCodesPerDay) {
            refuse('crew-codes-used-up');
        }
        const [found] = rowsOf(await withCode(code, server).get());
        transaction.set(counter.ref, { date, count: found ? wrong : wrong + 1 });
        return found;
    });

export const enterCode = {
    who: 'seeker',
    input: crewCodeInput,
    async run({ input: { code }, caller: { uid: seekerId } }, server) {
        const { jobId } =
            (await lookUp(code, seekerId, server)) ?? refuse('crew-code-unknown', { field: 'code' });
        const job = await readOpenJob(server.db, jobId, server);
        if (!(await holdsPass(jobId, seekerId, server))) {
            await passRefOf(jobId, seekerId, server).set(newPass({ job, seekerId, code }, server));
        }
        return { jobId };
    },
};
