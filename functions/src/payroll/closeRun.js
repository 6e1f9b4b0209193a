// Gives a run its outcome once no payout is pending, and tells the employer.
import { confirmedStatusOf, retryCountOf } from '../../domain/pay/runs.js';
import { addAlert, dropAlert } from '../alerts/addAlert.js';
import { readDoc } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { runRefOf } from './runRecords.js';

const alertOf = ({ id: runId, employerId }, kind, params) => ({
    to: employerId,
    kind,
    key: runId,
    params: { runId, ...params },
});

const tellEmployer = (transaction, run, server) => {
    const { count, totalFen, failedCount, automatic } = run;
    if (retryCountOf(run) > 0) {
        addAlert(
            transaction,
            { ...alertOf(run, 'run-failed', { count: failedCount }), urgent: true },
            server,
        );
    }
    // Pay at check-out makes many runs a day, and only their failures are news.
    if (failedCount === 0 && !automatic) {
        addAlert(transaction, alertOf(run, 'run-paid', { count, amountFen: totalFen }), server);
    }
};

// Resolves to whether the run has ended.
export const closeRun = (runId, server) =>
    withoutLocks(server.db, async (transaction) => {
        const ref = runRefOf(runId, server);
        const run = await readDoc(transaction, ref);
        const status = confirmedStatusOf(run);
        if (status === 'paying') {
            return false;
        }
        if (status !== run.status) {
            transaction.update(ref, { status });
            tellEmployer(transaction, run, server);
        }
        if (retryCountOf(run) === 0) {
            dropAlert(transaction, alertOf(run, 'run-failed'), server);
        }
        return true;
    });
