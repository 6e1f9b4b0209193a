// What was lately sent to a worker, with where it went and the reference that the provider knows it by.
import { payoutStateOf } from '@gongdao/functions/domain/pay/payoutAccount.js';
import AmountItem from '../../../src/components/money/AmountItem.js';
import MoneyStatus from '../../../src/components/money/MoneyStatus.js';
import { accountText } from '../../../src/components/money/wording.js';
import { AppText, Section } from '../../../src/components/ui/index.js';
import { useWords } from '../../../src/hooks/useWords.js';
import { dotted } from '../../../src/utils/dotted.js';
import { payoutCause } from '../../components/payoutCause.js';

const PayoutItem = ({ payout }) => {
    const { t, format } = useWords();
    const { payoutFailure, paidTo, paidAt, payoutRef } = payout;
    const facts = dotted(
        payoutFailure && t(`wallet.failures.${payoutFailure}`),
        paidAt && format.moment(paidAt),
        paidTo && accountText(paidTo, t),
        payoutRef && `${t('wallet.reference')} ${payoutRef}`,
    );
    return (
        <AmountItem
            title={payoutCause(payout, { t, format })}
            detail={payout.companyName}
            tags={
                <AppText kind="caption" selectable>
                    {facts}
                </AppText>
            }
            fen={payout.amountFen}
            valueKind="strong"
            status={<MoneyStatus of="payout" status={payoutStateOf(payout)} />}
        />
    );
};

const AccountPayouts = ({ payouts }) => (
    <Section title={useWords().t('office.accounts.payouts')}>
        {payouts.map((payout) => (
            <PayoutItem key={payout.id} payout={payout} />
        ))}
    </Section>
);

export default AccountPayouts;
