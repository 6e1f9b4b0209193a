// A row that ends in an amount. A `total` is set in bold.
import { useWords } from '../../hooks/useWords.js';
import { Item } from '../ui/index.js';

const AmountItem = ({ fen, total, ...row }) => {
    const { format } = useWords();
    return (
        <Item value={fen == null ? '–' : format.money(fen)} valueKind={total ? 'title' : 'body'} {...row} />
    );
};

export default AmountItem;
