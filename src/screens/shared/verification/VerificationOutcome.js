// Nothing is left to fill in: the account waits for the operator, or is verified.
import { useNavigation } from '@react-navigation/native';
import VerifyStatus from '../../../components/account/VerifyStatus.js';
import { Button, Guidance, Item, Page, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useWords } from '../../../hooks/useWords.js';

const LOOKS = { pending: { icon: 'clock' }, verified: { icon: 'check', tone: 'good' } };

const VerificationOutcome = () => {
    const { t } = useWords();
    const navigation = useNavigation();
    const { profile, employer, role, verified } = useAccount();
    const status = verified ? 'verified' : 'pending';
    return (
        <Page footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
            <Guidance
                {...LOOKS[status]}
                title={t(`account.verify.${status}.title`)}
                message={t(`account.verify.${status}.${role}`)}
            />
            <Section>
                <Item
                    title={t('account.verify.person')}
                    detail={profile.submittedName}
                    status={<VerifyStatus status={profile.verifyStatus} />}
                />
            </Section>
            {employer ? (
                <Section>
                    <Item
                        title={t('account.verify.company')}
                        detail={employer.companyName}
                        status={<VerifyStatus status={employer.verifyStatus} />}
                    />
                    <Item title={t('account.verify.address')} detail={employer.address} />
                    <Item title={t('account.verify.creditCode')} detail={employer.creditCode} />
                </Section>
            ) : null}
        </Page>
    );
};

export default VerificationOutcome;
