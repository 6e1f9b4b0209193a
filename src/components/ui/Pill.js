// A small label for a secondary fact.
import { StyleSheet, View } from 'react-native';
import { corner, gap, wash } from '../../theme/look.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const Pill = ({ label, icon, tone = 'quiet', style }) => (
    <View style={[styles.pill, { backgroundColor: wash[tone] }, style]}>
        {icon ? <Icon name={icon} size={13} tone={tone} /> : null}
        <AppText kind="detail" tone={tone}>
            {label}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: gap.xs,
        maxWidth: '100%',
        paddingHorizontal: gap.sm,
        paddingVertical: 2,
        borderRadius: corner.sm,
    },
});

export default Pill;
