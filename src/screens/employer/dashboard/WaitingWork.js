// The queues that need the employer, and only those.
import MenuItem from '../../../components/home/MenuItem.js';
import { Section } from '../../../components/ui/index.js';
import { useDevice } from '../../../context/OutsideContext.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useWords } from '../../../hooks/useWords.js';
import { advanceCount } from '../../../services/advances.service.js';
import { newApplicantCount } from '../../../services/applications.service.js';
import { openDisputeCount } from '../../../services/disputes.service.js';
import { failedRunCount } from '../../../services/payroll.service.js';
import { reviewCount } from '../../../services/timesheets.service.js';
import { waitingWorkerCount } from '../../../services/wages.service.js';
import { useQueueCount } from './useDashboardCount.js';

const WaitingWork = () => {
    const { t } = useWords();
    const { uid, role } = useAccount();
    const queues = {
        failedRuns: {
            count: useQueueCount(failedRunCount(uid)),
            icon: 'alert-circle',
            to: 'PayrollRuns',
            urgent: true,
        },
        failedAdvances: {
            count: useQueueCount(advanceCount(uid, 'failed')),
            icon: 'alert-circle',
            to: 'Advances',
            params: { view: 'failed' },
            urgent: true,
        },
        waitingPay: {
            count: useQueueCount(waitingWorkerCount(uid)),
            icon: 'pause-circle',
            to: 'WaitingPay',
        },
        disputes: { count: useQueueCount(openDisputeCount({ uid, role })), icon: 'flag', to: 'Disputes' },
        advances: {
            count: useQueueCount(advanceCount(uid, 'pending')),
            icon: 'fast-forward',
            to: 'Advances',
        },
        review: {
            count: useQueueCount(reviewCount(uid, useDevice().clock)),
            icon: 'clock',
            to: 'AttendanceReview',
        },
        applicants: { count: useQueueCount(newApplicantCount(uid)), icon: 'user-plus', to: 'Applicants' },
    };
    return (
        <Section title={t('home.waiting.title')}>
            {Object.entries(queues).map(([name, queue]) =>
                queue.count > 0 ? <MenuItem key={name} title={t(`home.waiting.${name}`)} {...queue} /> : null,
            )}
        </Section>
    );
};

export default WaitingWork;
