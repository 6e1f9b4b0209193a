// The call itself, over the whole screen. Leaving it in any way leaves the call.
import { otherRole, partyNameOf } from '@gongdao/functions/domain/talk/parties.js';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/ui/index.js';
import { useDevice } from '../../../context/OutsideContext.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';
import { corner, gap, hue } from '../../../theme/look.js';
import { announce } from '../../../utils/announce.js';
import CallControls from './CallControls.js';
import OwnPicture from './OwnPicture.js';
import TheirSide from './TheirSide.js';
import { useCallLink } from './useCallLink.js';
import { usePresence } from './usePresence.js';

const useLoudspeaker = () => {
    const { calls } = useDevice();
    const [on, setOn] = useState(true);
    useEffect(() => {
        calls.startAudio();
        return () => void calls.stopAudio();
    }, [calls]);
    useEffect(() => void calls.setLoudspeaker(on), [calls, on]);
    return { name: 'loudspeaker', icon: on ? 'volume-2' : 'volume-1', on, onPress: () => setOn(!on) };
};

// By the phone's own clock, which may differ from the server's.
const Elapsed = () => {
    const { format } = useWords();
    const now = useNow(1000);
    const [start] = useState(now);
    return <AppText tone="inverse">{format.playTime(Math.round((now - start) / 1000))}</AppText>;
};

const CallRoom = ({ interview, camera, onHangUp, onWriteInstead }) => {
    const { t } = useWords();
    const { role } = useAccount();
    const navigation = useNavigation();
    const { top, bottom } = useSafeAreaInsets();
    const link = useCallLink(interview, camera.stream);
    const loudspeaker = useLoudspeaker();
    usePresence(interview.id, camera.on);

    useLayoutEffect(() => {
        navigation.setOptions({ headerShown: false });
        return () => navigation.setOptions({ headerShown: true });
    }, [navigation]);
    // A brush of the back gesture must not end an interview.
    usePreventRemove(interview.status === 'live' && link.state !== 'lost', () =>
        announce('bad', t('talk.call.hangUpFirst')),
    );

    return (
        <View style={[styles.room, { paddingTop: top, paddingBottom: bottom }]}>
            <StatusBar barStyle="light-content" />
            <View style={styles.heading}>
                <AppText kind="title" tone="inverse" role="heading" numberOfLines={1} style={styles.fill}>
                    {partyNameOf(interview, otherRole(role))}
                </AppText>
                {interview.status === 'live' ? <Elapsed /> : null}
            </View>
            <View style={styles.fill}>
                <TheirSide interview={interview} link={link} onWriteInstead={onWriteInstead} />
                <OwnPicture camera={camera} style={styles.own} />
            </View>
            <CallControls
                camera={camera}
                more={[loudspeaker, { name: 'hangUp', icon: 'phone-off', tone: 'bad', onPress: onHangUp }]}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    room: { flex: 1, backgroundColor: hue.scrim },
    fill: { flex: 1 },
    heading: { flexDirection: 'row', alignItems: 'center', gap: gap.md, padding: gap.lg },
    own: {
        position: 'absolute',
        top: gap.md,
        right: gap.md,
        width: 90,
        height: 120,
        borderWidth: 1,
        borderColor: hue.outline,
        borderRadius: corner.lg,
    },
});

export default CallRoom;
