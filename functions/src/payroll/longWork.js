// How work that is too large for one commit is divided, and taken up again when its function dies.
import pMap, { pMapIterable } from 'p-map';
import { MINUTE_MS } from '../../domain/dates.js';
import { rowsOf } from '../core/documents.js';

export const CHUNK_SIZE = 100;

const LANES = 4;

export const LEASE_MS = 2 * MINUTE_MS;

const RESUMED = { perSweep: 500, atOnce: 20 };

export const inLanes = (items, work) => pMap(items, work, { concurrency: LANES });

export const aheadInLanes = (items, work) =>
    pMapIterable(items, work, { concurrency: LANES, backpressure: Infinity });

// Until then the sweep leaves the work to whoever has it. A lease saves effort; no result depends on it.
export const leaseEnd = ({ clock }) => clock.now() + LEASE_MS;

// One employer's failure must not hold up another's wages, so errors are thrown at the end.
export const resumeEach = async (path, resume, server) => {
    const due = server.db
        .collection(path)
        .where('resumeAt', '<=', server.clock.now())
        .limit(RESUMED.perSweep);
    await pMap(rowsOf(await due.get()), (work) => resume(work, server), {
        concurrency: RESUMED.atOnce,
        stopOnError: false,
    });
};
