// A contract in a list, under the other party's name.
import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../hooks/useAccount.js';
import { useWords } from '../../hooks/useWords.js';
import { AppText, Item, StatusDot } from '../ui/index.js';

const TONES = { sent: 'wait', signed: 'good', declined: 'bad', void: 'quiet' };

export const otherPartyOf = (contract, role) =>
    role === 'employer' ? contract.workerName : contract.companyName;

const ContractItem = ({ contract }) => {
    const { t, format } = useWords();
    const { role } = useAccount();
    const navigation = useNavigation();
    const { id: contractId, values, status } = contract;
    return (
        <Item
            title={otherPartyOf(contract, role)}
            detail={values.jobTitle}
            tags={<AppText kind="caption">{t('contracts.startsOn', { date: values.startDate })}</AppText>}
            value={format.pay(values)}
            valueKind="strong"
            status={<StatusDot tone={TONES[status]} label={t(`contracts.statuses.${status}`)} />}
            onPress={() => navigation.navigate('Contract', { contractId })}
        />
    );
};

export default ContractItem;
