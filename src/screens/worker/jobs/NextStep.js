// What comes next for a seeker's application, with the employer's reason if it was turned down.
import { applicationStandingOf } from '@gongdao/functions/domain/jobs/applications.js';
import { APPLICATION_TONES } from '../../../components/jobs/ApplicationStatus.js';
import { Callout } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';

const NextStep = ({ application }) => {
    const { t } = useWords();
    const standing = applicationStandingOf(application);
    const { rejectReason: reason } = application;
    return (
        <Callout
            tone={APPLICATION_TONES[standing]}
            title={t(`jobs.mine.next.${standing}`)}
            message={reason ? t('jobs.mine.theirReason', { reason }) : null}
        />
    );
};

export default NextStep;
