// Writes a draft's lines where nobody looks yet. A run points to the draft only when it is whole, so a
// function that dies here leaves nothing but scrap, which the sweep clears.
import { chinaDate, HOUR_MS } from '../../../domain/dates.js';
import { holdsOf } from '../../../domain/pay/jobHolds.js';
import { draftLineOf } from '../../../domain/pay/lines.js';
import { draftPathOf, totalsWith } from '../../../domain/pay/runs.js';
import { readWallet } from '../../wallet/ledger.js';
import { inLanes } from '../longWork.js';
import { addPart, writeLine } from '../runRecords.js';
import { withUnpaidTimesheets } from '../workRecords.js';
import { checkRunSize } from './selection.js';

const SCRAPPED_PER_SWEEP = 20;

export const periodOf = ({ periodStart, periodEnd, automatic }, { clock }) => ({
    periodStart,
    periodEnd,
    automatic,
    today: chinaDate(clock.now()),
    now: clock.now(),
});

// With the wages held, so that the confirmation can say how much comes out of the balance.
export const readPeriod = async (run, server) => ({
    ...periodOf(run, server),
    holds: holdsOf(await readWallet(server.db, run.employerId, server)),
});

// `load` turns each of `chunks` into { crews, previousLines }. Resolves to the `draftId` and the run's totals.
export const writeDraft = async (run, { chunks, load, selects = () => true }, server) => {
    const { db, clock } = server;
    const draft = { employerId: run.employerId, draftId: db.collection('drafts').doc().id };
    const [period] = await Promise.all([
        readPeriod(run, server),
        db.doc(draftPathOf(draft)).create({ scrapAt: clock.now() + HOUR_MS }),
    ]);

    let totals = totalsWith({}, []);
    await inLanes(chunks, async (chunk) => {
        const { crews, previousLines = [] } = await load(chunk);
        const lineFor = (crew, timesheets, index) => {
            const line = draftLineOf(crew, timesheets, period, previousLines[index]);
            return selects({ crew, timesheets, line }) && line;
        };
        const lines = (await withUnpaidTimesheets(db, crews, lineFor, server)).filter(Boolean);
        totals = totalsWith(totals, lines);
        checkRunSize(totals.lineCount);
        if (lines.length > 0) {
            const batch = db.batch();
            lines.forEach((line) => writeLine(batch, draft, line, server));
            const workerIds = lines.map(({ workerId }) => workerId);
            addPart(batch, draft, workerIds, server);
            await batch.commit();
        }
    });
    return { draftId: draft.draftId, ...totals };
};

export const keepDraft = (transaction, run, { db }) =>
    transaction.update(db.doc(draftPathOf(run)), { scrapAt: null });

export const scrapDraft = (transaction, run, { db, clock }) =>
    transaction.update(db.doc(draftPathOf(run)), { scrapAt: clock.now() });

export const clearScrappedDrafts = async ({ db, clock }) => {
    const { docs } = await db
        .collectionGroup('drafts')
        .where('scrapAt', '<=', clock.now())
        .limit(SCRAPPED_PER_SWEEP)
        .get();
    for (const { ref } of docs) {
        await db.recursiveDelete(ref);
    }
};
