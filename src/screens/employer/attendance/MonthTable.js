// Each worker's month: totals, a strip of the days worked, and what needs a look.
import { datesOfMonth, waitingOn, workIn } from '@gongdao/functions/domain/attendance/days.js';
import { crewIdOf } from '@gongdao/functions/domain/crew.js';
import { monthOf } from '@gongdao/functions/domain/dates.js';
import { StyleSheet, View } from 'react-native';
import { workWords } from '../../../components/attendance/shiftWords.js';
import MenuItem from '../../../components/home/MenuItem.js';
import { Initials, LiveList, Pill } from '../../../components/ui/index.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';
import { gap, hue } from '../../../theme/look.js';
import { dotted } from '../../../utils/dotted.js';
import { useTable } from './useTable.js';

const MonthRow = ({ sheet, dates, siteId, date, now }) => {
    const words = useWords();
    const { t } = words;
    const work = workIn(sheet, { siteId });
    const waiting = waitingOn(sheet, now).map((entry) => entry.date);
    return (
        <MenuItem
            to="WorkCalendar"
            params={{ crewId: crewIdOf(sheet.employerId, sheet.workerId), date: waiting[0] ?? date }}
            leading={<Initials name={sheet.workerName} />}
            title={sheet.workerName}
            detail={dotted(t('attendance.table.days', { count: work.dates.length }), workWords(work, words))}
            tags={
                <>
                    <View aria-hidden style={styles.strip}>
                        {dates.map((one) => (
                            <View
                                key={one}
                                style={[
                                    styles.day,
                                    work.dates.includes(one) && styles.worked,
                                    waiting.includes(one) && styles.waiting,
                                ]}
                            />
                        ))}
                    </View>
                    {waiting.length > 0 ? (
                        <Pill tone="wait" label={t('attendance.table.waiting', { number: waiting.length })} />
                    ) : null}
                    {work.anomalies > 0 ? (
                        <Pill label={t('attendance.table.anomalies', { number: work.anomalies })} />
                    ) : null}
                </>
            }
        />
    );
};

const MonthTable = ({ date, siteId, typed, header }) => {
    const { t } = useWords();
    const month = monthOf(date);
    const shared = { dates: datesOfMonth(month), now: useNow(), siteId, date };
    return (
        <LiveList
            {...useTable({ month, siteId }, typed)}
            header={header}
            empty={{
                icon: 'calendar',
                title: t('attendance.table.empty.month'),
                message: t('attendance.table.emptyMessage'),
            }}
            renderRow={(sheet) => <MonthRow sheet={sheet} {...shared} />}
        />
    );
};

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', gap: 2, width: '100%', marginVertical: gap.xs },
    day: { flex: 1, height: 10, borderRadius: 2, backgroundColor: hue.well },
    worked: { backgroundColor: hue.accent },
    waiting: { backgroundColor: hue.wait },
});

export default MonthTable;
