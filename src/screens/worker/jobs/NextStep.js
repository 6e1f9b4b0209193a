// Where a seeker's application stands and what comes next, or the employer's reason for turning it down.
import { useApplicationStanding } from '../../../components/jobs/useApplicationStanding.js';
import { Callout } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { useNextStep } from './useNextStep.js';

const NextStep = ({ application }) => {
    const { t } = useWords();
    const { standing, tone, label } = useApplicationStanding(application);
    const next = useNextStep(application);
    const { rejectReason: reason } = application;
    return (
        <Callout
            tone={tone}
            icon={standing === 'offered' ? 'edit-3' : undefined}
            title={label}
            message={reason ? t('jobs.mine.theirReason', { reason }) : next}
        />
    );
};

export default NextStep;
