// The worker's Work tab.
import HomePage from '../../components/home/HomePage.js';
import MenuItem from '../../components/home/MenuItem.js';
import { Section } from '../../components/ui/index.js';
import { useWords } from '../../hooks/useWords.js';

const WorkScreen = () => {
    const { t } = useWords();
    return (
        <HomePage>
            <Section title={t('home.groups.myWork')}>
                <MenuItem to="WorkCalendar" icon="calendar" title={t('home.menu.calendar')} />
                <MenuItem to="Contracts" icon="file-text" title={t('home.menu.contracts')} />
                <MenuItem to="MyApplications" icon="send" title={t('home.menu.applications')} />
            </Section>
        </HomePage>
    );
};

export default WorkScreen;
