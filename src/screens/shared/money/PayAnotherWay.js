// The employer stops a failed payout in order to pay it by hand, or has it sent after all.
import { STOPPED } from '@gongdao/functions/domain/pay/payoutAccount.js';
import { useState } from 'react';
import { useAccount } from '../../../hooks/useAccount.js';
import { useWords } from '../../../hooks/useWords.js';
import { resumePayout, stopPayout } from '../../../services/wallet.service.js';
import { Button, ConfirmDialog } from '../../../components/ui/index.js';

const SERVICES = { stop: stopPayout, resume: resumePayout };

const PayAnotherWay = ({ payout: { id, workerName, payoutStatus, payoutFailure } }) => {
    const { t } = useWords();
    const { role } = useAccount();
    const offered = payoutFailure === STOPPED ? 'resume' : 'stop';
    // The question stays as it was asked, though the payout may change under it.
    const [asked, setAsked] = useState(null);
    const step = asked ?? offered;
    const word = (name) => t(`wallet.payout.${step}.${name}`, { workerName });
    return (
        <>
            {role === 'employer' && payoutStatus === 'failed' ? (
                <Button kind="outlined" label={word('button')} onPress={() => setAsked(offered)} />
            ) : null}
            <ConfirmDialog
                open={Boolean(asked)}
                onClose={() => setAsked(null)}
                title={word('title')}
                message={word('message')}
                label={word('confirm')}
                service={SERVICES[step]}
                input={{ payoutId: id }}
                options={{ verified: true, success: word('done') }}
            />
        </>
    );
};

export default PayAnotherWay;
