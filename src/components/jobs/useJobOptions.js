// The trades and pay types, as a picker or a row of chips takes them.
import { PAY_TYPES } from '@gongdao/functions/domain/crew.js';
import { TRADES } from '@gongdao/functions/domain/jobs/trades.js';
import { useWords } from '../../hooks/useWords.js';

export const useJobOptions = () => {
    const { t } = useWords();
    return {
        trades: TRADES.map((value) => ({ value, label: t(`jobs.trades.${value}`) })),
        payTypes: PAY_TYPES.map((value) => ({ value, label: t(`common.payTypes.${value}`) })),
    };
};
