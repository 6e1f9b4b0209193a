// Adds a statement to an open dispute, through a party's or the operator's `service`.
import { natureOf } from '@gongdao/functions/domain/disputes.js';
import { disputeStatement } from '@gongdao/functions/domain/schemas/disputes.js';
import { useWords } from '../../hooks/useWords.js';
import { FormDialog, FormText } from '../form/index.js';
import { Section } from '../ui/index.js';

const StatementDialog = ({ dispute, ...dialog }) => {
    const { t } = useWords();
    return (
        <FormDialog
            {...dialog}
            label={t('disputes.add.send')}
            schema={disputeStatement}
            toInput={(values) => ({ ...values, disputeId: dispute.id })}
        >
            <Section padded>
                <FormText
                    multiline
                    name="text"
                    label={t('disputes.add.label')}
                    hint={t(`disputes.${natureOf(dispute.subject)}.readers`)}
                />
            </Section>
        </FormDialog>
    );
};

export default StatementDialog;
