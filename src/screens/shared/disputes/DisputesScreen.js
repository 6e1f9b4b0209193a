// A person's disputes and reports, newest first.
import DisputeItem from '../../../components/disputes/DisputeItem.js';
import { LiveList, Page } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useList } from '../../../hooks/useList.js';
import { useWords } from '../../../hooks/useWords.js';
import { disputesOf } from '../../../services/disputes.service.js';

const DisputesScreen = ({ navigation }) => {
    const { t } = useWords();
    return (
        <Page fixed>
            <LiveList
                list={useList(disputesOf(useAccount()))}
                renderRow={(dispute) => (
                    <DisputeItem
                        dispute={dispute}
                        onPress={() => navigation.navigate('Dispute', { disputeId: dispute.id })}
                    />
                )}
                empty={{
                    icon: 'flag',
                    title: t('disputes.empty.title'),
                    message: t('disputes.empty.message'),
                }}
            />
        </Page>
    );
};

export default DisputesScreen;
