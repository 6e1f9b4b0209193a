// The contract as the worker will see it, and the button that sends it. `preview` is { text, workerNames, input }.
import ContractText from '../../../components/contracts/ContractText.js';
import KeyTerms from '../../../components/contracts/KeyTerms.js';
import { Callout, ConfirmDialog } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { issueContract } from '../../../services/contracts.service.js';

const PreviewDialog = ({ preview, onClose, onSent }) => {
    const { t } = useWords();
    const { text, workerNames = [], input } = preview ?? {};
    const people = workerNames.length;
    return (
        <ConfirmDialog
            open={preview}
            onClose={onClose}
            title={t('contracts.issue.previewTitle')}
            message={people > 1 ? t('contracts.issue.eachGetsOwn', { workerName: workerNames[0] }) : null}
            label={t(people > 1 ? 'contracts.issue.sendToMany' : 'contracts.issue.send', { people })}
            service={issueContract}
            input={input}
            options={{ success: t('contracts.issue.done'), onDone: onSent }}
        >
            {preview ? (
                <>
                    <KeyTerms
                        values={input}
                        party={people > 1 ? t('payroll.workers', { count: people }) : workerNames[0]}
                    />
                    {people > 1 ? (
                        <Callout icon="users" message={workerNames.join(t('contracts.issue.betweenNames'))} />
                    ) : null}
                    <ContractText text={text} language={input.language} />
                </>
            ) : null}
        </ConfirmDialog>
    );
};

export default PreviewDialog;
