// The messages, with the newest at the bottom. Scrolling up loads earlier ones.
import { chinaDate, MINUTE_MS } from '@gongdao/functions/domain/dates.js';
import { useEffect, useRef } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import InterviewCard from '../../../components/talk/InterviewCard.js';
import { AppText, Guidance, ReadState } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useToday } from '../../../hooks/useNow.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useWords } from '../../../hooks/useWords.js';
import { gap } from '../../../theme/look.js';
import Bubble from './Bubble.js';
import { useThread } from './useThread.js';

// A message after a longer silence shows its time.
const SILENCE_MS = 5 * MINUTE_MS;

const Thread = ({ application }) => {
    const { t, format } = useWords();
    const { role } = useAccount();
    const today = useToday();
    const online = useOnline();
    const { list, messages } = useThread(application.id);
    const scroller = useRef(null);
    const justWritten = messages[0]?.state && messages[0].id;
    useEffect(() => {
        if (justWritten) {
            scroller.current?.scrollToOffset({ offset: 0 });
        }
    }, [justWritten]);

    const advice = t(`talk.thread.advice.${role}`);
    if (messages.length === 0) {
        return (
            <ScrollView>
                {list.state === 'ready' ? (
                    <Guidance icon="message-circle" title={t('talk.thread.empty')} message={advice} />
                ) : (
                    <ReadState {...list} />
                )}
            </ScrollView>
        );
    }

    const renderItem = ({ item, index }) => {
        const { kind, body, sentAt, interviewId } = item;
        const afterSilence = sentAt - (messages[index + 1]?.sentAt ?? 0) > SILENCE_MS;
        return (
            <View testID="list-row" style={styles.row}>
                {afterSilence ? (
                    <AppText kind="caption" centred style={styles.aside}>
                        {chinaDate(sentAt) === today ? format.time(sentAt) : format.moment(sentAt)}
                    </AppText>
                ) : null}
                {kind === 'invite' ? (
                    <InterviewCard application={application} interviewId={interviewId} note={body} />
                ) : (
                    <Bubble message={item} />
                )}
            </View>
        );
    };
    const top =
        online && (list.hasMore || list.loadingMore) ? (
            <ReadState state="loading" />
        ) : (
            <AppText kind="caption" centred style={styles.aside}>
                {advice}
            </AppText>
        );
    return (
        <FlatList
            ref={scroller}
            inverted
            data={messages}
            renderItem={renderItem}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={list.fault ? <ReadState {...list} /> : null}
            ListFooterComponent={top}
            onEndReached={list.loadMore}
            onEndReachedThreshold={0.3}
            initialNumToRender={20}
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        />
    );
};

const styles = StyleSheet.create({
    // The list is upside down, so this starts a short thread at the top.
    content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: gap.lg, paddingVertical: gap.sm },
    row: { paddingVertical: gap.xs },
    aside: { padding: gap.sm },
});

export default Thread;
