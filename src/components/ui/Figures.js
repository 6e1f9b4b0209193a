// A quiet strip of figures: [{ label, value, tone }]. An unknown value is a dash, never a zero.
import { StyleSheet, View } from 'react-native';
import { corner, gap, hue } from '../../theme/look.js';
import AppText from './AppText.js';
import { useNarrow } from './useNarrow.js';

const Figures = ({ figures }) => {
    const inPairs = useNarrow() && figures.length === 4;
    return (
        <View style={styles.strip}>
            {figures.map(({ label, value, tone }) => (
                <View key={label} accessible style={[styles.figure, inPairs && styles.half]}>
                    <AppText kind="figure" tone={tone} centred>
                        {value ?? '–'}
                    </AppText>
                    <AppText kind="detail" centred>
                        {label}
                    </AppText>
                </View>
            ))}
        </View>
    );
};

// The strip wraps, so that a long amount is never cut or broken; its ground shows through as the lines.
const styles = StyleSheet.create({
    strip: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: StyleSheet.hairlineWidth,
        borderRadius: corner.lg,
        backgroundColor: hue.line,
        overflow: 'hidden',
    },
    figure: {
        flexGrow: 1,
        minWidth: '22%',
        paddingHorizontal: gap.sm,
        paddingVertical: gap.md,
        backgroundColor: hue.surface,
    },
    half: { flexBasis: '45%' },
});

export default Figures;
