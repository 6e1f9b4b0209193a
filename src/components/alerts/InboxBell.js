// The way to the inbox, with the number of unread alerts.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useUnreadAlertCount } from '../../hooks/useUnreadAlerts.js';
import { useWords } from '../../hooks/useWords.js';
import { gap } from '../../theme/look.js';
import { CountBadge, IconButton } from '../ui/index.js';

const InboxBell = () => {
    const { t } = useWords();
    const navigation = useNavigation();
    const count = useUnreadAlertCount();
    const label =
        count > 0 ? `${t('alerts.title')}, ${t('alerts.unreadCount', { count })}` : t('alerts.title');
    return (
        <View style={styles.bell}>
            <IconButton icon="bell" tone="text" label={label} onPress={() => navigation.navigate('Inbox')} />
            <View aria-hidden style={styles.count}>
                <CountBadge count={count} tone="bad" />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    bell: { paddingRight: gap.md },
    count: { position: 'absolute', top: 0, left: gap.xl, pointerEvents: 'none' },
});

export default InboxBell;
