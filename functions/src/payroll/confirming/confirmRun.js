// Confirming is all or nothing: claim every part, then hold the total and queue the payouts in one
// commit. A refusal releases what was claimed. If the function dies, the sweep carries on from there.
import { holdsOf } from '../../../domain/pay/jobHolds.js';
import { Refusal, refuse } from '../../../domain/refusal.js';
import { addAlert } from '../../alerts/addAlert.js';
import { readDoc } from '../../core/documents.js';
import { readWallet } from '../../wallet/ledger.js';
import { inLanes, resumeEach } from '../longWork.js';
import { askForRecount } from '../record/dueRecord.js';
import { readOwnRun, readParts, runRefOf } from '../runRecords.js';
import { claimPart, releasePart } from './claim.js';
import { holdTotal } from './holdTotal.js';
import { inTurn, takeTurn, takeTurnOver, turnRefOf } from './turns.js';

const checkDraft = (run, { revision }) => {
    if (run.count === 0) {
        refuse('nothing-to-pay');
    }
    if (run.revision !== revision) {
        refuse('stale-draft');
    }
    if (run.flagCounts['over-deducted'] > 0) {
        refuse('deduction-too-large');
    }
};

const claimAll = async (turn, run, server) => {
    // No hold shrinks during a turn.
    const [parts, wallet] = await Promise.all([
        readParts(run, 'drafted', server),
        readWallet(server.db, run.employerId, server),
    ]);
    // Not thrown from a lane: claims under way must end before any is released.
    let failure = null;
    await inLanes(parts, async (part) => {
        if (!failure) {
            await claimPart(turn, run, part, holdsOf(wallet), server).catch((error) => (failure ??= error));
        }
    });
    if (failure) {
        throw failure;
    }
};

const endTurn = (turn, { released, alert }, server) =>
    inTurn(turn, server, async (transaction) => {
        if (released) {
            await askForRecount(transaction, turn, {}, server);
        }
        transaction.delete(turnRefOf(turn, server));
        if (alert) {
            addAlert(transaction, alert, server);
        }
    });

const confirmInTurn = async (turn, alertIfRefused, server) => {
    const run = await readDoc(server.db, runRefOf(turn.runId, server));
    // It was confirmed or discarded while this confirm waited.
    if (run?.status !== 'draft') {
        await endTurn(turn, {}, server);
        return run ?? refuse('not-found');
    }
    try {
        checkDraft(run, turn);
        await claimAll(turn, run, server);
        return await holdTotal(turn, run, server);
    } catch (error) {
        if (error instanceof Refusal) {
            const claimed = await readParts(run, 'claimed', server);
            await inLanes(claimed, (part) => releasePart(turn, run, part, server));
            await endTurn(
                turn,
                { released: claimed.length > 0, alert: !run.automatic && alertIfRefused },
                server,
            );
        }
        throw error;
    }
};

// `confirm` is { employerId, runId, revision }.
export const confirmRun = async (confirm, server) => {
    const run = await readOwnRun(server.db, confirm, server);
    return run.status === 'draft' ? confirmInTurn(await takeTurn(confirm, server), null, server) : run;
};

// Nobody is waiting for the answer any more, so a refusal becomes an alert.
const resumeConfirm = async (lapsed, server) => {
    const { employerId, runId } = lapsed;
    const alert = { to: employerId, kind: 'run-stopped', key: runId, params: { runId } };
    try {
        await confirmInTurn(await takeTurnOver(lapsed, server), alert, server);
    } catch (error) {
        if (!(error instanceof Refusal)) {
            throw error;
        }
    }
};

export const resumeConfirms = (server) => resumeEach('payrollTurns', resumeConfirm, server);
