// What the reader can do about an open interview: answer it, move it, call it off, or join.
import { canJoin } from '@gongdao/functions/domain/talk/interviews.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useAction } from '../../hooks/useAction.js';
import { useWords } from '../../hooks/useWords.js';
import { acceptInterview, cancelInterview, declineInterview } from '../../services/interviews.service.js';
import { ActionButton, Button, ButtonBar, Callout, ConfirmButton } from '../ui/index.js';
import InviteButton from './InviteButton.js';
import { useOpenCall } from './useOpenCall.js';

const CALL_OFF = { seeker: declineInterview, employer: cancelInterview };

const CallOffButton = ({ input, style }) => {
    const { t } = useWords();
    const { role } = useAccount();
    const words = (name) => t(`talk.callOff.${role}.${name}`);
    return (
        <ConfirmButton
            buttonLabel={words('button')}
            style={style}
            title={words('title')}
            message={words('message')}
            label={words('confirm')}
            service={CALL_OFF[role]}
            input={input}
        />
    );
};

const InterviewActions = ({ application, interview }) => {
    const { t } = useWords();
    const { role } = useAccount();
    const openCall = useOpenCall(interview.id);
    const accept = useAction(acceptInterview, { inline: true });
    const input = { interviewId: interview.id };
    const joinable = canJoin(interview, role);
    return (
        <>
            <Callout tone="bad" message={accept.error} />
            {interview.status === 'scheduled' ? (
                <ButtonBar>
                    <CallOffButton input={input} />
                    {role === 'employer' ? (
                        <InviteButton application={application} moving={interview} />
                    ) : null}
                    {joinable ? null : (
                        <ActionButton action={accept} input={input} label={t('talk.interview.accept')} />
                    )}
                </ButtonBar>
            ) : null}
            {joinable ? <Button icon="video" label={t('talk.interview.join')} onPress={openCall} /> : null}
        </>
    );
};

export default InterviewActions;
