// After an interview. The employer can hire or reject on the spot.
import { isCandidate } from '@gongdao/functions/domain/jobs/applications.js';
import { otherRole, partyNameOf } from '@gongdao/functions/domain/talk/parties.js';
import ApplicationStatus from '../../../components/jobs/ApplicationStatus.js';
import DecisionBar from '../../../components/jobs/DecisionBar.js';
import { Guidance, Item, Page, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { applicationById } from '../../../services/applications.service.js';

const CallOver = ({ interview, onWriteInstead }) => {
    const { t } = useWords();
    const { role } = useAccount();
    const { value: application } = useValue(applicationById(interview.applicationId));
    const undecided = application && isCandidate(application);
    const words =
        interview.status === 'missed'
            ? {
                  icon: 'video-off',
                  tone: 'quiet',
                  title: t('talk.over.missed'),
                  message: t('talk.over.arrange'),
              }
            : {
                  icon: 'check',
                  tone: 'good',
                  title: t('talk.over.done'),
                  message: undecided && t(`talk.over.${role}`),
              };
    return (
        <Page footer={role === 'employer' && undecided && <DecisionBar applications={[application]} />}>
            <Guidance {...words} />
            <Section>
                <Item
                    title={partyNameOf(interview, otherRole(role))}
                    detail={interview.jobTitle}
                    status={application && !undecided && <ApplicationStatus application={application} />}
                />
                <Item icon="message-circle" title={t('talk.write')} onPress={onWriteInstead} />
            </Section>
        </Page>
    );
};

export default CallOver;
