// Where a contract stands, and why.
import { useNavigation } from '@react-navigation/native';
import ClashWarning from '../../../components/dayWork/ClashWarning.js';
import { Callout } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useToday } from '../../../hooks/useNow.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { employmentUnder } from '../../../services/contracts.service.js';

const Sent = ({ contract: { employerId, lapsesAt, replaces, values } }) => {
    const { t } = useWords();
    const { role } = useAccount();
    const { value: before } = useValue(replaces && employmentUnder(replaces));
    return (
        <>
            <Callout
                icon="edit-3"
                title={t(`contracts.waiting.${role}`)}
                message={t('contracts.waiting.until', { lapsesAt })}
            />
            <Callout
                message={
                    before &&
                    t('contracts.waiting.replaces', { before, after: values, date: values.startDate })
                }
            />
            <ClashWarning values={values} employerId={employerId} />
        </>
    );
};

const Signed = ({ contract }) => {
    const { t } = useWords();
    const today = useToday();
    const { value: employment } = useValue(employmentUnder(contract.id));
    const { ending, startDate, endDate } = employment ?? contract.values;
    if (ending) {
        const when = t(endDate < startDate ? 'contracts.ended.beforeStart' : 'contracts.ended.lastDay', {
            endDate,
        });
        const why = ending.reason && t('contracts.reasonGiven', { reason: ending.reason });
        return (
            <Callout
                title={t(`contracts.ended.by.${ending.by}`)}
                message={[when, why].filter(Boolean).join('\n')}
            />
        );
    }
    return endDate < today ? (
        <Callout title={t('contracts.ended.by.term')} message={t('contracts.ended.lastDay', { endDate })} />
    ) : (
        <Callout
            tone="good"
            icon="lock"
            title={t('contracts.statuses.signed')}
            message={t('contracts.readOnly')}
        />
    );
};

const Declined = ({ contract: { declineReason: reason } }) => {
    const { t } = useWords();
    return (
        <Callout
            tone="bad"
            title={t('contracts.statuses.declined')}
            message={t('contracts.reasonGiven', { reason })}
        />
    );
};

const Void = ({ contract: { voidCause, booked, jobId } }) => {
    const { t } = useWords();
    const navigation = useNavigation();
    const mayBookAgain = useAccount().role === 'seeker' && booked && voidCause === 'lapsed';
    const toJob = {
        label: t('dayWork.lapsed.open'),
        onPress: () => navigation.popTo('JobDetail', { jobId }, { merge: true }),
    };
    return (
        <Callout
            icon="slash"
            title={t('contracts.statuses.void')}
            message={t(mayBookAgain ? 'dayWork.lapsed.message' : `contracts.voidCauses.${voidCause}`)}
            link={mayBookAgain ? toJob : undefined}
        />
    );
};

const BY_STATUS = { sent: Sent, signed: Signed, declined: Declined, void: Void };

const ContractStanding = ({ contract }) => {
    const Standing = BY_STATUS[contract.status];
    return <Standing contract={contract} />;
};

export default ContractStanding;
