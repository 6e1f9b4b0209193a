// A row with what a date earns, over the rate in force.
import { termsOn } from '@gongdao/functions/domain/crew.js';
import { earnedOn } from '@gongdao/functions/domain/pay/figures.js';
import { useWords } from '../../hooks/useWords.js';
import { Item } from '../ui/index.js';

const DayEarnings = ({ crew, sheet, date }) => {
    const { t, format } = useWords();
    const terms = termsOn(crew, date);
    return (
        <Item
            title={t('attendance.dayEarns')}
            detail={terms && format.pay(terms)}
            value={format.money(earnedOn(crew, sheet, date).amountFen)}
            valueKind="title"
        />
    );
};

export default DayEarnings;
