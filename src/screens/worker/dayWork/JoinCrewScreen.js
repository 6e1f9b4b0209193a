// Takes an employer's crew code. Its job stays listed here, since verification may come in between.
import { crewCodeInput } from '@gongdao/functions/domain/schemas/dayWork.js';
import VerificationPrompt from '../../../components/account/VerificationPrompt.js';
import { FormPage, FormText } from '../../../components/form/index.js';
import MenuItem from '../../../components/home/MenuItem.js';
import { Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { enterCrewCode, passesOf } from '../../../services/dayWork.service.js';

const JoinCrewScreen = ({ navigation }) => {
    const { t } = useWords();
    const { value: passes = [] } = useValue(passesOf(useAccount().uid));
    return (
        <FormPage
            label={t('dayWork.join.find')}
            schema={crewCodeInput}
            service={enterCrewCode}
            options={{ onDone: ({ jobId }) => navigation.navigate('JobDetail', { jobId }) }}
        >
            <Section padded>
                <FormText
                    name="code"
                    label={t('dayWork.join.code')}
                    hint={t('dayWork.join.hint')}
                    inputMode="numeric"
                    autoComplete="off"
                />
            </Section>
            <Section title={t('dayWork.join.yours')}>
                {passes.map(({ jobId, jobTitle, companyName }) => (
                    <MenuItem
                        key={jobId}
                        to="JobDetail"
                        params={{ jobId }}
                        title={jobTitle}
                        detail={companyName}
                    />
                ))}
            </Section>
            <VerificationPrompt />
        </FormPage>
    );
};

export default JoinCrewScreen;
