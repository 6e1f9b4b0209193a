// One alert, with a dot until it is read.
import { StyleSheet, View } from 'react-native';
import { AppText, Item } from '../../../components/ui/index.js';
import { useOpenAlert } from '../../../context/OpenAlertContext.js';
import { useWords } from '../../../hooks/useWords.js';
import { alertWords } from '../../../i18n/alertWords.js';
import { hue, lettering } from '../../../theme/look.js';

const DOT = 8;

const AlertItem = ({ alert }) => {
    const { t, format } = useWords();
    const openAlert = useOpenAlert();
    const { title, body } = alertWords(alert, t);
    const dot = alert.read ? (
        <View style={styles.dot} />
    ) : (
        <View role="img" aria-label={t('alerts.unread')} style={[styles.dot, styles.unread]} />
    );
    return (
        <Item
            leading={dot}
            title={title}
            detail={body}
            tags={<AppText kind="caption">{format.time(alert.createdAt)}</AppText>}
            tone="text"
            onPress={() => openAlert(alert)}
        />
    );
};

const styles = StyleSheet.create({
    dot: {
        alignSelf: 'flex-start',
        width: DOT,
        height: DOT,
        marginTop: (lettering.item.lineHeight - DOT) / 2,
        borderRadius: DOT / 2,
    },
    unread: { backgroundColor: hue.accent },
});

export default AlertItem;
