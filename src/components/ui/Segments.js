// A few views of one list: options are [{ value, label, count }].
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { corner, gap, hue, TOUCH } from '../../theme/look.js';
import AppText from './AppText.js';

const Segments = ({ options, value, onChange }) => (
    <View role="tablist" style={styles.track}>
        {options.map((option) => {
            const chosen = option.value === value;
            const text = option.count ? `${option.label} ${option.count}` : option.label;
            return (
                <TouchableRipple
                    key={option.value}
                    role="tab"
                    aria-selected={chosen}
                    borderless
                    onPress={() => onChange(option.value)}
                    style={[styles.segment, text.includes(' ') && styles.wraps, chosen && styles.chosen]}
                >
                    <AppText
                        kind="label"
                        tone={chosen ? 'accent' : 'secondary'}
                        centred
                        maxFontSizeMultiplier={options.length > 3 ? 1.15 : 1.4}
                    >
                        {text}
                    </AppText>
                </TouchableRipple>
            );
        })}
    </View>
);

const styles = StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: corner.lg, backgroundColor: hue.well },
    segment: {
        flexGrow: 1,
        minHeight: TOUCH,
        justifyContent: 'center',
        paddingHorizontal: gap.xs,
        borderRadius: corner.lg,
        borderWidth: 3,
        borderColor: hue.well,
    },
    wraps: { flexShrink: 1 },
    chosen: { backgroundColor: hue.surface },
});

export default Segments;
