// Gives a run its outcome once no payout is pending, and tells the employer.
import { confirmedStatusOf } from '../../domain/pay/runs.js';
import { addAlert, dropAlert } from '../alerts/addAlert.js';
import { readDoc } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { runRefOf } from './runRecords.js';

const tellEmployer = (transaction, run, server) => {
    const { id: runId, employerId, count, totalFen, failedCount, automatic } = run;
    const alert = (kind, params) => ({ to: employerId, kind, key: runId, params: { runId, ...params } });
    const failed = alert('run-failed', { count: failedCount });
    if (failedCount > 0) {
        addAlert(transaction, { ...failed, urgent: true }, server);
        return;
    }
    dropAlert(transaction, failed, server);
    // Pay at check-out makes many runs a day, and only their failures are news.
    if (!automatic) {
        addAlert(transaction, alert('run-paid', { count, amountFen: totalFen }), server);
    }
};

// Resolves to whether the run has ended.
export const closeRun = (runId, server) =>
    withoutLocks(server.db, async (transaction) => {
        const ref = runRefOf(runId, server);
        const run = await readDoc(transaction, ref);
        const status = confirmedStatusOf(run);
        if (status !== run.status) {
            transaction.update(ref, { status });
            tellEmployer(transaction, run, server);
        }
        return status !== 'paying';
    });
