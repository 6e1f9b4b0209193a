// The status of a 'run', a 'payout' or an 'advance', as a dot and a word.
import { useWords } from '../../hooks/useWords.js';
import { StatusDot } from '../ui/index.js';

const TONES = {
    requested: 'wait',
    draft: 'wait',
    approved: 'info',
    paying: 'info',
    pending: 'info',
    paid: 'good',
    partial: 'bad',
    failed: 'bad',
    rejected: 'bad',
};

const MoneyStatus = ({ of, status }) => {
    const { t } = useWords();
    return <StatusDot tone={TONES[status] ?? 'quiet'} label={t(`payroll.statuses.${of}.${status}`)} />;
};

// A net of zero is settled without any money arriving.
export const PayslipStatus = ({ payslip }) => (
    <MoneyStatus of="payout" status={payslip.netFen === 0 ? 'settled' : payslip.payoutStatus} />
);

export default MoneyStatus;
