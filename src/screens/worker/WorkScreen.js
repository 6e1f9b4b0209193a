// The worker's Work tab.
import TodayCard from '../../components/checkIn/TodayCard.js';
import HomePage from '../../components/home/HomePage.js';
import MenuItem from '../../components/home/MenuItem.js';
import { Section } from '../../components/ui/index.js';
import { useDueCourses } from '../../hooks/useDueCourses.js';
import { useWords } from '../../hooks/useWords.js';

const WorkScreen = () => {
    const { t } = useWords();
    const { rows: dueCourses } = useDueCourses();
    return (
        <HomePage>
            <TodayCard />
            <Section title={t('home.groups.myWork')}>
                <MenuItem to="WorkCalendar" icon="calendar" title={t('home.menu.calendar')} />
                <MenuItem to="Contracts" icon="file-text" title={t('home.menu.contracts')} />
                <MenuItem
                    to="Training"
                    icon="play-circle"
                    title={t('training.title')}
                    count={dueCourses.length}
                />
                <MenuItem to="MyApplications" icon="send" title={t('home.menu.applications')} />
            </Section>
        </HomePage>
    );
};

export default WorkScreen;
