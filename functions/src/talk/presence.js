// Who is in the call. The app repeats `join` as its heartbeat, so a phone that dies soon counts as gone.
import { FieldValue } from 'firebase-admin/firestore';
import { refuse } from '../../domain/refusal.js';
import { interviewSchema, joinSchema } from '../../domain/schemas/talk.js';
import { canJoin, checkStillOpen, INTERVIEW, isEarly, isPresent } from '../../domain/talk/interviews.js';
import { otherRole } from '../../domain/talk/parties.js';
import { markClosed } from './closeInterview.js';
import { dropCallsToJoin, tell } from './interviewAlerts.js';
import { onOwnInterview } from './records.js';

export const join = {
    who: 'member',
    input: joinSchema,
    run: onOwnInterview(({ transaction, ref, interview, role, input: { microphone, camera } }, server) => {
        const now = server.clock.now();
        checkStillOpen(interview, now);
        if (!canJoin(interview, role)) {
            refuse('interview-unanswered');
        }
        const here = { [`presence.${role}`]: { seenAt: now, microphone, camera } };
        const goesOn = { ...here, dueAt: now + INTERVIEW.abandonedAfterMs };
        if (interview.status === 'live') {
            transaction.update(ref, goesOn);
        } else if (isPresent(interview, otherRole(role), now)) {
            transaction.update(ref, {
                ...goesOn,
                status: 'live',
                startedAt: now,
                remindAt: FieldValue.delete(),
            });
            dropCallsToJoin(transaction, interview, server);
        } else {
            transaction.update(ref, here);
            // Someone who tries their camera the day before is not waiting.
            if (!isPresent(interview, role, now) && !isEarly(interview, now)) {
                tell(transaction, interview, otherRole(role), 'interview-waiting', server);
            }
        }
    }),
};

// Leaving a live call hangs it up. Leaving before the other side has come keeps the interview.
export const leave = {
    who: 'member',
    whileSuspended: true,
    input: interviewSchema,
    run: onOwnInterview(({ transaction, ref, interview, role }, server) => {
        if (interview.status === 'live') {
            markClosed(transaction, interview, null, server);
        } else if (interview.presence[role]) {
            transaction.update(ref, { [`presence.${role}`]: FieldValue.delete() });
        }
    }),
};
