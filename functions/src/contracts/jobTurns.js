// Every booking and signing changes its job's counts, and a whole crew may come at once. So each instance
// runs the calls that wait for a job side by side, as one round that writes the job once.
import { readDoc } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';

const CALLS_PER_ROUND = 50;

const queuesByServer = new WeakMap();

class Overtaken extends Error {}

export const startAfresh = () => {
    throw new Overtaken();
};

// A call's writes join the round's only once it can no longer be refused.
const play = async (work, { transaction, job, jobChanges }) => {
    const writes = [];
    let changesTo;
    const own = { ...transaction, changeJob: (change) => (changesTo = change) };
    for (const kind of ['create', 'set', 'update', 'delete']) {
        own[kind] = (...write) => writes.push(() => transaction[kind](...write));
    }
    const result = await work(own, job);
    Object.assign(jobChanges, changesTo?.({ ...job, ...jobChanges }));
    writes.forEach((write) => write());
    return result;
};

const playRound = (calls, jobId, { db }) =>
    withoutLocks(db, async (transaction) => {
        const ref = db.doc(`jobs/${jobId}`);
        const round = { transaction, job: await readDoc(transaction, ref), jobChanges: {} };
        transaction.mayChange(ref);
        const outcomes = calls.map(({ work }) => play(work, round));
        await Promise.allSettled(outcomes);
        if (Object.keys(round.jobChanges).length > 0) {
            transaction.update(ref, round.jobChanges);
        }
        return outcomes;
    });

// Two calls about one worker would write the same documents, so the second waits for a later round.
const takeRound = (queue) => {
    const byWorker = new Map();
    for (const call of queue) {
        if (byWorker.size < CALLS_PER_ROUND && !byWorker.has(call.workerId)) {
            byWorker.set(call.workerId, call);
            queue.delete(call);
        }
    }
    return [...byWorker.values()];
};

const workOff = async (queues, jobId, server) => {
    while (queues.get(jobId).size > 0) {
        const calls = takeRound(queues.get(jobId));
        const round = playRound(calls, jobId, server);
        calls.forEach(({ answer }, index) => answer(round.then((outcomes) => outcomes[index])));
        await Promise.allSettled([round]);
    }
    queues.delete(jobId);
};

// `work` gets the transaction of withoutLocks, and the job (or null) as the round found it. It writes only
// what is about its own worker, and changes the job by `transaction.changeJob((latest) => fields)`, where
// `latest` has the changes of the round so far. That function may still refuse, or call `startAfresh` if
// those changes have outdated the work.
export const inTurnOnJob = ({ jobId, workerId }, server, work) =>
    new Promise((answer) => {
        const queues = queuesByServer.get(server) ?? new Map();
        queuesByServer.set(server, queues);
        const call = { workerId, work, answer };
        if (queues.has(jobId)) {
            queues.get(jobId).add(call);
        } else {
            workOff(queues.set(jobId, new Set([call])), jobId, server);
        }
    }).catch((error) =>
        error instanceof Overtaken ? inTurnOnJob({ jobId, workerId }, server, work) : Promise.reject(error),
    );
