// What comes next for a seeker's application, in words. During an interview, the interview says;
// after a rejection, the employer's reason does.
import { applicationStandingOf } from '@gongdao/functions/domain/jobs/applications.js';
import { interviewStandingOf } from '@gongdao/functions/domain/talk/interviews.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { interviewById } from '../../../services/interviews.service.js';

export const useNextStep = (application) => {
    const { t } = useWords();
    const standing = applicationStandingOf(application);
    const { value: interview } = useValue(
        standing === 'interviewing' && interviewById(application.interviewId),
    );
    if (application.rejectReason) {
        return t('jobs.mine.theirReason', { reason: application.rejectReason });
    }
    const usual = `jobs.mine.next.${standing}`;
    return interview
        ? t([`talk.next.${interviewStandingOf(interview)}`, usual], { at: interview.scheduledAt })
        : t(usual);
};
