// Says that the phone is offline, in words that hold for a stored copy, a form and an empty screen alike.
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../hooks/useOnline.js';
import { useWords } from '../../hooks/useWords.js';
import { gap, wash } from '../../theme/look.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const OfflineBanner = () => {
    const { t } = useWords();
    return useOnline() ? null : (
        <View role="status" aria-live="polite" style={styles.banner}>
            <Icon name="wifi-off" size={16} tone="wait" />
            <AppText kind="label" tone="wait">
                {t('common.offlineBanner')}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: gap.sm,
        padding: gap.sm,
        backgroundColor: wash.wait,
    },
});

export default OfflineBanner;
