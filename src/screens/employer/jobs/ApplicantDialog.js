// An applicant's card, with the employer's decision below it.
import { UNDECIDED } from '@gongdao/functions/domain/jobs/applications.js';
import { useNavigation } from '@react-navigation/native';
import ApplicationStatus from '../../../components/jobs/ApplicationStatus.js';
import DecisionBar from '../../../components/jobs/DecisionBar.js';
import { useJobWords } from '../../../components/jobs/useJobWords.js';
import ApplicationTalk from '../../../components/talk/ApplicationTalk.js';
import { BottomDialog, Initials, Item, Pill, Section } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';

const ApplicantCard = ({ application, onLeave }) => {
    const { t, format } = useWords();
    const words = useJobWords();
    const navigation = useNavigation();
    const { seekerName, card, contractId, rejectReason } = application;
    const unsaid = t('jobs.applicants.unsaid');
    const openContract = () => {
        onLeave();
        navigation.navigate('Contract', { contractId });
    };
    return (
        <>
            <Section>
                <Item
                    leading={<Initials name={seekerName} />}
                    title={seekerName}
                    tags={<Pill tone="good" icon="shield" label={t('jobs.applicants.verified')} />}
                />
                <Item title={t('jobs.fields.city')} value={words.city(card.city) || unsaid} />
                <Item title={t('jobs.applicants.trades')} value={words.trades(card.trades) || unsaid} />
                {card.workRecord ? (
                    <Item title={t('dayWork.record.onCard')} value={words.record(card.workRecord)} />
                ) : null}
            </Section>
            <ApplicationTalk application={application} onLeave={onLeave} />
            <Section>
                <Item title={application.jobTitle} status={<ApplicationStatus application={application} />} />
                <Item title={t('jobs.appliedAt')} value={format.moment(application.appliedAt)} />
                {rejectReason ? <Item title={t('common.reason')} detail={rejectReason} /> : null}
                {contractId ? <Item title={t('jobs.seeContract')} onPress={openContract} /> : null}
            </Section>
        </>
    );
};

const ApplicantDialog = ({ application, onClose }) => {
    const { t } = useWords();
    const footer = UNDECIDED.includes(application?.status) && (
        <DecisionBar applications={[application]} onDone={onClose} />
    );
    return (
        <BottomDialog open={application} onClose={onClose} title={t('jobs.applicants.card')} footer={footer}>
            {application ? <ApplicantCard application={application} onLeave={onClose} /> : null}
        </BottomDialog>
    );
};

export default ApplicantDialog;
