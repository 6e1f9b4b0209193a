// Where a message is written. Until something is typed, quick replies stand above it, sent with one tap.
import { checkInput } from '@gongdao/functions/domain/schemas/check.js';
import { messageSchema } from '@gongdao/functions/domain/schemas/talk.js';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Callout, ChoiceChip } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useWords } from '../../../hooks/useWords.js';
import { draftChanged, sendMessage } from '../../../store/outbox.js';
import { corner, gap, hue, lettering, TOUCH } from '../../../theme/look.js';

const QUICK_REPLIES = {
    seeker: ['ok', 'stillHiring', 'board', 'payday', 'canStart', 'otherTime', 'thanks'],
    employer: ['ok', 'whenStart', 'experience', 'freeToTalk', 'comeBy', 'thanks'],
};

const DOUBLE_TAP_MS = 1500;

const Composer = ({ applicationId }) => {
    const { t, word } = useWords();
    const { role } = useAccount();
    const dispatch = useDispatch();
    const typed = useSelector((state) => state.outbox.drafts[applicationId] ?? '');
    // The reply that was just sent, so that a gloved double tap sends it once.
    const [spent, setSpent] = useState(null);
    useEffect(() => {
        const timer = setTimeout(() => setSpent(null), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, [spent]);
    const { value, fields } = checkInput(messageSchema, { body: typed });

    const type = (text) => dispatch(draftChanged({ applicationId, text }));
    const send = (body, reply = null) => {
        setSpent(reply);
        dispatch(sendMessage(applicationId, body));
        type('');
    };
    return (
        <>
            {typed ? null : (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    style={styles.strip}
                    contentContainerStyle={styles.replies}
                >
                    {QUICK_REPLIES[role].map((reply) => (
                        <ChoiceChip
                            key={reply}
                            label={t(`talk.quick.${reply}`)}
                            disabled={reply === spent}
                            onPress={() => send(t(`talk.quick.${reply}`), reply)}
                        />
                    ))}
                </ScrollView>
            )}
            {fields?.body.reason === 'too-long' ? (
                <Callout tone="bad" message={word({ reason: 'too-long', details: fields.body })} />
            ) : null}
            <View style={styles.row}>
                <TextInput
                    aria-label={t('talk.thread.field')}
                    placeholder={t('talk.thread.field')}
                    placeholderTextColor={hue.caption}
                    multiline
                    value={typed}
                    onChangeText={type}
                    style={[styles.field, !typed && styles.oneLine]}
                />
                <Button label={t('talk.thread.send')} disabled={!value} onPress={() => send(value.body)} />
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    strip: { flexGrow: 0, marginHorizontal: -gap.lg },
    replies: { gap: gap.sm, paddingHorizontal: gap.lg },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: gap.sm },
    field: {
        ...lettering.body,
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH,
        maxHeight: 2.5 * TOUCH,
        paddingHorizontal: gap.md,
        paddingTop: gap.md,
        paddingBottom: gap.md,
        borderRadius: corner.md,
        backgroundColor: hue.page,
    },
    oneLine: { height: TOUCH, paddingBottom: 0, verticalAlign: 'top' },
});

export default Composer;
