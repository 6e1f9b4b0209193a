// A video interview: the preview, the call, and what follows it.
import { isOpen } from '@gongdao/functions/domain/talk/interviews.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Loaded, Page, ReadState } from '../../../components/ui/index.js';
import { useValue } from '../../../hooks/useValue.js';
import { interviewById } from '../../../services/interviews.service.js';
import CallOver from './CallOver.js';
import CallPreview from './CallPreview.js';
import CallRoom from './CallRoom.js';
import NoCamera from './NoCamera.js';
import { useCamera } from './useCamera.js';

const OnCamera = ({ interview, onHangUp, onWriteInstead }) => {
    const camera = useCamera();
    const [joined, setJoined] = useState(false);
    if (camera.refusal) {
        return <NoCamera camera={camera} onWriteInstead={onWriteInstead} />;
    }
    if (!camera.stream) {
        return (
            <Page>
                <ReadState state="loading" />
            </Page>
        );
    }
    return joined ? (
        <CallRoom interview={interview} camera={camera} onHangUp={onHangUp} onWriteInstead={onWriteInstead} />
    ) : (
        <CallPreview interview={interview} camera={camera} onJoined={() => setJoined(true)} />
    );
};

const VideoCall = ({ interview }) => {
    const navigation = useNavigation();
    // The camera goes off at the tap, without waiting for the server.
    const [hungUp, setHungUp] = useState(false);
    const hangUp = () => (interview.status === 'live' ? setHungUp(true) : navigation.goBack());
    const openThread = () => navigation.popTo('Conversation', { applicationId: interview.applicationId });
    return isOpen(interview) && !hungUp ? (
        <OnCamera interview={interview} onHangUp={hangUp} onWriteInstead={openThread} />
    ) : (
        <CallOver interview={interview} onWriteInstead={openThread} />
    );
};

const VideoCallScreen = ({ route }) => (
    <Loaded page read={useValue(interviewById(route.params.interviewId))}>
        {(interview) => <VideoCall key={interview.id} interview={interview} />}
    </Loaded>
);

export default VideoCallScreen;
