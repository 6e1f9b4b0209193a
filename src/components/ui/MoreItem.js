// The last row of a <Section> that shows only its first rows.
import { useWords } from '../../hooks/useWords.js';
import Item from './Item.js';

const MoreItem = ({ onPress }) => {
    const { t } = useWords();
    return <Item icon="chevron-down" tone="accent" title={t('common.more')} onPress={onPress} />;
};

export default MoreItem;
