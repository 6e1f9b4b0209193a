// An employer's confirms take turns. Each commit of a confirm shows its turn's token, so once the
// sweep has taken a turn over, a function that was only slow can change nothing more.
import { randomUUID } from 'node:crypto';
import { GrpcStatus } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import { refuse } from '../../../domain/refusal.js';
import { readDocs } from '../../core/documents.js';
import { withoutLocks } from '../../core/withoutLocks.js';
import { leaseEnd } from '../longWork.js';

// About 25 seconds in all, which is less than the app waits for an answer.
const PATIENCE = {
    retries: 28,
    minTimeout: 50,
    maxTimeout: 1000,
    shouldRetry: ({ reason }) => reason === 'payroll-busy',
};

export const turnRefOf = ({ employerId }, { db }) => db.doc(`payrollTurns/${employerId}`);

const newTurn = ({ employerId, runId, revision }, server) => ({
    employerId,
    runId,
    revision,
    token: randomUUID(),
    resumeAt: leaseEnd(server),
});

export const takeTurn = (confirm, server) =>
    pRetry(async () => {
        const turn = newTurn(confirm, server);
        await turnRefOf(turn, server)
            .create(turn)
            .catch((error) =>
                error.code === GrpcStatus.ALREADY_EXISTS ? refuse('payroll-busy') : Promise.reject(error),
            );
        return turn;
    }, PATIENCE);

// Refuses unless the stored turn has this token. Resolves to the documents of `refs`, read in the same request.
export const showTurn = async (transaction, turn, server, ...refs) => {
    const [stored, ...found] = await readDocs(transaction, [turnRefOf(turn, server), ...refs]);
    return stored?.token === turn.token ? found : refuse('payroll-busy');
};

export const inTurn = (turn, server, work) =>
    withoutLocks(server.db, async (transaction) => {
        await showTurn(transaction, turn, server);
        return work(transaction);
    });

export const takeTurnOver = (lapsed, server) =>
    inTurn(lapsed, server, (transaction) => {
        const turn = newTurn(lapsed, server);
        transaction.set(turnRefOf(turn, server), turn);
        return turn;
    });

// A transaction for what a confirm relies on, or may have to put back: a draft, and what workers owe.
export const betweenConfirms = (employerId, server, work) =>
    pRetry(() => inTurn({ employerId, token: undefined }, server, work), PATIENCE);

// Keeps confirms out during work that reads more than one transaction can. If the function dies, the
// sweep finds a turn with no run, and ends it.
export const holdingTurn = async (employerId, server, work) => {
    const turn = await takeTurn({ employerId, runId: 'none', revision: null }, server);
    try {
        return await work(turn);
    } finally {
        await inTurn(turn, server, (transaction) => transaction.delete(turnRefOf(turn, server)));
    }
};
