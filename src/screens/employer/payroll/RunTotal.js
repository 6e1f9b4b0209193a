// A run's period, head count and total, with what came off its gross.
import AmountCard from '../../../components/money/AmountCard.js';
import { periodText } from '../../../components/money/wording.js';
import { useWords } from '../../../hooks/useWords.js';
import { dotted } from '../../../utils/dotted.js';
import { unbroken } from '../../../utils/unbroken.js';

const RunTotal = ({ run, children }) => {
    const { t, format } = useWords();
    const part = (name, fen) => fen > 0 && `${unbroken(name)}\u00a0${format.money(fen)}`;
    return (
        <AmountCard
            label={dotted(periodText(run, format), t('payroll.workers', { count: run.count }))}
            fen={run.totalFen}
            caption={
                run.grossFen !== run.totalFen &&
                dotted(
                    part(t('payroll.gross'), run.grossFen),
                    part(t('payroll.otherDeducted'), run.otherDeductFen),
                    part(t('payroll.advancesDeducted'), run.advanceDeductFen),
                )
            }
        >
            {children}
        </AmountCard>
    );
};

export default RunTotal;
