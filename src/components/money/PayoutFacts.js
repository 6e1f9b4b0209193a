// Where and when the money of a payslip or an advance arrived.
import { useWords } from '../../hooks/useWords.js';
import { Item, Section } from '../ui/index.js';
import { accountText } from './wording.js';

const PayoutFacts = ({ payout: { payoutStatus, paidTo, paidAt, payoutRef, paidOutside } }) => {
    const { t, format } = useWords();
    const way = paidOutside ? t('wallet.payout.outside') : paidTo && accountText(paidTo, t);
    return payoutStatus === 'paid' && way ? (
        <Section title={t('wallet.payout.title')}>
            <Item title={t('wallet.payout.to')} value={way} />
            <Item title={t('wallet.payout.at')} value={format.moment(paidAt)} />
            {payoutRef ? <Item title={t('wallet.reference')} detail={payoutRef} /> : null}
        </Section>
    ) : null;
};

export default PayoutFacts;
