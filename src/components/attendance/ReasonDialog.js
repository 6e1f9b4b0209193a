// A decision that needs words for the worker. `input` is the rest of what is sent, and `children` are
// any fields before the reason.
import { useWords } from '../../hooks/useWords.js';
import { FormDialog, FormText } from '../form/index.js';
import { Section } from '../ui/index.js';

const ReasonDialog = ({ input, reasonLabel, children, ...form }) => {
    const { t } = useWords();
    return (
        <FormDialog {...form} toInput={(values) => ({ ...input, ...values })}>
            <Section padded>
                {children}
                <FormText
                    multiline
                    name="reason"
                    label={reasonLabel ?? t('common.reason')}
                    hint={t('attendance.workerSeesIt')}
                />
            </Section>
        </FormDialog>
    );
};

export default ReasonDialog;
