// The phone's own camera and microphone in a call.
import { refuse } from '@gongdao/functions/domain/refusal.js';

// Enough for a face, on a cheap phone and a paid data plan.
const pictureFrom = (front) => ({
    width: 640,
    height: 480,
    frameRate: 20,
    facingMode: front ? 'user' : 'environment',
});

// A browser and react-native-webrtc name a denial differently.
const DENIALS = ['NotAllowedError', 'SecurityError'];

export const openCamera = async ({ permissions, calls }) => {
    for (const name of ['camera', 'microphone']) {
        if ((await permissions.request(name)) !== 'granted') {
            refuse('call-denied');
        }
    }
    return calls
        .capture({ audio: true, video: pictureFrom(true) })
        .catch(({ name }) => (DENIALS.includes(name) ? refuse('call-denied') : refuse('call-no-camera')));
};

export const enableTracks = (stream, { microphone, camera }) =>
    stream.getTracks().forEach((track) => {
        track.enabled = track.kind === 'audio' ? microphone : camera;
    });

export const turnCamera = ({ stream, front }) =>
    Promise.all(stream.getVideoTracks().map((track) => track.applyConstraints(pictureFrom(front)))).catch(
        () => refuse('call-one-camera'),
    );
