// Whether a job is a draft, open or closed, and if closed, why.
import { jobStandingOf } from '@gongdao/functions/domain/jobs/places.js';
import { StatusDot } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';

const TONES = { open: 'good', draft: 'wait', filled: 'info', removed: 'bad' };

const JobStanding = ({ job, today }) => {
    const { t } = useWords();
    const standing = jobStandingOf(job, today);
    return <StatusDot tone={TONES[standing] ?? 'quiet'} label={t(`jobs.standings.${standing}`)} />;
};

export default JobStanding;
