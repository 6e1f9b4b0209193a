// Who hears of a payout's step. "Paid" is said once, when the money has arrived.
import { STOPPED } from '../../../domain/pay/payoutAccount.js';
import { addAlert, dropAlert } from '../../alerts/addAlert.js';

const alertsOf = ({ id, runId, employerId, workerId, workerName, companyName, amountFen, outside }) => {
    const facts = { [runId ? 'payslipId' : 'advanceId']: id, amountFen };
    const toWorker = (kind) => ({ to: workerId, kind, key: id, params: { ...facts, companyName } });
    const how = outside ? 'paid-outside' : 'paid';
    // The employer hears of a run as a whole, when it ends.
    if (runId) {
        return { paid: toWorker(`wages-${how}`), failed: [toWorker('wages-failed')] };
    }
    const toEmployer = { to: employerId, kind: 'advance-unsent', key: id, params: { ...facts, workerName } };
    return { paid: toWorker(`advance-${how}`), failed: [toWorker('advance-failed'), toEmployer] };
};

export const alertOfStep = (transaction, { before, payout }, server) => {
    const { status, failure, workerId } = payout;
    const { paid, failed } = alertsOf(payout);
    // A stop is news to the worker alone, and asks nothing of them.
    const urgent = failure !== STOPPED;
    for (const alert of failed) {
        if (status === 'failed' && (urgent || alert.to === workerId)) {
            addAlert(transaction, { ...alert, params: { ...alert.params, failure }, urgent }, server);
        } else if (before.status === 'failed') {
            dropAlert(transaction, alert, server);
        }
    }
    if (status === 'paid') {
        addAlert(transaction, paid, server);
    }
};
