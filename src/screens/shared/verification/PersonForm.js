// A person's legal name, ID number and both sides of the card.
import { personForm } from '@gongdao/functions/domain/schemas/account.js';
import FormIdNumber from '../../../components/account/FormIdNumber.js';
import { FormText } from '../../../components/form/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useWords } from '../../../hooks/useWords.js';
import { submitPerson } from '../../../services/verification.service.js';
import SubmissionForm from './SubmissionForm.js';

const PersonForm = () => {
    const { t } = useWords();
    const { rejectReason, submittedName } = useAccount().profile;
    return (
        <SubmissionForm
            kind="person"
            schema={personForm}
            service={submitPerson}
            rejectReason={rejectReason}
            initialValues={{ legalName: submittedName }}
        >
            <FormText
                name="legalName"
                label={t('account.verify.legalName')}
                hint={t('account.verify.legalNameHint')}
                autoComplete="name"
            />
            <FormIdNumber hint={t('account.verify.idNumberHint')} />
        </SubmissionForm>
    );
};

export default PersonForm;
