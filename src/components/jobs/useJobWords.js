// How the parts of a job and of a person's card are written.
import { cityName } from '@gongdao/functions/domain/jobs/cities.js';
import { useWords } from '../../hooks/useWords.js';
import { dotted } from '../../utils/dotted.js';

export const useJobWords = () => {
    const { t, format, language } = useWords();
    const city = (code) => cityName(code, language);
    const trades = (names) => names.map((name) => t(`jobs.trades.${name}`)).join(t('jobs.listSeparator'));
    const record = (counts) =>
        counts &&
        dotted(
            t('dayWork.record.days', { count: counts.daysWorked }),
            t('dayWork.record.jobs', { count: counts.jobsCompleted }),
        );
    return {
        city,
        trades,
        record,
        card: (card) => dotted(city(card.city), trades(card.trades), record(card.workRecord)),
        shift: ({ shiftStart: start, shiftEnd: end }) =>
            t(end > start ? 'jobs.dayShift' : 'jobs.nightShift', { start, end }),
        dates: (job) => (job.flexible ? format.period([job.firstDate, job.lastDate]) : null),
    };
};
