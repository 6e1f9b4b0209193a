// A few views of one list: options are [{ value, label, count }].
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { corner, gap, hue, TOUCH } from '../../theme/look.js';
import AppText from './AppText.js';

const Segments = ({ options, value, onChange }) => (
    <View role="tablist" style={styles.track}>
        {options.map((option) => {
            const chosen = option.value === value;
            return (
                <TouchableRipple
                    key={option.value}
                    role="tab"
                    aria-selected={chosen}
                    borderless
                    onPress={() => onChange(option.value)}
                    style={[styles.segment, chosen && styles.chosen]}
                >
                    <AppText kind="label" tone={chosen ? 'accent' : 'secondary'} centred>
                        {option.count ? `${option.label} ${option.count}` : option.label}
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
        flexShrink: 1,
        minHeight: TOUCH,
        justifyContent: 'center',
        paddingHorizontal: gap.xs,
        borderRadius: corner.lg,
        borderWidth: 3,
        borderColor: hue.well,
    },
    chosen: { backgroundColor: hue.surface },
});

export default Segments;
