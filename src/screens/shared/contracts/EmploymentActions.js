// What can follow a signed contract: new terms or a renewal from the employer, or an ending from either party.
import { isActive } from '@gongdao/functions/domain/contracts/terms.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import EndEmploymentDialog from '../../../components/contracts/EndEmploymentDialog.js';
import { Item, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useToday } from '../../../hooks/useNow.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { employmentUnder } from '../../../services/contracts.service.js';
import { crewRecord } from '../../../services/crew.service.js';

const EmploymentActions = ({ contract: { id, crewId } }) => {
    const { t } = useWords();
    const { role } = useAccount();
    const navigation = useNavigation();
    const today = useToday();
    const { value: crew } = useValue(crewRecord(crewId));
    const { value: employment } = useValue(employmentUnder(id));
    const [ending, setEnding] = useState(false);
    if (!crew || !employment) {
        return null;
    }
    const successorId = employment.ending?.contractId;
    return (
        <>
            <Section>
                {successorId ? (
                    <Item
                        icon="file-text"
                        title={t('contracts.openSuccessor')}
                        onPress={() => navigation.push('Contract', { contractId: successorId })}
                    />
                ) : null}
                {!successorId && role === 'employer' ? (
                    <Item
                        icon="file-plus"
                        title={t('contracts.newTerms')}
                        onPress={() => navigation.navigate('ContractIssue', { crewId })}
                    />
                ) : null}
                {isActive(employment, today) && crew.lastDate > today ? (
                    <Item
                        icon="log-out"
                        tone="bad"
                        title={t(`contracts.end.title.${role}`)}
                        onPress={() => setEnding(true)}
                    />
                ) : null}
            </Section>
            <EndEmploymentDialog open={ending} onClose={() => setEnding(false)} crew={crew} />
        </>
    );
};

export default EmploymentActions;
