// In an application's dialog: its interview, and the ways to write and to invite. `onLeave` closes the dialog.
import { isCandidate } from '@gongdao/functions/domain/jobs/applications.js';
import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/useWords.js';
import { Button, ButtonBar } from '../ui/index.js';
import InterviewCard from './InterviewCard.js';
import InviteButton from './InviteButton.js';
import { useTalkWith } from './useTalkWith.js';

const ApplicationTalk = ({ application, onLeave }) => {
    const { t } = useWords();
    const navigation = useNavigation();
    const { canInvite } = useTalkWith(application);
    const openThread = () => {
        onLeave();
        navigation.navigate('Conversation', { applicationId: application.id });
    };
    return (
        <>
            {application.interviewId && isCandidate(application) ? (
                <InterviewCard application={application} />
            ) : null}
            <ButtonBar>
                <Button kind="outlined" label={t('talk.write')} onPress={openThread} />
                {canInvite ? <InviteButton application={application} onDone={openThread} /> : null}
            </ButtonBar>
        </>
    );
};

export default ApplicationTalk;
