// An account's latest disputes and reports, so that a repeat offender shows before the operator decides.
import { useNavigation } from '@react-navigation/native';
import DisputeItem from '../../../src/components/disputes/DisputeItem.js';
import { Section } from '../../../src/components/ui/index.js';
import { useWords } from '../../../src/hooks/useWords.js';

const AccountDisputes = ({ disputes }) => {
    const { t } = useWords();
    const navigation = useNavigation();
    return (
        <Section title={t('office.accounts.disputes')}>
            {disputes.map((dispute) => (
                <DisputeItem
                    key={dispute.id}
                    dispute={dispute}
                    onPress={() => navigation.navigate('dispute', { disputeId: dispute.id })}
                />
            ))}
        </Section>
    );
};

export default AccountDisputes;
