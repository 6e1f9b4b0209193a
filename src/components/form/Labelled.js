// A field's frame: its label above, and its fault or hint below. In a long list of short fields,
// the label and hint stand `beside` it.
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords.js';
import { gap } from '../../theme/look.js';
import { AppText } from '../ui/index.js';

const Labelled = ({ label, optional, hint, error, beside, children }) => {
    const { t } = useWords();
    const heading = (
        <AppText kind={beside ? 'item' : 'label'}>
            {optional ? `${label} · ${t('common.optional')}` : label}
        </AppText>
    );
    const note = hint && !error ? <AppText kind="caption">{hint}</AppText> : null;
    return (
        <View style={styles.field}>
            <View style={beside ? styles.row : styles.field}>
                <View style={beside && styles.words}>
                    {heading}
                    {beside ? note : null}
                </View>
                <View style={beside ? styles.short : styles.field}>{children}</View>
            </View>
            {error ? (
                <AppText kind="detail" tone="bad" role="alert" aria-live="polite">
                    {error}
                </AppText>
            ) : null}
            {beside ? null : note}
        </View>
    );
};

const styles = StyleSheet.create({
    field: { gap: gap.xs },
    row: { flexDirection: 'row', alignItems: 'center', gap: gap.md },
    words: { flex: 1 },
    short: { width: 124 },
});

export default Labelled;
