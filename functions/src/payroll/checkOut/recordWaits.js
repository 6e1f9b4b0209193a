// Takes the mark off workers who have nothing more to be paid now, and tells both sides why a day waits.
import { waitingFieldsFor } from '../../../domain/pay/checkOutPay.js';
import { addAlert, alertRefOf } from '../../alerts/addAlert.js';
import { readDocs } from '../../core/documents.js';
import { betweenConfirms } from '../confirming/turns.js';
import { readCrews } from '../workRecords.js';
import { sortDays } from './sortDays.js';
import { newWaitsOf, tellWorkerOfWaits } from './waitAlerts.js';

// Once for each date and reason, however many workers it is true of.
const tellEmployer = async (transaction, employerId, days, server) => {
    const byKey = new Map(days.map(({ date, reason }) => [`${date} ${reason}`, { date, cause: reason }]));
    const alerts = Array.from(byKey, ([key, params]) => ({
        to: employerId,
        kind: 'pay-needs-you',
        key,
        params,
    }));
    const told = await readDocs(
        server.db,
        alerts.map((alert) => alertRefOf(server.db, alert)),
    );
    alerts.filter((_, index) => !told[index]).forEach((alert) => addAlert(transaction, alert, server));
};

// Between confirms, since work that a confirm has claimed looks paid and may yet be released.
export const recordWaits = (employerId, workerIds, server) =>
    betweenConfirms(employerId, server, async (transaction) => {
        const workers = await sortDays(
            transaction,
            await readCrews(transaction, employerId, workerIds, server),
            server,
        );
        await tellEmployer(transaction, employerId, workers.flatMap(newWaitsOf), server);
        for (const worker of workers) {
            tellWorkerOfWaits(transaction, worker, server);
            transaction.update(server.db.doc(`crew/${worker.crew.id}`), {
                payDue: worker.payDate !== null,
                ...waitingFieldsFor(worker.waiting),
            });
        }
    });
