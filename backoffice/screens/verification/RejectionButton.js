// Rejects a submission, with one of the usual reasons or a typed one.
import { PHOTO_SLOTS } from '@gongdao/functions/domain/identity/verification.js';
import { FormText, UsualAnswers } from '../../../src/components/form/index.js';
import { useWords } from '../../../src/hooks/useWords.js';
import FormButton from '../../components/FormButton.js';

const USUAL_REASONS = ['different', 'expired'];

const RejectionButton = ({ submission, ...form }) => {
    const { uid, submissionId, kind, language: lng, legalName, companyName } = submission;
    const { t } = useWords();
    // In the sender's language, and naming the photo, since they take only that one again.
    const reasons = [
        ...PHOTO_SLOTS[kind].map((slot) => t('office.reject.reasons.unclear', { slot, lng })),
        ...USUAL_REASONS.map((name) => t(`office.reject.reasons.${name}`, { lng })),
    ];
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
