// Tells a suspended account what it still can do. For any other it shows nothing.
import { useAccount } from '../../hooks/useAccount.js';
import { useWords } from '../../hooks/useWords.js';
import { Callout } from '../ui/index.js';

const SuspensionCallout = () => {
    const { t } = useWords();
    const { profile, role } = useAccount();
    return profile.suspended ? (
        <Callout
            tone="bad"
            icon="slash"
            title={t('account.suspended.title')}
            message={t(`account.suspended.${role}`)}
        />
    ) : null;
};

export default SuspensionCallout;
