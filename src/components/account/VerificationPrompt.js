// For a home screen: what stands between this account and working. It shows nothing when all is well.
import { overallStatus } from '@gongdao/functions/domain/identity/verification.js';
import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../hooks/useAccount.js';
import { useWords } from '../../hooks/useWords.js';
import { Callout } from '../ui/index.js';
import SuspensionCallout from './SuspensionCallout.js';

const VerificationPrompt = () => {
    const { t } = useWords();
    const navigation = useNavigation();
    const { profile, employer, role, verified } = useAccount();
    if (profile.suspended || verified) {
        return <SuspensionCallout />;
    }
    const onPress = () => navigation.navigate('Verification');
    const prompts = {
        none: {
            tone: 'accent',
            icon: 'shield',
            title: t('account.prompt.title'),
            message: t(`account.prompt.${role}`),
            link: { label: t('account.prompt.start'), onPress },
        },
        pending: {
            icon: 'clock',
            title: t('account.verify.pending.title'),
            message: t(`account.verify.pending.${role}`),
        },
        rejected: {
            tone: 'bad',
            title: t('account.verify.rejected'),
            message: profile.rejectReason ?? employer?.rejectReason,
            link: { label: t('account.prompt.mend'), onPress },
        },
    };
    return <Callout {...prompts[overallStatus({ profile, employer })]} />;
};

export default VerificationPrompt;
