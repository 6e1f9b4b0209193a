// Calls off a coming interview once its application is decided or withdrawn, or its job is filled or removed.
import { applicationStandingOf } from '../../domain/jobs/applications.js';
import { closeInterview } from './closeInterview.js';
import { tell } from './interviewAlerts.js';
import { changeInterview } from './records.js';

const isInterviewing = (application) => applicationStandingOf(application) === 'interviewing';

export const followApplication = {
    on: 'written',
    document: 'applications/{applicationId}',
    async run({ before, after }, server) {
        if (!before?.interviewId || !after || !isInterviewing(before) || isInterviewing(after)) {
            return;
        }
        await changeInterview(before.interviewId, server, async (transaction, interview) => {
            if (interview.status === 'scheduled') {
                await closeInterview(transaction, interview, 'cancelled', server);
                // Any other ending speaks for itself; with a contract in hand, the seeker might still turn up.
                if (after.status === 'offered') {
                    tell(transaction, interview, 'seeker', 'interview-cancelled', server);
                }
            }
        });
    },
};
