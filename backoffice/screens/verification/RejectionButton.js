// Rejects a submission, with one of the usual reasons or a typed one.
import { FormText } from '../../../src/components/form/index.js';
import { ChoiceChip, Inline } from '../../../src/components/ui/index.js';
import { useWords } from '../../../src/hooks/useWords.js';
import FormButton from '../../components/FormButton.js';

const USUAL_REASONS = ['unclear', 'different', 'expired'];

const RejectionButton = ({ submission: { uid, submissionId, legalName, companyName }, ...form }) => {
    const { t } = useWords();
    const reasons = USUAL_REASONS.map((name) => t(`office.reject.reasons.${name}`));
    return (
        <FormButton
            {...form}
            words="office.reject"
            tone="bad"
            about={legalName ?? companyName}
            input={{ uid, submissionId, verdict: 'reject' }}
        >
            {({ form: { change } }) => (
                <>
                    <FormText multiline name="reason" label={t('common.reason')} />
                    <Inline>
                        {reasons.map((reason) => (
                            <ChoiceChip
                                key={reason}
                                label={reason}
                                onPress={() => change('reason', reason)}
                            />
                        ))}
                    </Inline>
                </>
            )}
        </FormButton>
    );
};

export default RejectionButton;
