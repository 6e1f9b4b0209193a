// Gives many of a draft's lines the same addition or deduction.
import { LIMITS } from '../../../domain/limits.js';
import { totalled } from '../../../domain/pay/lines.js';
import { totalsWith } from '../../../domain/pay/runs.js';
import { refuse } from '../../../domain/refusal.js';
import { chunksOf, readDocs } from '../../core/documents.js';
import { betweenConfirms } from '../confirming/turns.js';
import { CHUNK_SIZE } from '../longWork.js';
import { lineRefOf, readOwnDraft, readParts, runRefOf, writeLine } from '../runRecords.js';
import { readCrews } from '../workRecords.js';

// It takes the place of an item of the same kind and reason, so a repeat adds nothing twice.
const withItem = (line, { list, item }) => ({
    ...line,
    [list]: [...line[list].filter(({ kind, reason }) => kind !== item.kind || reason !== item.reason), item],
});

const isSound = (line, list) =>
    line[list].length <= LIMITS.itemsPerPayslip &&
    line.otherDeductFen <= line.grossFen &&
    line.grossFen <= LIMITS.amountFen;

const addToChunk = (order, workerIds, server) =>
    betweenConfirms(order.employerId, server, async (transaction) => {
        const run = await readOwnDraft(transaction, order, server);
        const crews = await readCrews(transaction, order.employerId, workerIds, server);
        const before = await readDocs(
            transaction,
            workerIds.map((workerId) => lineRefOf(run, workerId, server)),
        );
        const after = before.map((line, index) =>
            totalled(withItem(line ?? refuse('not-found'), order), crews[index]),
        );
        const takesIt = (line, index) => isSound(after[index], order.list);

        after.filter(takesIt).forEach((line) => writeLine(transaction, run, line, server));
        transaction.update(runRefOf(run.id, server), {
            ...totalsWith(run, after.filter(takesIt), before.filter(takesIt)),
            revision: run.revision + 1,
        });
        return after.filter((line) => !isSound(line, order.list)).map(({ workerName }) => workerName);
    });

// Each chunk is a commit of its own, so a wrong id must be found before the first.
const checkAllLined = async (order, server) => {
    const parts = await betweenConfirms(order.employerId, server, async (transaction) =>
        readParts(await readOwnDraft(transaction, order, server), 'drafted', server),
    );
    const lined = new Set(parts.flatMap(({ workerIds }) => workerIds));
    if (!order.workerIds.every((workerId) => lined.has(workerId))) {
        refuse('not-found');
    }
};

// `leftOut` names those whose line cannot take the item.
export const addToLines = async (order, server) => {
    await checkAllLined(order, server);
    const leftOut = [];
    for (const workerIds of chunksOf([...new Set(order.workerIds)], CHUNK_SIZE)) {
        leftOut.push(...(await addToChunk(order, workerIds, server)));
    }
    return { leftOut };
};
