// Says that the employer has stopped a payout, and what follows for the reader.
import { useAccount } from '../../hooks/useAccount.js';
import { useWords } from '../../hooks/useWords.js';
import { Callout } from '../ui/index.js';

const StoppedCallout = () => {
    const { t } = useWords();
    const { role } = useAccount();
    return (
        <Callout
            tone="wait"
            title={t('wallet.failures.stopped')}
            message={t(`wallet.payout.stopped.${role}`)}
        />
    );
};

export default StoppedCallout;
