// The status of a 'run', a 'payout' or an 'advance', as a dot and a word.
import { payoutStateOf } from '@gongdao/functions/domain/pay/payoutAccount.js';
import { useWords } from '../../hooks/useWords.js';
import { StatusDot } from '../ui/index.js';

const TONES = {
    requested: 'wait',
    draft: 'wait',
    approved: 'info',
    paying: 'info',
    pending: 'info',
    paid: 'good',
    outside: 'good',
    partial: 'bad',
    failed: 'bad',
    rejected: 'bad',
};

const MoneyStatus = ({ of, status }) => {
    const { t } = useWords();
    return <StatusDot tone={TONES[status] ?? 'quiet'} label={t(`payroll.statuses.${of}.${status}`)} />;
};

export const PayslipStatus = ({ payslip }) => <MoneyStatus of="payout" status={payoutStateOf(payslip)} />;

export default MoneyStatus;
