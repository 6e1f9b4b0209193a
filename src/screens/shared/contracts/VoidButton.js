// The employer takes back a contract that is not yet signed.
import { useState } from 'react';
import { Button, ConfirmDialog } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { voidContract } from '../../../services/contracts.service.js';

const VoidButton = ({ contract: { id: contractId, workerName } }) => {
    const { t } = useWords();
    const [asking, setAsking] = useState(false);
    return (
        <>
            <Button
                kind="outlined"
                tone="bad"
                label={t('contracts.void.open')}
                onPress={() => setAsking(true)}
            />
            <ConfirmDialog
                open={asking}
                onClose={() => setAsking(false)}
                title={t('contracts.void.title')}
                message={t('contracts.void.message', { workerName })}
                label={t('contracts.void.confirm')}
                tone="bad"
                service={voidContract}
                input={{ contractId }}
                options={{ success: t('contracts.void.done') }}
            />
        </>
    );
};

export default VoidButton;
