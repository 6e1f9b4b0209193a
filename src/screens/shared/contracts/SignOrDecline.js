// The worker's two answers to a contract.
import { declineInput } from '@gongdao/functions/domain/schemas/contracts.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormDialog, FormText, UsualAnswers } from '../../../components/form/index.js';
import { AppText, Button, ButtonBar } from '../../../components/ui/index.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useVerifiedGate } from '../../../hooks/useVerifiedGate.js';
import { useWords } from '../../../hooks/useWords.js';
import { declineContract } from '../../../services/contracts.service.js';

const USUAL_REASONS = ['pay', 'hours', 'distance', 'otherJob'];

const SignOrDecline = ({ contract: { id: contractId, docHash, workerName } }) => {
    const { t } = useWords();
    const navigation = useNavigation();
    const online = useOnline();
    const passesGate = useVerifiedGate();
    const [declining, setDeclining] = useState(false);
    // The hash is that of the text on this screen.
    const openPad = () => passesGate() && navigation.navigate('Signing', { contractId, docHash, workerName });
    return (
        <>
            {online ? null : (
                <AppText kind="detail" centred>
                    {t('contracts.sign.needsSignal')}
                </AppText>
            )}
            <ButtonBar>
                <Button
                    kind="outlined"
                    tone="bad"
                    label={t('contracts.decline.open')}
                    disabled={!online}
                    onPress={() => setDeclining(true)}
                />
                <Button icon="edit-3" label={t('contracts.sign.open')} disabled={!online} onPress={openPad} />
            </ButtonBar>
            <FormDialog
                open={declining}
                onClose={() => setDeclining(false)}
                title={t('contracts.decline.title')}
                label={t('contracts.decline.confirm')}
                tone="bad"
                schema={declineInput}
                service={declineContract}
                initialValues={{ contractId }}
                options={{ success: t('contracts.decline.done') }}
            >
                <UsualAnswers
                    name="reason"
                    answers={USUAL_REASONS.map((name) => t(`contracts.decline.reasons.${name}`))}
                />
                <FormText
                    name="reason"
                    label={t('common.reason')}
                    hint={t('contracts.decline.hint')}
                    multiline
                />
            </FormDialog>
        </>
    );
};

export default SignOrDecline;
