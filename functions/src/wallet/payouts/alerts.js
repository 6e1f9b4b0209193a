// Who hears of a payout's step. "Paid" is said once, when the money has arrived.
import { addAlert, dropAlert } from '../../alerts/addAlert.js';

const alertsOf = ({ id, runId, employerId, workerId, workerName, companyName, amountFen }) => {
    const facts = { [runId ? 'payslipId' : 'advanceId']: id, amountFen };
    const toWorker = (kind) => ({ to: workerId, kind, key: id, params: { ...facts, companyName } });
    // The employer hears of a run as a whole, when it ends.
    if (runId) {
        return { paid: toWorker('wages-paid'), failed: [toWorker('wages-failed')] };
    }
    const toEmployer = { to: employerId, kind: 'advance-unsent', key: id, params: { ...facts, workerName } };
    return { paid: toWorker('advance-paid'), failed: [toWorker('advance-failed'), toEmployer] };
};

export const alertOfStep = (transaction, { before, payout }, server) => {
    const { status, failure } = payout;
    const { paid, failed } = alertsOf(payout);
    if (before.status === 'failed') {
        failed.forEach((alert) => dropAlert(transaction, alert, server));
    }
    if (status === 'failed') {
        failed.forEach((alert) =>
            addAlert(transaction, { ...alert, params: { ...alert.params, failure }, urgent: true }, server),
        );
    }
    if (status === 'paid') {
        addAlert(transaction, paid, server);
    }
};
