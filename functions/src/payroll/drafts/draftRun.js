// Making, refreshing and discarding a draft run.
import { refuse } from '../../../domain/refusal.js';
import { readDoc } from '../../core/documents.js';
import { withoutLocks } from '../../core/withoutLocks.js';
import { betweenConfirms } from '../confirming/turns.js';
import { readOwnDraft, runRefOf } from '../runRecords.js';
import { reselectionOf, selectionOf } from './selection.js';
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
        refuse('invalid', { fields: { periodStart: { reason: 'period-ahead' } } });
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

// Works the lines out afresh, and keeps the edits.
export const refreshRun = async (target, server) => {
    const run = await readOwnDraft(server.db, target, server);
    const fresh = await writeDraft(run, await reselectionOf(run, server), server);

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
