// Takes the mark off workers who have nothing more to be paid now, and tells both sides why a day waits.
import { waitingDayOn, waitingDaysOf, waitingFieldsFor } from '../../../domain/pay/checkOutPay.js';
import { addAlert, alertRefOf, dropAlert } from '../../alerts/addAlert.js';
import { readDocs } from '../../core/documents.js';
import { betweenConfirms } from '../confirming/turns.js';
import { readCrews } from '../workRecords.js';
import { sortDays } from './sortDays.js';

const newsOf = ({ crew, waiting }) =>
    waiting.filter(({ date, reason }) => waitingDayOn(crew, date)?.reason !== reason);

const tellWorker = (transaction, { crew, waiting }, crewBefore, server) => {
    const alertOf = ({ date, reason }) => ({
        to: crew.workerId,
        kind: 'pay-waits',
        key: `${crew.id} ${date}`,
        params: { crewId: crew.id, companyName: crew.companyName, date, cause: reason },
    });
    // Paying a day takes it off the record, so only the earlier record shows that it waited.
    const waited = new Set([crewBefore, crew].flatMap(waitingDaysOf).map(({ date }) => date));
    waiting.forEach(({ date }) => waited.delete(date));
    waited.forEach((date) => dropAlert(transaction, alertOf({ date }), server));
    newsOf({ crew, waiting }).forEach((day) => addAlert(transaction, alertOf(day), server));
};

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
export const recordWaits = (employerId, crewsBefore, server) =>
    betweenConfirms(employerId, server, async (transaction) => {
        const before = new Map(crewsBefore.map((crew) => [crew.workerId, crew]));
        const workers = await sortDays(
            transaction,
            await readCrews(transaction, employerId, [...before.keys()], server),
            server,
        );
        await tellEmployer(transaction, employerId, workers.flatMap(newsOf), server);
        for (const worker of workers) {
            tellWorker(transaction, worker, before.get(worker.crew.workerId), server);
            transaction.update(server.db.doc(`crew/${worker.crew.id}`), {
                payDue: worker.payDate !== null,
                ...waitingFieldsFor(worker.waiting),
            });
        }
    });
