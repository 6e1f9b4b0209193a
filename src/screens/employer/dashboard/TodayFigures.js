// Today's attendance, and the jobs that are open.
import { useNavigation } from '@react-navigation/native';
import { Figures, Section } from '../../../components/ui/index.js';
import { useDevice } from '../../../context/OutsideContext.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useToday } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';
import { postedJobCount } from '../../../services/jobs.service.js';
import { workerCountIn } from '../../../services/timesheets.service.js';
import { useDashboardCount } from './useDashboardCount.js';

const TodayFigures = () => {
    const { t } = useWords();
    const navigation = useNavigation();
    const { uid } = useAccount();
    const { clock } = useDevice();
    const date = useToday();
    const odd = useDashboardCount(workerCountIn(uid, { date, flag: 'odd' }, clock));
    const figures = [
        { label: t('home.today.came'), value: useDashboardCount(workerCountIn(uid, { date }, clock)) },
        {
            label: t('home.today.stillIn'),
            value: useDashboardCount(workerCountIn(uid, { date, flag: 'open' }, clock)),
        },
        { label: t('home.today.odd'), value: odd, tone: odd > 0 ? 'wait' : undefined },
        { label: t('home.today.openJobs'), value: useDashboardCount(postedJobCount(uid, 'open')) },
    ];
    const link = { label: t('home.today.open'), onPress: () => navigation.navigate('Attendance') };
    return (
        <Section title={t('home.today.title')} link={link}>
            <Figures figures={figures} />
        </Section>
    );
};

export default TodayFigures;
