// Who did what to an advance, and when. With `onOpenPayslip(payslipId)`, a deduction leads to its payslip.
import { useWords } from '../../hooks/useWords.js';
import { dotted } from '../../utils/dotted.js';
import { Item, Section } from '../ui/index.js';

const AdvanceHistory = ({ advance, onOpenPayslip }) => {
    const { t, format } = useWords();
    return (
        <Section title={t('common.history')}>
            {advance.history.map(({ event, at, by, amountFen, payslipId, failure, note }, index) => (
                <Item
                    key={index}
                    title={t(`wallet.advances.events.${event}`, { who: t(`wallet.advances.parties.${by}`) })}
                    detail={dotted(format.moment(at), failure && t(`wallet.failures.${failure}`), note)}
                    value={amountFen ? format.money(amountFen) : null}
                    onPress={onOpenPayslip && payslipId && (() => onOpenPayslip(payslipId))}
                />
            ))}
        </Section>
    );
};

export default AdvanceHistory;
