// The top of the Wallet: what is earned in all, with each employer, and where it will be paid.
import { sumOf } from '@gongdao/functions/domain/numbers.js';
import { maskedAccountOf, payoutAccountOf } from '@gongdao/functions/domain/pay/payoutAccount.js';
import MenuItem from '../../../components/home/MenuItem.js';
import AmountCard from '../../../components/money/AmountCard.js';
import { accountText } from '../../../components/money/wording.js';
import { Pill, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useToday } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';

const isUnsettled = ({ earnedFen, owedFen, waitingShifts }) =>
    earnedFen > 0 || owedFen > 0 || waitingShifts.length > 0;

const WalletSummary = ({ earned }) => {
    const { t, format } = useWords();
    const { profile } = useAccount();
    const today = useToday();
    const employers = (earned ?? []).filter(
        (figures) => figures.crew.lastDate >= today || isUnsettled(figures),
    );
    const owedFen = sumOf(employers, (figures) => figures.owedFen);
    return (
        <>
            <AmountCard
                label={t('wallet.earned')}
                fen={earned && sumOf(earned, (figures) => figures.earnedFen)}
                caption={owedFen > 0 && t('wallet.owedNote', { fen: owedFen })}
            />
            <Section>
                {employers.map(({ crew, earnedFen, capFen, waitingShifts: { length: count } }) => (
                    <MenuItem
                        key={crew.id}
                        to="EarnedSoFar"
                        params={{ crewId: crew.id }}
                        title={crew.companyName}
                        detail={t('wallet.availableNote', { fen: capFen })}
                        tags={count > 0 && <Pill tone="wait" label={t('wallet.waiting', { count })} />}
                        value={employers.length > 1 ? format.money(earnedFen) : null}
                        valueKind="strong"
                    />
                ))}
                <MenuItem
                    to="PayoutAccount"
                    title={t('wallet.account.title')}
                    detail={profile.phone && accountText(maskedAccountOf(payoutAccountOf(profile)), t)}
                />
            </Section>
        </>
    );
};

export default WalletSummary;
