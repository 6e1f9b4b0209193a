// The wages of one payday, and how near it is.
import { daysBetween } from '@gongdao/functions/domain/dates.js';
import AmountItem from '../../../components/money/AmountItem.js';
import { StatusDot } from '../../../components/ui/index.js';
import { useToday } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';

const STANDINGS = [
    ['late', 'bad'],
    ['today', 'wait'],
    ['ahead', 'quiet'],
];

const PaydayItem = ({ due: { payday, amountFen }, ...row }) => {
    const { t } = useWords();
    const days = daysBetween(useToday(), payday);
    const [standing, tone] = STANDINGS[Math.sign(days) + 1];
    return (
        <AmountItem
            total
            title={t('wages.due.by', { payday })}
            fen={amountFen}
            status={<StatusDot tone={tone} label={t(`wages.due.${standing}`, { count: Math.abs(days) })} />}
            {...row}
        />
    );
};

export default PaydayItem;
