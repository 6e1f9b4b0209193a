// What paying `fen` does to the company's wallet: the balance afterwards, or the shortfall.
// `draws` is what it may take from the wages held for jobs.
import { fundingOf } from '@gongdao/functions/domain/pay/jobHolds.js';
import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../hooks/useAccount.js';
import { useOnline } from '../../hooks/useOnline.js';
import { useWords } from '../../hooks/useWords.js';
import { Button, Section } from '../ui/index.js';
import AmountItem from './AmountItem.js';

// Below zero when the wallet is short, and undefined until its balance is known.
export const useBalanceAfter = (fen, draws) => {
    const { employer } = useAccount();
    return employer ? employer.walletBalanceFen - fundingOf(employer, fen, draws).fromBalanceFen : undefined;
};

export const TopUpButton = ({ amountFen, ...button }) => {
    const { t } = useWords();
    const navigation = useNavigation();
    return (
        <Button
            label={t('wallet.topUp.title')}
            disabled={!useOnline()}
            onPress={() => navigation.navigate('TopUp', { amountFen })}
            {...button}
        />
    );
};

const WalletEffect = ({ fen, draws, afterTitle }) => {
    const { t } = useWords();
    const afterFen = useBalanceAfter(fen, draws);
    const drawnFen = afterFen - useBalanceAfter(fen);
    return (
        <Section>
            {drawnFen > 0 ? <AmountItem title={t('wages.held.drawn')} fen={drawnFen} /> : null}
            <AmountItem title={t('wallet.company.balance')} fen={useBalanceAfter(0)} />
            {afterFen < 0 ? (
                <AmountItem
                    total
                    tone="bad"
                    valueTone="bad"
                    title={t('wallet.company.short')}
                    fen={-afterFen}
                />
            ) : (
                <AmountItem total title={afterTitle ?? t('wallet.company.after')} fen={afterFen} />
            )}
        </Section>
    );
};

export default WalletEffect;
