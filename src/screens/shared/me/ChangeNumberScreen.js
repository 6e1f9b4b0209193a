// Moves the account to another number, with a code on each.
import { numberChange } from '@gongdao/functions/domain/schemas/account.js';
import FormCode from '../../../components/account/FormCode.js';
import SupportButton from '../../../components/account/SupportButton.js';
import { FormPage, FormText } from '../../../components/form/index.js';
import { Callout, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useWords } from '../../../hooks/useWords.js';
import { changeNumber, sendNewNumberCode } from '../../../services/account.service.js';

const ChangeNumberScreen = ({ navigation }) => {
    const { t } = useWords();
    const { role, profile } = useAccount();
    return (
        <FormPage
            label={t('account.number.change')}
            schema={numberChange}
            service={changeNumber}
            options={{ success: t('account.number.changed'), onDone: () => navigation.goBack() }}
        >
            {({ values: { phone } }) => (
                <>
                    {role === 'seeker' && !profile.payoutAccount ? (
                        <Callout tone="wait" message={t('account.number.wages')} />
                    ) : null}
                    <Section padded title={t('account.number.old')} note={t('account.number.lost')}>
                        <FormCode name="oldCode" />
                    </Section>
                    <Section padded title={t('account.number.new')}>
                        <FormText name="phone" label={t('account.phone')} prefix="+86" inputMode="tel" />
                        <FormCode
                            name="newCode"
                            label={t('account.number.newCode')}
                            service={sendNewNumberCode}
                            input={{ phone }}
                            disabled={!phone?.trim()}
                        />
                    </Section>
                    <SupportButton />
                </>
            )}
        </FormPage>
    );
};

export default ChangeNumberScreen;
