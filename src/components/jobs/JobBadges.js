// What sets a job apart, as pills for a row of tags.
import { useWords } from '../../hooks/useWords.js';
import { Pill } from '../ui/index.js';

const JobBadges = ({ job }) => {
    const { t } = useWords();
    const badge = (option, tone, icon) =>
        job[option] ? <Pill tone={tone} icon={icon} label={t(`dayWork.options.${option}.title`)} /> : null;
    return (
        <>
            {job.wagesHeld ? <Pill tone="good" icon="lock" label={t('wages.held.badge')} /> : null}
            {badge('payAtCheckOut', 'good', 'check-circle')}
            {badge('instantBooking', 'info', 'zap')}
            {badge('unlisted', 'quiet', 'eye-off')}
        </>
    );
};

export default JobBadges;
