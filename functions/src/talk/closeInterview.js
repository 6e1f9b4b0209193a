// Ends an open interview: `done` if it was live, and otherwise `missed`, with how it was called off, if it was.
import { FieldValue } from 'firebase-admin/firestore';
import { readDoc } from '../core/documents.js';
import { dropCallsToJoin, dropInvitation } from './interviewAlerts.js';
import { applicationRef, interviewRef } from './records.js';

// Only writes. `dueAt` brings the sweep, which clears the signals.
export const markClosed = (transaction, interview, calledOff, server) => {
    const now = server.clock.now();
    transaction.update(interviewRef(interview.id, server), {
        ...(interview.status === 'live' ? { status: 'done' } : { status: 'missed', calledOff }),
        presence: {},
        endedAt: now,
        dueAt: now,
        remindAt: FieldValue.delete(),
    });
    dropInvitation(transaction, interview, server);
    dropCallsToJoin(transaction, interview, server);
};

// Reads, then writes. If the two never met, the application is the employer's to answer again.
export const closeInterview = async (transaction, interview, calledOff, server) => {
    const ref = applicationRef(interview.applicationId, server);
    const application = await readDoc(transaction, ref);
    markClosed(transaction, interview, calledOff, server);
    if (interview.status === 'scheduled' && application?.status === 'interviewing') {
        transaction.update(ref, { status: 'applied', updatedAt: server.clock.now() });
    }
};
