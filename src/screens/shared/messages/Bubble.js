// A text message. One of the reader's own that has not arrived says so, and can be sent again or deleted.
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText, Button, Inline } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useWords } from '../../../hooks/useWords.js';
import { isUnsent, messagesDropped, resendMessage } from '../../../store/outbox.js';
import { corner, gap, hue } from '../../../theme/look.js';

const Unsent = ({ message }) => {
    const { t } = useWords();
    const dispatch = useDispatch();
    return (
        <>
            <AppText kind="detail" tone="bad" role="alert">
                {t(`talk.thread.${message.state}`)}
            </AppText>
            <Inline>
                <Button
                    kind="text"
                    tone="secondary"
                    label={t('talk.thread.discard')}
                    onPress={() => dispatch(messagesDropped([message]))}
                />
                <Button
                    kind="outlined"
                    icon="rotate-cw"
                    label={t('talk.thread.resend')}
                    onPress={() => dispatch(resendMessage(message.id))}
                />
            </Inline>
        </>
    );
};

const Bubble = ({ message }) => {
    const { t } = useWords();
    const own = message.senderId === useAccount().uid;
    return (
        <View style={[styles.line, own && styles.ownLine]}>
            <View style={[styles.bubble, own ? styles.own : styles.theirs]}>
                <AppText selectable tone={own ? 'inverse' : 'text'}>
                    {message.body}
                </AppText>
            </View>
            {message.state === 'sending' ? (
                <AppText kind="caption">{t('talk.thread.sending')}</AppText>
            ) : null}
            {isUnsent(message) ? <Unsent message={message} /> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    line: { alignItems: 'flex-start', gap: gap.xs },
    ownLine: { alignItems: 'flex-end' },
    bubble: { maxWidth: '82%', paddingHorizontal: gap.md, paddingVertical: gap.sm, borderRadius: corner.xl },
    own: { borderBottomRightRadius: corner.sm, backgroundColor: hue.accent },
    theirs: { borderBottomLeftRadius: corner.sm, backgroundColor: hue.surface },
});

export default Bubble;
