// The conversations, latest first, each with its last line and unread count.
import { chinaDate } from '@gongdao/functions/domain/dates.js';
import { otherRole, partyNameOf } from '@gongdao/functions/domain/talk/parties.js';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, CountBadge, Initials, Item, LiveList, Page } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useList } from '../../../hooks/useList.js';
import { useToday } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';
import { conversationsOf } from '../../../services/messages.service.js';
import { isUnsent, selectOutgoing } from '../../../store/outbox.js';

const LastLine = ({ conversation: { id, lastLine } }) => {
    const { t } = useWords();
    const { uid } = useAccount();
    const unsent = useSelector((state) =>
        selectOutgoing(state).some((message) => message.applicationId === id && isUnsent(message)),
    );
    const { kind, senderId, preview } = lastLine;
    const text = senderId === uid ? t('talk.list.own', { preview }) : preview;
    const line = kind === 'invite' ? t('talk.list.invitation') : text;
    return (
        <AppText tone={unsent ? 'bad' : 'secondary'} numberOfLines={1}>
            {unsent ? t('talk.list.unsent') : line}
        </AppText>
    );
};

const MessagesScreen = ({ navigation }) => {
    const { t, format } = useWords();
    const account = useAccount();
    const { role } = account;
    const today = useToday();
    const list = useList(conversationsOf(account));

    const renderRow = (conversation) => {
        const name = partyNameOf(conversation, otherRole(role));
        const date = chinaDate(conversation.lastAt);
        return (
            <Item
                leading={<Initials name={name} company={role === 'seeker'} size={44} />}
                title={name}
                detail={conversation.jobTitle}
                tags={<LastLine conversation={conversation} />}
                value={date === today ? format.time(conversation.lastAt) : format.day(date)}
                valueKind="caption"
                status={<CountBadge count={conversation.unread[role]} tone="bad" style={styles.count} />}
                tone="text"
                onPress={() => navigation.navigate('Conversation', { applicationId: conversation.id })}
            />
        );
    };
    const empty = {
        icon: 'message-circle',
        title: t('talk.list.empty'),
        message: t(`talk.list.${role}.how`),
        link: {
            label: t(`talk.list.${role}.go`),
            onPress: () => navigation.navigate(role === 'seeker' ? 'MyApplications' : 'Applicants'),
        },
    };
    return (
        <Page fixed>
            <LiveList list={list} renderRow={renderRow} empty={empty} />
        </Page>
    );
};

const styles = StyleSheet.create({ count: { alignSelf: 'flex-end' } });

export default MessagesScreen;
