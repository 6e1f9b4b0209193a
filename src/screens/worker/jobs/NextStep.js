// Where a seeker's application stands and what comes next.
import { useApplicationStanding } from '../../../components/jobs/useApplicationStanding.js';
import { Callout } from '../../../components/ui/index.js';
import { useNextStep } from './useNextStep.js';

const NextStep = ({ application }) => {
    const { standing, tone, label } = useApplicationStanding(application);
    const next = useNextStep(application);
    return (
        <Callout
            tone={tone}
            icon={standing === 'offered' ? 'edit-3' : undefined}
            title={label}
            message={next}
        />
    );
};

export default NextStep;
