// Where the two sides of an application stand: their latest `interview`, any `block`, and whether the
// reader can invite.
import { isCandidate } from '@gongdao/functions/domain/jobs/applications.js';
import { isOpen } from '@gongdao/functions/domain/talk/interviews.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useValue } from '../../hooks/useValue.js';
import { interviewById } from '../../services/interviews.service.js';
import { blockBetween } from '../../services/messages.service.js';

export const useTalkWith = (application) => {
    const { uid, role } = useAccount();
    const { interviewId } = application;
    const { value: interview } = useValue(interviewId && interviewById(interviewId));
    const { value: block } = useValue(blockBetween(application));
    const free = !interviewId || (interview && !isOpen(interview));
    return {
        interview,
        block: block && (block.by.includes(uid) ? 'mine' : 'theirs'),
        canInvite: Boolean(role === 'employer' && isCandidate(application) && free && !block),
    };
};
