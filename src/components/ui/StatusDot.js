// A status as a dot and a word. `tone` is 'good', 'wait', 'bad', 'info' or 'quiet'.
import { StyleSheet, View } from 'react-native';
import { hue } from '../../theme/look.js';
import AppText from './AppText.js';

const StatusDot = ({ label, tone }) => (
    <View style={styles.status}>
        <View style={[styles.dot, { backgroundColor: hue[tone] }]} />
        <AppText kind="label" tone={tone}>
            {label}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    status: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
    dot: { width: 8, height: 8, borderRadius: 4 },
});

export default StatusDot;
