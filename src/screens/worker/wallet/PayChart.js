// Net pay in each of the six months up to the latest payslip. Tapping a month shows its amount.
import { addMonths } from '@gongdao/functions/domain/dates.js';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText, Inline, Section } from '../../../components/ui/index.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { netByMonth } from '../../../services/payroll.service.js';
import { corner, gap, hue } from '../../../theme/look.js';

const MONTHS_BACK = [-5, -4, -3, -2, -1, 0];
const TALLEST = 48;
const SHORTEST = 2;

const PayChart = ({ latest }) => {
    const { t, format } = useWords();
    const [tapped, setTapped] = useState(null);
    const months = MONTHS_BACK.map((count) => addMonths(latest.month, count));
    const { value, state } = useValue(netByMonth(latest.workerId, months, latest.id));
    if (state !== 'ready' && state !== 'loading') {
        return null;
    }
    // The frame stands while the sums load, so that the list does not jump under a finger.
    const bars = value ?? months.map((month) => ({ month }));
    const chosen = bars.find(({ month }) => month === tapped) ?? bars[bars.length - 1];
    const mostFen = Math.max(1, ...bars.map(({ netFen = 0 }) => netFen));
    const amountOf = ({ netFen }) => (value ? format.money(netFen) : '–');
    const heightOf = ({ netFen = 0 }) => Math.max(SHORTEST, (TALLEST * netFen) / mostFen);
    return (
        <Section padded>
            <View style={styles.chart}>
                <Inline style={styles.heading}>
                    <AppText kind="detail">{t('wallet.netIn', { month: chosen.month })}</AppText>
                    <AppText kind="strong">{amountOf(chosen)}</AppText>
                </Inline>
                <View style={styles.bars}>
                    {bars.map((bar) => (
                        <Pressable
                            key={bar.month}
                            role="button"
                            aria-label={`${format.month(bar.month)}, ${amountOf(bar)}`}
                            onPress={() => setTapped(bar.month)}
                            style={styles.column}
                        >
                            <View style={styles.track}>
                                <View
                                    style={[
                                        styles.bar,
                                        bar !== chosen && styles.faint,
                                        { height: heightOf(bar) },
                                    ]}
                                />
                            </View>
                            <AppText kind="caption" tone={bar === chosen ? 'accent' : undefined}>
                                {format.shortMonth(bar.month)}
                            </AppText>
                        </Pressable>
                    ))}
                </View>
            </View>
        </Section>
    );
};

const styles = StyleSheet.create({
    chart: { gap: gap.sm },
    heading: { justifyContent: 'space-between' },
    bars: { flexDirection: 'row', marginHorizontal: -gap.lg },
    column: { flex: 1, alignItems: 'center', gap: gap.xs },
    track: { height: TALLEST, justifyContent: 'flex-end' },
    bar: {
        width: gap.xl,
        borderTopLeftRadius: corner.sm,
        borderTopRightRadius: corner.sm,
        backgroundColor: hue.accent,
    },
    faint: { opacity: 0.35 },
});

export default PayChart;
