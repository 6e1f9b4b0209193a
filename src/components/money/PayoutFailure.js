// Why the money of a payslip or an advance did not arrive, and what the reader can do about it.
import { STOPPED } from '@gongdao/functions/domain/pay/payoutAccount.js';
import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../hooks/useAccount.js';
import { useAction } from '../../hooks/useAction.js';
import { useWords } from '../../hooks/useWords.js';
import { resendPayouts } from '../../services/wallet.service.js';
import { ActionButton, Callout } from '../ui/index.js';
import StoppedCallout from './StoppedCallout.js';

const PayoutFailure = ({ payout: { payoutStatus, payoutFailure, runId } }) => {
    const { t } = useWords();
    const { role } = useAccount();
    const navigation = useNavigation();
    const resend = useAction(resendPayouts, { verified: true, success: t('wallet.payout.resent') });
    if (payoutStatus !== 'failed') {
        return null;
    }
    if (payoutFailure === STOPPED) {
        return <StoppedCallout />;
    }
    const linkTo = (label, ...route) => ({ label, onPress: () => navigation.navigate(...route) });
    const links = {
        employer: runId && linkTo(t('wallet.payout.openRun'), 'PayrollRun', { runId }, { pop: true }),
        seeker:
            payoutFailure === 'unverified'
                ? linkTo(t('wallet.payout.verify'), 'Verification')
                : linkTo(t('wallet.payout.checkAccount'), 'PayoutAccount'),
    };
    return (
        <>
            <Callout
                tone="bad"
                title={t(`wallet.failures.${payoutFailure}`)}
                message={t(`wallet.payout.remedy.${role}`)}
                link={links[role]}
            />
            {role === 'seeker' && payoutFailure !== 'unverified' ? (
                <ActionButton
                    kind="outlined"
                    icon="refresh-cw"
                    action={resend}
                    label={t('wallet.payout.resend')}
                />
            ) : null}
        </>
    );
};

export default PayoutFailure;
