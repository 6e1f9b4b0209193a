// What time alone brings about: the reminder, a missed interview, and a call that both sides abandoned.
import { FieldValue } from 'firebase-admin/firestore';
import { isOpen } from '../../domain/talk/interviews.js';
import { ROLES } from '../../domain/talk/parties.js';
import { pagesOf } from '../core/documents.js';
import { closeInterview } from './closeInterview.js';
import { tell } from './interviewAlerts.js';
import { changeInterview, interviewRef } from './records.js';

const PAGE_ROWS = 20;

const forEachDue = async (field, server, handle) => {
    const due = server.db.collection('interviews').where(field, '<=', server.clock.now());
    for await (const interviews of pagesOf(due.orderBy(field), PAGE_ROWS)) {
        await Promise.all(interviews.map(({ id }) => handle(id)));
    }
};

const tellBoth = (transaction, interview, kind, server) =>
    ROLES.forEach((role) => tell(transaction, interview, role, kind, server));

export const remindOfInterviews = (server) =>
    forEachDue('remindAt', server, (id) =>
        changeInterview(id, server, (transaction, interview) => {
            if (interview.remindAt) {
                transaction.update(interviewRef(id, server), { remindAt: FieldValue.delete() });
                tellBoth(transaction, interview, 'interview-reminder', server);
            }
        }),
    );

// Resolves to whether it is over. A heartbeat may have come since the query.
const closeIfOverdue = (id, server) =>
    changeInterview(id, server, async (transaction, interview) => {
        if (!isOpen(interview)) {
            return true;
        }
        if (interview.dueAt > server.clock.now()) {
            return false;
        }
        await closeInterview(transaction, interview, null, server);
        if (interview.status === 'scheduled') {
            tellBoth(transaction, interview, 'interview-missed', server);
        }
        return true;
    });

// Signals hold both phones' network addresses, so they go once the call is over.
export const settleInterviews = (server) =>
    forEachDue('dueAt', server, async (id) => {
        if (await closeIfOverdue(id, server)) {
            const ref = interviewRef(id, server);
            await server.db.recursiveDelete(ref.collection('signals'));
            await changeInterview(id, server, (transaction) =>
                transaction.update(ref, { dueAt: FieldValue.delete() }),
            );
        }
    });
