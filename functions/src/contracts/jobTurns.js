// Every booking and signing changes its job's counts, and a whole crew may come at once. Each instance
// lets a job's calls take turns, so that they clash only with those of other instances.
import PQueue from 'p-queue';
import { withoutLocks } from '../core/withoutLocks.js';

const queuesByServer = new WeakMap();

// `work` gets the transaction of withoutLocks.
export const inTurnOnJob = (jobId, server, work) => {
    const queues = queuesByServer.get(server) ?? new Map();
    queuesByServer.set(server, queues);
    if (!queues.has(jobId)) {
        queues.set(
            jobId,
            new PQueue({ concurrency: 1 }).on('idle', () => queues.delete(jobId)),
        );
    }
    return queues.get(jobId).add(() => withoutLocks(server.db, work));
};
