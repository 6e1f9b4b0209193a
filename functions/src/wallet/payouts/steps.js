// The state machine that payslips and advances share. A step commits with all that follows from it:
// the ledger, the payslip or advance, and the alerts.
//
//   pending → paid or failed
//   failed  → pending (retried), stopped, or paid (paid-outside)
//   stopped → pending (resumed) or paid (paid-outside); its status is still 'failed'
import { sumOf } from '../../../domain/numbers.js';
import { STOPPED } from '../../../domain/pay/payoutAccount.js';
import { readDoc } from '../../core/documents.js';
import { followRunPayouts } from '../../payroll/followPayouts.js';
import { followAdvancePayout } from '../advances/followPayout.js';
import { moveMoney, readWallet } from '../ledger.js';
import { alertOfStep } from './alerts.js';
import { storedProgressOf } from './attempts.js';

const STARTS_FROM = {
    paid: ['pending'],
    failed: ['pending'],
    retried: ['failed'],
    stopped: ['failed'],
    resumed: [STOPPED],
    'paid-outside': ['failed', STOPPED],
};

const LEDGER_KINDS = { paid: 'payout', 'paid-outside': 'paid-outside' };

export const canStep = ({ status, failure }, event) =>
    STARTS_FROM[event].includes(failure === STOPPED ? STOPPED : status);

const causeOf = (payouts) => {
    const [{ id, runId, period, workerName }] = payouts;
    if (!runId) {
        return { advanceId: id, workerName };
    }
    return {
        runId,
        ...period,
        count: payouts.length,
        ...(payouts.length === 1 && { payslipId: id, workerName }),
    };
};

const enterInLedger = (transaction, wallet, kind, payouts, server) => {
    const payoutIds = payouts.map(({ id }) => id);
    const amountFen = sumOf(payouts, (payout) => payout.amountFen);
    moveMoney(
        transaction,
        wallet,
        { kind, key: payoutIds[0], amountFen, payoutIds, ...causeOf(payouts) },
        server,
    );
};

// `steps` are { payout, event, by, changes }, for payouts of one run or for one advance, as this transaction
// read them. It must not have written yet.
export const takeSteps = async (transaction, steps, server) => {
    const { db } = server;
    const [{ payout: first }] = steps;
    const advance = first.runId ? null : await readDoc(transaction, db.doc(`advances/${first.id}`));
    const wallet = steps.some(({ event }) => event === 'paid-outside')
        ? await readWallet(transaction, first.employerId, server)
        : { id: first.employerId };

    const taken = steps.map(({ payout, event, by, changes }) => {
        const after = { ...payout, ...changes };
        transaction.update(db.doc(`payouts/${payout.id}`), storedProgressOf(after));
        return { event, by, before: payout, payout: after };
    });
    for (const [event, kind] of Object.entries(LEDGER_KINDS)) {
        const payouts = taken.filter((step) => step.event === event).map(({ payout }) => payout);
        if (payouts.length > 0) {
            enterInLedger(transaction, wallet, kind, payouts, server);
        }
    }
    if (advance) {
        followAdvancePayout(transaction, advance, taken[0], server);
    } else {
        followRunPayouts(transaction, first.runId, taken, server);
    }
    const now = server.clock.now();
    const atOneTime = { db, clock: { now: () => now } };
    taken.forEach((step) => alertOfStep(transaction, step, atOneTime));
};
