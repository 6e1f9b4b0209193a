// Where an application stands, with its tone and its word for the party who is reading.
import { applicationStandingOf } from '@gongdao/functions/domain/jobs/applications.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useWords } from '../../hooks/useWords.js';

const TONES = { applied: 'info', interviewing: 'info', offered: 'wait', hired: 'good' };

export const useApplicationStanding = (application) => {
    const { t } = useWords();
    const { role } = useAccount();
    const standing = applicationStandingOf(application);
    return {
        standing,
        tone: TONES[standing] ?? 'quiet',
        label: t([`jobs.applicationStatus.${role}.${standing}`, `jobs.applicationStatus.${standing}`]),
    };
};
