// Where an application stands, as a dot and a word for either party.
import { applicationStandingOf } from '@gongdao/functions/domain/jobs/applications.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useWords } from '../../hooks/useWords.js';
import { StatusDot } from '../ui/index.js';

export const APPLICATION_TONES = {
    applied: 'info',
    interviewing: 'info',
    offered: 'wait',
    hired: 'good',
    rejected: 'quiet',
    withdrawn: 'quiet',
    filled: 'quiet',
    removed: 'quiet',
};

const ApplicationStatus = ({ application }) => {
    const { t } = useWords();
    const { role } = useAccount();
    const standing = applicationStandingOf(application);
    const label = t([`jobs.applicationStatus.${role}.${standing}`, `jobs.applicationStatus.${standing}`]);
    return <StatusDot tone={APPLICATION_TONES[standing]} label={label} />;
};

export default ApplicationStatus;
