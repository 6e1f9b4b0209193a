// Until an interview starts, the seeker accepts or declines it, and the employer can cancel it.
import { refuse } from '../../domain/refusal.js';
import { interviewSchema } from '../../domain/schemas/talk.js';
import { checkStillOpen } from '../../domain/talk/interviews.js';
import { otherRole } from '../../domain/talk/parties.js';
import { closeInterview } from './closeInterview.js';
import { dropInvitation, tell } from './interviewAlerts.js';
import { onOwnInterview } from './records.js';

export const accept = {
    who: 'seeker',
    input: interviewSchema,
    run: onOwnInterview(({ transaction, ref, interview }, server) => {
        checkStillOpen(interview, server.clock.now());
        if (!interview.accepted) {
            transaction.update(ref, { accepted: true });
            dropInvitation(transaction, interview, server);
            tell(transaction, interview, 'employer', 'interview-accepted', server);
        }
    }),
};

const callingOff = (who, how, alertKind) => ({
    who,
    input: interviewSchema,
    run: onOwnInterview(async ({ transaction, interview }, server) => {
        if (interview.calledOff === how) {
            return;
        }
        if (interview.status === 'live') {
            refuse('interview-under-way');
        }
        checkStillOpen(interview, server.clock.now());
        await closeInterview(transaction, interview, how, server);
        tell(transaction, interview, otherRole(who), alertKind, server);
    }),
});

export const decline = callingOff('seeker', 'declined', 'interview-declined');

export const cancel = callingOff('employer', 'cancelled', 'interview-cancelled');
