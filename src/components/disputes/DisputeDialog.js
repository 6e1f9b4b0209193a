// Opens a dispute, or makes a report, on a `subject` (see domain/disputes.js).
import { natureOf } from '@gongdao/functions/domain/disputes.js';
import { disputeOpening } from '@gongdao/functions/domain/schemas/disputes.js';
import { useWords } from '../../hooks/useWords.js';
import { openDispute } from '../../services/disputes.service.js';
import { FormDialog, FormText } from '../form/index.js';
import { Callout, Section } from '../ui/index.js';

const DisputeDialog = ({ subject, onDone, ...dialog }) => {
    const { t } = useWords();
    const nature = natureOf(subject);
    return (
        <FormDialog
            {...dialog}
            title={t(`disputes.start.${subject.kind}`)}
            label={t('disputes.send')}
            schema={disputeOpening}
            service={openDispute}
            toInput={(values) => ({ ...values, subject })}
            options={{ success: t('disputes.sent'), onDone }}
        >
            <Section padded>
                <FormText
                    multiline
                    name="text"
                    label={t('disputes.what')}
                    hint={t(`disputes.${nature}.hint`)}
                />
            </Section>
            <Callout icon="shield" message={t(`disputes.${nature}.promise`)} />
        </FormDialog>
    );
};

export default DisputeDialog;
