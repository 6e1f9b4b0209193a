// What shows for a read from useValue or useList that has no value yet, or could not refresh the one it has.
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useOnline } from '../../hooks/useOnline.js';
import { useWords } from '../../hooks/useWords.js';
import { gap } from '../../theme/look.js';
import Callout from './Callout.js';
import Guidance from './Guidance.js';

const ICONS = { offline: 'wifi-off', failed: 'cloud-off', missing: 'file', filtered: 'search' };

const ReadState = ({ state, fault, retry }) => {
    const { t } = useWords();
    const online = useOnline();
    const link = { label: t('common.retry'), onPress: retry };
    if (state === 'ready') {
        return fault && online ? (
            <Callout tone="wait" message={t('common.read.outdated')} link={link} />
        ) : null;
    }
    if (state === 'loading') {
        return <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />;
    }
    return (
        <Guidance
            icon={ICONS[state]}
            title={t(`common.read.${state}.title`)}
            message={t(`common.read.${state}.message`)}
            link={fault && online ? { ...link, kind: 'outlined' } : undefined}
        />
    );
};

const styles = StyleSheet.create({ spinner: { padding: gap.xxl } });

export default ReadState;
