// The work day's state and shifts and, with a shift open, the way to the other punch.
import { entriesOf } from '@gongdao/functions/domain/attendance/timesheet.js';
import { useNavigation } from '@react-navigation/native';
import ShiftItem from '../../../components/attendance/ShiftItem.js';
import TodayItem from '../../../components/checkIn/TodayItem.js';
import { Item, Section } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';

// The first row tells of an open shift already, unless something is wrong with it.
const isNews = ({ outAt, reasons }) => outAt !== null || reasons.length > 0;

const TodayShifts = ({ crew, sheet, today: { state, date }, now, swapped, onSwap }) => {
    const { t, format } = useWords();
    const navigation = useNavigation();
    const openCalendar = () => navigation.navigate('WorkCalendar', { crewId: crew.id, date });
    return (
        <Section
            title={format.weekday(date)}
            link={{ label: t('home.menu.calendar'), onPress: openCalendar }}
        >
            <TodayItem crew={crew} now={now} />
            {entriesOf(sheet, 'shifts', date)
                .filter(isNews)
                .map((shift) => (
                    <ShiftItem key={shift.id} shift={shift} />
                ))}
            {crew.openShift ? (
                <Item checked={swapped} title={t(`checkIn.swap.${state}`)} onPress={onSwap} />
            ) : null}
        </Section>
    );
};

export default TodayShifts;
