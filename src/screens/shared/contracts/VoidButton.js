// The employer takes back a contract that is not yet signed.
import { ConfirmButton } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { voidContract } from '../../../services/contracts.service.js';

const VoidButton = ({ contract: { id: contractId, workerName } }) => {
    const { t } = useWords();
    return (
        <ConfirmButton
            buttonLabel={t('contracts.void.open')}
            title={t('contracts.void.title')}
            message={t('contracts.void.message', { workerName })}
            label={t('contracts.void.confirm')}
            service={voidContract}
            input={{ contractId }}
            options={{ success: t('contracts.void.done') }}
        />
    );
};

export default VoidButton;
