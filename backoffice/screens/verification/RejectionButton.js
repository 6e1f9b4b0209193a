// Rejects a submission, with one of the usual reasons or a typed one.
import { FormText, UsualAnswers } from '../../../src/components/form/index.js';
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
            <FormText multiline name="reason" label={t('common.reason')} />
            <UsualAnswers name="reason" answers={reasons} />
        </FormButton>
    );
};

export default RejectionButton;
