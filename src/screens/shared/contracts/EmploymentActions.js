// What can follow a signed contract: new terms or a renewal from the employer, an ending from either party,
// and the worker's proof of work.
import { canEndEarly } from '@gongdao/functions/domain/contracts/terms.js';
import { termsOn } from '@gongdao/functions/domain/crew.js';
import { chinaDate } from '@gongdao/functions/domain/dates.js';
import { canCancel, firstDayToCancel, isBooking } from '@gongdao/functions/domain/dayWork/cancelling.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import EndEmploymentDialog from '../../../components/contracts/EndEmploymentDialog.js';
import CancelBookingDialog from '../../../components/dayWork/CancelBookingDialog.js';
import ProofItem from '../../../components/dayWork/ProofItem.js';
import { Item, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useNow } from '../../../hooks/useNow.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { employmentUnder } from '../../../services/contracts.service.js';
import { crewRecord } from '../../../services/crew.service.js';

const EmploymentActions = ({ contract }) => {
    const { id, crewId } = contract;
    const { t } = useWords();
    const { role } = useAccount();
    const navigation = useNavigation();
    const now = useNow();
    const today = chinaDate(now);
    const { value: crew } = useValue(crewRecord(crewId));
    const { value: employment } = useValue(employmentUnder(id));
    const [ending, setEnding] = useState(false);
    const [cancelling, setCancelling] = useState(false);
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
                {role === 'seeker' && isBooking(employment) && termsOn(crew, today)?.employmentId === id ? (
                    <Item
                        icon="map-pin"
                        title={t('checkIn.open')}
                        onPress={() => navigation.navigate('CheckIn', { crewId })}
                    />
                ) : null}
                {role === 'seeker' ? (
                    <ProofItem
                        contract={contract}
                        title={t('dayWork.proof.title')}
                        detail={t('dayWork.proof.about')}
                    />
                ) : null}
                {canCancel(crew, employment, { role, now }) ? (
                    <Item
                        icon="x-circle"
                        tone="bad"
                        title={t('dayWork.cancel.open')}
                        onPress={() => setCancelling(true)}
                    />
                ) : null}
                {!isBooking(employment) && canEndEarly(crew, employment, today) ? (
                    <Item
                        icon="log-out"
                        tone="bad"
                        title={t(`contracts.end.title.${role}`)}
                        onPress={() => setEnding(true)}
                    />
                ) : null}
            </Section>
            <CancelBookingDialog
                open={cancelling}
                onClose={() => setCancelling(false)}
                employment={employment}
                firstDay={firstDayToCancel(crew, employment, { role, now })}
            />
            <EndEmploymentDialog open={ending} onClose={() => setEnding(false)} crew={crew} />
        </>
    );
};

export default EmploymentActions;
