// A progress bar under its words, with the figure at the far end.
import { StyleSheet, View } from 'react-native';
import { gap } from '../../theme/look.js';
import { AppText, Inline, Meter } from '../ui/index.js';

const LabelledMeter = ({ label, fraction, tone, end, style }) => (
    <View style={[styles.meter, style]}>
        <Inline style={styles.words}>
            <AppText kind="detail">{label}</AppText>
            {end ?? <AppText kind="label">{Math.round(100 * fraction)}%</AppText>}
        </Inline>
        <Meter label={label} fraction={fraction} tone={tone} />
    </View>
);

const styles = StyleSheet.create({
    meter: { alignSelf: 'stretch', gap: gap.sm },
    words: { justifyContent: 'space-between' },
});

export default LabelledMeter;
