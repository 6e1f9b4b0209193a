// Every alert, newest first and grouped by day.
import { chinaDate, daysBetween } from '@gongdao/functions/domain/dates.js';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Callout, LiveList, Page } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';
import { useList } from '../../../hooks/useList.js';
import { useToday } from '../../../hooks/useNow.js';
import { useUnreadAlertCount } from '../../../hooks/useUnreadAlerts.js';
import { useWords } from '../../../hooks/useWords.js';
import { inboxOf, markInboxRead } from '../../../services/alerts.service.js';
import { gap } from '../../../theme/look.js';
import AlertItem from './AlertItem.js';
import { useNotificationsOff } from './useNotificationsOff.js';

const InboxScreen = () => {
    const { t, format } = useWords();
    const { uid, role } = useAccount();
    const today = useToday();
    const list = useList(inboxOf(uid));
    const count = useUnreadAlertCount();
    const markAll = useAction(markInboxRead);
    const notificationsOff = useNotificationsOff();

    const dayOf = ({ createdAt }) => {
        const date = chinaDate(createdAt);
        const recent = ['alerts.today', 'alerts.yesterday'][daysBetween(date, today)];
        return recent ? t(recent) : format.date(date);
    };
    const unreadBar = count > 0 && list.rows.length > 0 && (
        <View style={styles.bar}>
            <AppText tone="secondary">{t('alerts.unreadCount', { count })}</AppText>
            <ActionButton
                kind="text"
                action={markAll}
                input={{ upTo: list.rows[0].createdAt }}
                label={t('alerts.markAll')}
            />
        </View>
    );
    return (
        <Page fixed header={unreadBar}>
            <LiveList
                list={list}
                header={notificationsOff && <Callout {...notificationsOff} />}
                groupOf={dayOf}
                renderRow={(alert) => <AlertItem alert={alert} />}
                empty={{ icon: 'bell', title: t('alerts.empty.title'), message: t(`alerts.empty.${role}`) }}
            />
        </Page>
    );
};

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        marginVertical: -gap.sm,
        marginLeft: gap.xs,
        marginRight: -gap.md,
    },
});

export default InboxScreen;
