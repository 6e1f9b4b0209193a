// From gross to net on a payslip or a draft line. With `onEdit(list, index)`, additions and deductions open.
import { chinaDate } from '@gongdao/functions/domain/dates.js';
import { earningsIn } from '@gongdao/functions/domain/pay/trace.js';
import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/useWords.js';
import { dotted } from '../../utils/dotted.js';
import { Section } from '../ui/index.js';
import AmountItem from './AmountItem.js';
import { quantityText } from './wording.js';

const PayBreakdown = ({ pay, onEdit, unlinked }) => {
    const { t, format } = useWords();
    const navigation = useNavigation();
    const itemsOf = (list, sign) =>
        pay[list].map(({ kind, date, reason, amountFen }, index) => (
            <AmountItem
                key={index}
                title={t(`payroll.kinds.${kind}`)}
                detail={dotted(date && format.day(date), reason)}
                fen={sign * amountFen}
                onPress={onEdit && (() => onEdit(list, index))}
            />
        ));
    return (
        <>
            <Section title={t('payroll.earnings')}>
                {earningsIn(pay).map((earning) => (
                    <AmountItem
                        key={earning.employmentId}
                        title={earning.jobTitle}
                        detail={dotted(
                            format.pay(earning),
                            quantityText(earning.payType, earning.quantity, t),
                        )}
                        fen={earning.amountFen}
                    />
                ))}
                {itemsOf('additions', 1)}
                <AmountItem title={t('payroll.gross')} fen={pay.grossFen} valueKind="strong" />
            </Section>
            <Section title={t('payroll.takenOff')}>
                {itemsOf('deductions', -1)}
                {pay.repayments.map(({ advanceId, amountFen, approvedAt }) => (
                    <AmountItem
                        key={advanceId}
                        title={t('payroll.advancesDeducted')}
                        detail={t('payroll.advanceOf', { date: chinaDate(approvedAt) })}
                        fen={-amountFen}
                        onPress={
                            unlinked ? undefined : () => navigation.navigate('AdvanceDetail', { advanceId })
                        }
                    />
                ))}
            </Section>
            <Section>
                <AmountItem total title={t('payroll.net')} fen={pay.netFen} />
            </Section>
        </>
    );
};

export default PayBreakdown;
