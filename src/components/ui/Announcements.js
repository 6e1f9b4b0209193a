// Where announce() shows its messages. They take no taps, so the header under them stays usable.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { corner, gap, hue } from '../../theme/look.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const renderMessage = ({ type, text1, isVisible }) =>
    isVisible ? (
        <View role="alert" aria-live="polite" style={[styles.message, type === 'bad' && styles.bad]}>
            <Icon name={type === 'bad' ? 'alert-circle' : 'check-circle'} tone="inverse" />
            <AppText kind="item" tone="inverse">
                {text1}
            </AppText>
        </View>
    ) : null;

const LAYOUTS = { good: renderMessage, bad: renderMessage };

const Announcements = () => (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        <Toast type="good" config={LAYOUTS} swipeable={false} topOffset={useSafeAreaInsets().top + gap.sm} />
    </View>
);

const styles = StyleSheet.create({
    message: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: gap.sm,
        maxWidth: '92%',
        paddingHorizontal: gap.lg,
        paddingVertical: gap.md,
        borderRadius: corner.lg,
        backgroundColor: hue.text,
        pointerEvents: 'none',
    },
    bad: { backgroundColor: hue.bad },
});

export default Announcements;
