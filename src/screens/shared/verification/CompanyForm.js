// A company's name, address, credit code and licence.
import { companyForm } from '@gongdao/functions/domain/schemas/account.js';
import { FormText } from '../../../components/form/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useWords } from '../../../hooks/useWords.js';
import { submitCompany } from '../../../services/verification.service.js';
import SubmissionForm from './SubmissionForm.js';

const CompanyForm = () => {
    const { t } = useWords();
    const { companyName, address, creditCode, rejectReason } = useAccount().employer;
    return (
        <SubmissionForm
            kind="company"
            schema={companyForm}
            service={submitCompany}
            rejectReason={rejectReason}
            initialValues={{ companyName, address, creditCode }}
        >
            <FormText
                name="companyName"
                label={t('account.verify.companyName')}
                hint={t('account.verify.companyNameHint')}
            />
            <FormText name="address" label={t('account.verify.address')} autoComplete="street-address" />
            <FormText
                name="creditCode"
                label={t('account.verify.creditCode')}
                hint={t('account.verify.creditCodeHint')}
                autoCapitalize="characters"
                autoCorrect={false}
            />
        </SubmissionForm>
    );
};

export default CompanyForm;
