// The chosen day under the calendar: what it earned, and its shifts, tallies and requests.
import { everythingOn } from '@gongdao/functions/domain/attendance/days.js';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import EntryDialog from '../../../components/attendance/EntryDialog.js';
import EntryItem from '../../../components/attendance/EntryItem.js';
import { DAY_TONES, workWords } from '../../../components/attendance/shiftWords.js';
import { Item, Section, StatusDot } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { isWaiting, selectPunches } from '../../../store/punchQueue.js';

const DayEntries = ({ crew, sheet, day }) => {
    const words = useWords();
    const { t, format } = words;
    const [opened, setOpened] = useState(null);
    const { date, state, amountFen } = day;
    const { length: count } = useSelector(selectPunches).filter(
        (punch) => isWaiting(punch) && punch.employerId === crew.employerId && punch.date === date,
    );
    const recorded = state ? workWords(day, words) : t('attendance.calendar.emptyDay');
    return (
        <>
            <Section>
                <Item
                    title={format.weekday(date)}
                    detail={count > 0 ? t('checkIn.waitingCount', { count }) : recorded}
                    value={state && format.money(amountFen)}
                    valueKind="headline"
                    status={
                        state && <StatusDot tone={DAY_TONES[state]} label={t(`attendance.days.${state}`)} />
                    }
                />
                {everythingOn(sheet, date).map((entry) => (
                    <EntryItem
                        key={entry.id}
                        entry={entry}
                        onPress={() => setOpened({ ...entry, crewId: crew.id })}
                    />
                ))}
            </Section>
            <EntryDialog entry={opened} onClose={() => setOpened(null)} />
        </>
    );
};

export default DayEntries;
