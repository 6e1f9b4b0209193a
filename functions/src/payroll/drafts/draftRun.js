// Making, refreshing and discarding a draft run.
import { CARRIED_FIELDS } from '../../../domain/pay/lines.js';
import { refuse } from '../../../domain/refusal.js';
import { readDoc } from '../../core/documents.js';
import { withoutLocks } from '../../core/withoutLocks.js';
import { betweenConfirms } from '../confirming/turns.js';
import { readLines, readOwnDraft, readParts, runRefOf } from '../runRecords.js';
import { readCrews } from '../workRecords.js';
import { selectionOf } from './selection.js';
import { keepDraft, periodOf, scrapDraft, writeDraft } from './writeDraft.js';

const newRun = (
    { employerId, periodStart, periodEnd, siteId = null, workerIds, automatic = false },
    { clock },
) => ({
    employerId,
    periodStart,
    periodEnd,
    selection: workerIds ? 'chosen' : siteId ? 'site' : 'all',
    siteId,
    automatic,
    status: 'draft',
    revision: 1,
    createdAt: clock.now(),
    confirmedAt: null,
    paidCount: 0,
    paidFen: 0,
    failedCount: 0,
});

// `order` is a `draftInput` with the `employerId` and the new `runId`. A repeat returns the same run.
export const draftRun = async (order, server) => {
    const { db } = server;
    if (order.periodStart > periodOf(order, server).today) {
        refuse('period-ahead', { field: 'periodStart' });
    }
    const ref = runRefOf(order.runId, server);
    const repeated = await readDoc(db, ref);
    if (repeated) {
        return repeated;
    }
    const run = {
        ...newRun(order, server),
        ...(await writeDraft(order, selectionOf(order, server), server)),
    };
    return withoutLocks(db, async (transaction) => {
        const raced = await readDoc(transaction, ref);
        if (!raced) {
            transaction.create(ref, run);
            keepDraft(transaction, run, server);
        }
        return raced ?? { ...run, id: ref.id };
    });
};

// Works the same workers' lines out afresh, and keeps the edits.
export const refreshRun = async (target, server) => {
    const run = await readOwnDraft(server.db, target, server);
    const load = async ({ workerIds }) => {
        const [crews, previousLines] = await Promise.all([
            readCrews(server.db, run.employerId, workerIds, server),
            readLines(run, workerIds, CARRIED_FIELDS, server),
        ]);
        return { crews, previousLines };
    };
    const fresh = await writeDraft(run, { chunks: await readParts(run, 'drafted', server), load }, server);

    const refreshed = await betweenConfirms(run.employerId, server, async (transaction) => {
        const current = await readOwnDraft(transaction, target, server);
        if (current.revision !== run.revision) {
            return current.draftId === run.draftId ? null : current;
        }
        const changes = { ...fresh, revision: run.revision + 1 };
        transaction.update(runRefOf(run.id, server), changes);
        scrapDraft(transaction, run, server);
        keepDraft(transaction, { ...run, ...changes }, server);
        return { ...run, ...changes };
    });
    // A line was edited meanwhile, and that edit must not be lost.
    return refreshed ?? refreshRun(target, server);
};

export const discardRun = (target, server) =>
    betweenConfirms(target.employerId, server, async (transaction) => {
        const ref = runRefOf(target.runId, server);
        // A repeat finds the run gone, and another company's run looks the same.
        if ((await readDoc(transaction, ref))?.employerId === target.employerId) {
            scrapDraft(transaction, await readOwnDraft(transaction, target, server), server);
            transaction.delete(ref);
        }
        return {};
    });
