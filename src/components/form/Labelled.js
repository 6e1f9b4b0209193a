// A field's frame: its label above, and its fault or hint below.
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords.js';
import { gap } from '../../theme/look.js';
import { AppText } from '../ui/index.js';

const Labelled = ({ label, optional, hint, error, children }) => {
    const { t } = useWords();
    return (
        <View style={styles.field}>
            <AppText kind="label">{optional ? `${label} · ${t('common.optional')}` : label}</AppText>
            {children}
            {error ? (
                <AppText kind="detail" tone="bad" role="alert" aria-live="polite">
                    {error}
                </AppText>
            ) : null}
            {hint && !error ? <AppText kind="caption">{hint}</AppText> : null}
        </View>
    );
};

const styles = StyleSheet.create({ field: { gap: gap.xs } });

export default Labelled;
