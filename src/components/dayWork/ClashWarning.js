// Warns a worker whose new work falls in the hours of another employer's. It shows nothing otherwise.
// The `brief` form fits a footer.
import { clashOf } from '@gongdao/functions/domain/dayWork/clashes.js';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/useAccount.js';
import { useValue } from '../../hooks/useValue.js';
import { useWords } from '../../hooks/useWords.js';
import { employersOf } from '../../services/crew.service.js';
import { gap } from '../../theme/look.js';
import { useJobWords } from '../jobs/useJobWords.js';
import { Callout, Pill } from '../ui/index.js';

const ClashWarning = ({ values, employerId, brief }) => {
    const { t, format } = useWords();
    const words = useJobWords();
    const { uid, role } = useAccount();
    const { value: crews = [] } = useValue(role === 'seeker' && employersOf(uid));
    const clash = clashOf(values, employerId, crews);
    if (!clash) {
        return null;
    }
    const title = t('dayWork.clash.title');
    const hours = words.shift(clash);
    return brief ? (
        <Pill
            tone="wait"
            icon="alert-triangle"
            label={`${title}\n${format.day(clash.date)} ${hours}`}
            style={styles.brief}
        />
    ) : (
        <Callout
            tone="wait"
            title={title}
            message={t('dayWork.clash.message', { companyName: clash.companyName, date: clash.date, hours })}
        />
    );
};

const styles = StyleSheet.create({ brief: { gap: gap.sm, paddingVertical: gap.sm } });

export default ClashWarning;
