// Video calls: WebRTC, and the phone's audio route.
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection, RTCView } from 'react-native-webrtc';

// On Android the own picture must be lifted, or the other side's covers it.
const Picture = ({ stream, own, mirrored, label, style }) => (
    <RTCView
        streamURL={stream.toURL()}
        mirror={mirrored}
        zOrder={own ? 1 : 0}
        objectFit="cover"
        accessibilityLabel={label}
        style={style}
    />
);

export const calls = {
    Picture,
    createPeer: (configuration) => new RTCPeerConnection(configuration),
    capture: (constraints) => mediaDevices.getUserMedia(constraints),
    // Here a track's stop() only disables it; release() frees the camera and the microphone.
    release: (stream) => stream.release(),
    // A video call keeps the screen on, and plays through a headset or else the loudspeaker.
    startAudio: () => InCallManager.start({ media: 'video' }),
    stopAudio: () => InCallManager.stop(),
    // Null is that usual route; true would take the sound away from a headset.
    setLoudspeaker: (on) => InCallManager.setForceSpeakerphoneOn(on ? null : false),
};
