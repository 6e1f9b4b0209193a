// The attendance calendar: a worker's own, with a choice of employer, or one worker's for the employer.
import { earlierOf } from '@gongdao/functions/domain/dates.js';
import { useEffect } from 'react';
import { Dropdown, Guidance, IconButton, Loaded, Page } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useToday } from '../../../hooks/useNow.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { crewRecord, employersOf } from '../../../services/crew.service.js';
import CrewCalendar from './CrewCalendar.js';

const OwnCalendar = ({ crewId, navigation, ...calendar }) => {
    const { t } = useWords();
    const read = useValue(employersOf(useAccount().uid));
    const crews = read.value ?? [];
    const crew = crews.find(({ id }) => id === crewId) ?? crews[0];
    const choice = crews.length > 1 && (
        <Dropdown
            label={t('attendance.calendar.employer')}
            value={crew.id}
            options={crews.map(({ id, companyName }) => ({ value: id, label: companyName }))}
            onChange={(id) => navigation.setParams({ crewId: id })}
        />
    );
    const none = (
        <Page>
            <Guidance
                icon="calendar"
                title={t('attendance.calendar.noneTitle')}
                message={t('attendance.calendar.noneMessage')}
            />
        </Page>
    );
    return (
        <Loaded page read={read}>
            {() => (crew ? <CrewCalendar crew={crew} header={choice} {...calendar} /> : none)}
        </Loaded>
    );
};

const MemberCalendar = ({ crewId, navigation, ...calendar }) => {
    const { t } = useWords();
    const read = useValue(crewRecord(crewId));
    const title = read.value?.workerName ?? t('attendance.calendar.title');
    useEffect(() => {
        const openMember = () => navigation.navigate('CrewMember', { crewId }, { pop: true });
        const headerRight = () => (
            <IconButton icon="user" label={t('attendance.member.title')} onPress={openMember} />
        );
        navigation.setOptions({ title, headerRight });
    }, [navigation, crewId, title, t]);
    return (
        <Loaded page read={read}>
            {(crew) => <CrewCalendar crew={crew} {...calendar} />}
        </Loaded>
    );
};

const WorkCalendarScreen = ({ route, navigation }) => {
    const today = useToday();
    const { crewId, date } = route.params ?? {};
    const Calendar = useAccount().role === 'employer' ? MemberCalendar : OwnCalendar;
    return (
        <Calendar
            crewId={crewId}
            navigation={navigation}
            date={earlierOf(date ?? today, today)}
            onDay={Boolean(date)}
            onChange={(chosen) => navigation.setParams({ date: chosen })}
        />
    );
};

export default WorkCalendarScreen;
