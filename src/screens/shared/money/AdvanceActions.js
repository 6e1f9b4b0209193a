// What each party can still do about an advance.
import { crewIdOf } from '@gongdao/functions/domain/crew.js';
import { canWriteOff, stillOwedOf } from '@gongdao/functions/domain/pay/advances.js';
import { STOPPED } from '@gongdao/functions/domain/pay/payoutAccount.js';
import { writeOffInput } from '@gongdao/functions/domain/schemas/wallet.js';
import { useState } from 'react';
import { FormDialog, FormText } from '../../../components/form/index.js';
import DecisionDialog from '../../../components/money/DecisionDialog.js';
import { ActionButton, AppText, Button, ConfirmDialog } from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useToday } from '../../../hooks/useNow.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { cancelAdvance, retryAdvance, writeOffAdvance } from '../../../services/advances.service.js';
import { crewRecord } from '../../../services/crew.service.js';
import PayAnotherWay from './PayAnotherWay.js';

export const WorkerActions = ({ advance }) => {
    const { t } = useWords();
    const [asking, setAsking] = useState(false);
    const label = t('wallet.advances.cancel.label');
    return (
        <>
            {advance.status === 'requested' ? (
                <Button kind="outlined" tone="bad" label={label} onPress={() => setAsking(true)} />
            ) : null}
            <ConfirmDialog
                open={asking}
                onClose={() => setAsking(false)}
                title={t('wallet.advances.cancel.title')}
                message={t('wallet.advances.cancel.message')}
                label={label}
                tone="bad"
                service={cancelAdvance}
                input={{ advanceId: advance.id }}
                options={{ success: t('wallet.advances.cancel.done') }}
            />
        </>
    );
};

export const EmployerActions = ({ advance }) => {
    const { t } = useWords();
    const today = useToday();
    const [dialog, setDialog] = useState(null);
    const close = () => setDialog(null);
    const input = { advanceId: advance.id };
    const { value: crew } = useValue(crewRecord(crewIdOf(advance.employerId, advance.workerId)));
    const retry = useAction(retryAdvance, { verified: true, success: t('payroll.progress.retried') });
    const writeOff = t('wallet.advances.writeOff.label');
    return (
        <>
            {advance.status === 'requested' ? (
                <Button label={t('wallet.advances.decide')} onPress={() => setDialog('decide')} />
            ) : null}
            {advance.payoutStatus === 'failed' && advance.payoutFailure !== STOPPED ? (
                <ActionButton action={retry} input={input} label={t('wallet.advances.retry')} />
            ) : null}
            <PayAnotherWay payout={advance} />
            {crew && canWriteOff(advance, crew, today) ? (
                <Button kind="outlined" tone="bad" label={writeOff} onPress={() => setDialog('writeOff')} />
            ) : null}
            <DecisionDialog advance={advance} open={dialog === 'decide'} onClose={close} />
            <FormDialog
                open={dialog === 'writeOff'}
                onClose={close}
                title={t('wallet.advances.writeOff.title', { fen: stillOwedOf(advance) })}
                label={writeOff}
                tone="bad"
                schema={writeOffInput}
                service={writeOffAdvance}
                initialValues={input}
                options={{ success: t('wallet.advances.writeOff.done') }}
            >
                <AppText tone="secondary">{t('wallet.advances.writeOff.message')}</AppText>
                <FormText optional name="note" label={t('wallet.advances.note')} />
            </FormDialog>
        </>
    );
};
