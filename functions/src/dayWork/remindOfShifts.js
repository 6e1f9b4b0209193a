// Reminds booked workers of their next shift. A reminder that is late for its shift is dropped.
import { nextReminderAt, REMINDER_LEAD_MS, shiftAfter } from '../../domain/dayWork/reminders.js';
import { addAlert } from '../alerts/addAlert.js';
import { pagesOf, readDocs } from '../core/documents.js';

const PAGE_ROWS = 200;

export const remindOfShifts = async (server) => {
    const { db, clock } = server;
    const now = clock.now();
    const due = db.collection('employments').where('remindAt', '<=', now).orderBy('remindAt');
    for await (const employments of pagesOf(due, PAGE_ROWS)) {
        const refs = employments.map(({ id }) => db.doc(`contracts/${id}`));
        const contracts = await readDocs(db, refs, ['companyName', 'values.workplace']);
        const batch = db.batch();
        employments.forEach((employment, index) => {
            const { id, workerId, crewId, jobTitle } = employment;
            const { companyName, values } = contracts[index];
            const shift = shiftAfter(employment, now);
            if (shift && shift.startAt <= now + REMINDER_LEAD_MS) {
                const params = {
                    crewId,
                    jobTitle,
                    companyName,
                    workplace: values.workplace,
                    startAt: shift.startAt,
                };
                addAlert(
                    batch,
                    { to: workerId, kind: 'shift-soon', key: `${id} ${shift.date}`, params },
                    server,
                );
            }
            batch.update(db.doc(`employments/${id}`), { remindAt: nextReminderAt(employment, now) });
        });
        await batch.commit();
    }
};
