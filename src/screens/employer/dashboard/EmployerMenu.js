// The way to each of the employer's screens.
import MenuItem from '../../../components/home/MenuItem.js';
import { Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useUnreadConversations } from '../../../hooks/useUnreadConversations.js';
import { useWords } from '../../../hooks/useWords.js';

const EmployerMenu = () => {
    const { t } = useWords();
    const { employer } = useAccount();
    const unread = useUnreadConversations();
    return (
        <>
            <Section title={t('home.groups.hiring')}>
                <MenuItem to="PostedJobs" icon="briefcase" title={t('home.menu.jobs')} />
                <MenuItem
                    to="Messages"
                    icon="message-circle"
                    title={t('home.menu.messages')}
                    count={unread}
                />
                <MenuItem to="Contracts" icon="file-text" title={t('home.menu.contracts')} />
            </Section>
            <Section title={t('home.groups.work')}>
                <MenuItem to="Attendance" icon="clock" title={t('home.menu.attendance')} />
                <MenuItem to="Crew" icon="users" title={t('home.menu.crew')} />
                <MenuItem to="Sites" icon="map-pin" title={t('home.menu.sites')} />
                <MenuItem to="TrainingAdmin" icon="play-circle" title={t('training.title')} />
            </Section>
            <Section title={t('home.groups.pay')}>
                <MenuItem to="PayrollRuns" icon="send" title={t('home.menu.payroll')} />
                {employer?.verifyStatus === 'verified' ? (
                    <MenuItem to="WagesDue" icon="calendar" title={t('wages.due.menu')} />
                ) : null}
                <MenuItem to="Advances" icon="fast-forward" title={t('home.menu.advances')} />
                <MenuItem to="CompanyWallet" icon="credit-card" title={t('home.menu.wallet')} />
            </Section>
            <Section>
                <MenuItem to="Me" icon="user" title={t('home.menu.me')} />
            </Section>
        </>
    );
};

export default EmployerMenu;
