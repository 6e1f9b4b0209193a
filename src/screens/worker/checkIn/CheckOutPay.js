// Pay at check-out: the money as it arrives, or else `children`, the day's earnings, over why they wait.
import { entriesOf } from '@gongdao/functions/domain/attendance/timesheet.js';
import { judgeDay, waitingDayOn } from '@gongdao/functions/domain/pay/checkOutPay.js';
import { useNavigation } from '@react-navigation/native';
import AmountItem from '../../../components/money/AmountItem.js';
import { PayslipStatus } from '../../../components/money/MoneyStatus.js';
import PayoutFailure from '../../../components/money/PayoutFailure.js';
import { accountText } from '../../../components/money/wording.js';
import { BigFigure, Callout, Item, Section, StatusDot } from '../../../components/ui/index.js';
import { useArrivalSeen } from '../../../hooks/useArrivalSeen.js';
import { useList } from '../../../hooks/useList.js';
import { useWords } from '../../../hooks/useWords.js';
import { payslipsOf } from '../../../services/payroll.service.js';

const Paid = ({ payslip }) => {
    const { t, format } = useWords();
    const navigation = useNavigation();
    useArrivalSeen(payslip);
    const arrived = payslip.payoutStatus === 'paid' && payslip.paidTo;
    return (
        <>
            <Section padded>
                <BigFigure
                    label={t(arrived ? 'wages.checkOut.arrived' : 'payroll.net')}
                    value={format.money(payslip.netFen)}
                    tone={arrived ? 'good' : undefined}
                >
                    {arrived ? (
                        <StatusDot tone="good" label={accountText(payslip.paidTo, t)} />
                    ) : (
                        <PayslipStatus payslip={payslip} />
                    )}
                </BigFigure>
            </Section>
            <PayoutFailure payout={payslip} />
            <Section>
                {payslip.advanceDeductFen > 0 ? (
                    <AmountItem
                        icon="fast-forward"
                        title={t('payroll.advancesDeducted')}
                        fen={-payslip.advanceDeductFen}
                    />
                ) : null}
                <Item
                    icon="file-text"
                    title={t('wages.checkOut.openPayslip')}
                    onPress={() => navigation.navigate('PayslipDetail', { payslipId: payslip.id })}
                />
            </Section>
        </>
    );
};

const CheckOutPay = ({ crew, sheet, date, children }) => {
    const { t } = useWords();
    // The list, because a shift has its payslip's id a moment before there is a payslip to listen to.
    const { rows: payslips } = useList(payslipsOf(crew.workerId));
    const unpaid = judgeDay(crew, sheet, date);
    const lastPaid = entriesOf(sheet, 'shifts', date)
        .filter(({ payslipId }) => payslipId)
        .pop();
    const payslip = !unpaid && payslips.find(({ id }) => id === lastPaid?.payslipId);
    if (payslip) {
        return <Paid payslip={payslip} />;
    }
    const reason = unpaid && (unpaid.reason ?? (!crew.payDue && waitingDayOn(crew, date)?.reason));
    return (
        <>
            {children}
            {reason ? (
                <Callout
                    tone="wait"
                    title={t('wages.checkOut.waits')}
                    message={t(`wages.waits.${reason}.seeker`, unpaid)}
                />
            ) : (
                <Callout icon="send" message={(unpaid || lastPaid) && t('wages.checkOut.sending')} />
            )}
        </>
    );
};

export default CheckOutPay;
