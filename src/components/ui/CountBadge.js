// How many things are waiting. Nothing shows for none.
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { hue } from '../../theme/look.js';

export const badgeText = (count) => (count > 99 ? '99+' : count || undefined);

const CountBadge = ({ count, tone = 'accent', style }) =>
    count > 0 ? (
        <Badge size={22} style={[styles.badge, { backgroundColor: hue[tone] }, style]}>
            {badgeText(count)}
        </Badge>
    ) : null;

const styles = StyleSheet.create({
    badge: { alignSelf: 'center', paddingHorizontal: 6, fontSize: 13, fontWeight: '600', color: hue.inverse },
});

export default CountBadge;
