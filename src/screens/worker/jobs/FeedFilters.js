// The feed's filters: flexible work, wages held, trade and pay type.
import { ScrollView, StyleSheet, View } from 'react-native';
import { useJobOptions } from '../../../components/jobs/useJobOptions.js';
import { ChoiceChip, Dropdown } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { gap } from '../../../theme/look.js';

export const NO_FILTERS = { payType: null, trade: null, flexible: false, wagesHeld: false };

const FeedFilters = ({ filters, onChange }) => {
    const { t } = useWords();
    const { trades, payTypes } = useJobOptions();
    const picker = (name, options) => (
        <View style={styles.picker}>
            <Dropdown
                label={t(`jobs.fields.${name}`)}
                options={[{ value: null, label: t(`jobs.feed.any.${name}`) }, ...options]}
                value={filters[name]}
                marked={Boolean(filters[name])}
                onChange={(value) => onChange({ ...filters, [name]: value })}
            />
        </View>
    );
    const chip = (name, label, icon) => (
        <ChoiceChip
            icon={icon}
            label={label}
            chosen={filters[name]}
            onPress={() => onChange({ ...filters, [name]: !filters[name] })}
        />
    );
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
            contentContainerStyle={styles.filters}
        >
            {chip('flexible', t('jobs.flexible'))}
            {chip('wagesHeld', t('wages.held.badge'), 'lock')}
            {picker('trade', trades)}
            {picker('payType', payTypes)}
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    // It runs to the screen's edges, so that a filter cut off there is seen to scroll.
    strip: { marginHorizontal: -gap.lg },
    filters: { flexGrow: 1, gap: gap.sm, paddingHorizontal: gap.lg },
    picker: { flexGrow: 1 },
});

export default FeedFilters;
