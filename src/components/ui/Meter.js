// A progress bar; `fraction` runs from 0 to 1.
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { hue } from '../../theme/look.js';

const Meter = ({ fraction, label, tone = 'accent' }) => (
    <View style={styles.bar}>
        <ProgressBar aria-label={label} progress={fraction} color={hue[tone]} style={styles.bar} />
    </View>
);

const styles = StyleSheet.create({ bar: { alignSelf: 'stretch', height: 8, borderRadius: 4 } });

export default Meter;
