// A month as a grid. Each day shows its hours or pieces and its pay in whole yuan, tinted and marked by
// whether that is paid, unpaid, awaiting review or failed to arrive.
import { weekdayOf } from '@gongdao/functions/domain/dates.js';
import { shareOf } from '@gongdao/functions/domain/money.js';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { DAY_TONES, hoursIn, workWords } from '../../../components/attendance/shiftWords.js';
import { AppText, Icon, Inline, Pill } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { corner, gap, hue, TOUCH, wash } from '../../../theme/look.js';

const MARKS = { paid: 'check', unpaid: undefined, review: 'alert-circle', failed: 'x' };
const WEEK = [0, 1, 2, 3, 4, 5, 6];
const SMALL = { kind: 'caption', numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1 };

const DayCell = ({ day, chosen, ahead, onPress }) => {
    const words = useWords();
    const { t, format } = words;
    const { date, state, timeMs, pieces, amountFen } = day;
    const tone = DAY_TONES[state];
    const hours = hoursIn(timeMs);
    const lines = [
        pieces > 0
            ? t('attendance.calendar.pieces', { pieces })
            : hours > 0 && t('attendance.calendar.hours', { hours }),
        amountFen > 0 && `¥${shareOf(amountFen, 1, 100)}`,
    ];
    const spoken = [
        format.day(date),
        workWords(day, words),
        amountFen > 0 && format.money(amountFen),
        state && t(`attendance.days.${state}`),
    ];
    return (
        <TouchableRipple
            role="radio"
            aria-checked={chosen}
            aria-label={spoken.filter(Boolean).join(', ')}
            borderless
            disabled={ahead}
            onPress={() => onPress(date)}
            style={[styles.cell, tone && { backgroundColor: wash[tone] }, chosen && styles.chosen]}
        >
            <>
                <View style={styles.number}>
                    <AppText
                        kind={ahead ? 'body' : 'strong'}
                        tone={ahead ? 'caption' : 'text'}
                        maxFontSizeMultiplier={1.2}
                    >
                        {Number(date.slice(8))}
                    </AppText>
                    {MARKS[state] ? <Icon name={MARKS[state]} size={11} tone={tone} /> : null}
                </View>
                {lines.filter(Boolean).map((line) => (
                    <AppText key={line} {...SMALL} tone={tone} style={styles.small}>
                        {line}
                    </AppText>
                ))}
            </>
        </TouchableRipple>
    );
};

const MonthGrid = ({ days, date, today, onChange }) => {
    const { t } = useWords();
    const blanks = weekdayOf(days[0].date);
    const weeks = Array.from({ length: Math.ceil((blanks + days.length) / 7) }, (_, week) =>
        WEEK.map((weekday) => days[7 * week + weekday - blanks]),
    );
    const anyFailed = days.some(({ state }) => state === 'failed');
    const legend = Object.entries(MARKS).filter(([state]) => state !== 'failed' || anyFailed);
    return (
        <View>
            <View aria-hidden style={styles.week}>
                {t('attendance.calendar.weekdays')
                    .split(' ')
                    .map((name) => (
                        <AppText key={name} {...SMALL} centred style={styles.column}>
                            {name}
                        </AppText>
                    ))}
            </View>
            {weeks.map((week, index) => (
                <View key={index} style={styles.week}>
                    {week.map((day, weekday) => (
                        <View key={weekday} style={styles.column}>
                            {day ? (
                                <DayCell
                                    day={day}
                                    chosen={day.date === date}
                                    ahead={day.date > today}
                                    onPress={onChange}
                                />
                            ) : null}
                        </View>
                    ))}
                </View>
            ))}
            <Inline style={styles.legend}>
                {legend.map(([state, icon]) => (
                    <Pill
                        key={state}
                        icon={icon}
                        tone={DAY_TONES[state]}
                        label={t(`attendance.days.${state}`)}
                    />
                ))}
            </Inline>
        </View>
    );
};

const styles = StyleSheet.create({
    week: { flexDirection: 'row' },
    column: { flex: 1 },
    cell: {
        flexGrow: 1,
        minHeight: TOUCH + gap.md,
        alignItems: 'center',
        paddingBottom: 2,
        borderRadius: corner.md,
        borderWidth: 2,
        borderColor: hue.surface,
    },
    chosen: { borderColor: hue.accent },
    number: { flexDirection: 'row', alignItems: 'center', gap: 1 },
    small: { fontSize: 12, lineHeight: 15 },
    legend: { justifyContent: 'center', paddingVertical: gap.md },
});

export default MonthGrid;
