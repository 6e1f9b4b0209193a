// The other side's picture, or why there is none.
import { otherRole, partyNameOf } from '@gongdao/functions/domain/talk/parties.js';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Initials, Pill } from '../../../components/ui/index.js';
import { useDevice } from '../../../context/OutsideContext.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useWords } from '../../../hooks/useWords.js';
import { gap, hue } from '../../../theme/look.js';

const TheirSide = ({ interview, link: { state, theirStream, retry }, onWriteInstead }) => {
    const { t } = useWords();
    const { Picture } = useDevice().calls;
    const them = otherRole(useAccount().role);
    const { microphone = true, camera = true } = interview.presence[them] ?? {};
    const connected = state === 'connected';
    return (
        <View style={styles.side}>
            {/* It stays under the cover, since it may also be what plays the sound. */}
            {theirStream ? (
                <Picture
                    stream={theirStream}
                    label={t('talk.call.theirPicture')}
                    style={StyleSheet.absoluteFill}
                />
            ) : null}
            {connected && camera ? null : (
                <View style={styles.cover} aria-live="polite">
                    {state === 'lost' ? null : (
                        <Initials
                            name={partyNameOf(interview, them)}
                            company={them === 'employer'}
                            size={72}
                        />
                    )}
                    <AppText kind="title" tone="inverse" centred>
                        {t(`talk.call.states.${connected ? 'cameraOff' : state}`)}
                    </AppText>
                    {state === 'lost' ? (
                        <View style={styles.remedies}>
                            <Button label={t('talk.call.reconnect')} onPress={retry} />
                            <Button
                                kind="outlined"
                                label={t('talk.call.writeInstead')}
                                onPress={onWriteInstead}
                            />
                        </View>
                    ) : null}
                </View>
            )}
            {connected && !microphone ? (
                <View style={styles.muted}>
                    <Pill icon="mic-off" label={t('talk.call.theyMuted')} />
                </View>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    side: { flex: 1 },
    cover: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: gap.lg,
        padding: gap.xl,
        backgroundColor: hue.scrim,
    },
    remedies: { alignSelf: 'stretch', gap: gap.md },
    muted: { position: 'absolute', left: gap.lg, bottom: gap.lg },
});

export default TheirSide;
