// The browser's own WebRTC. It has no audio routes, so the handset only notes which one was asked for.
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { handset } from '../handset.js';

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

const Picture = ({ stream, own, mirrored, label, style }) => {
    const video = useRef(null);
    useEffect(() => {
        video.current.srcObject = stream;
    }, [stream]);
    return (
        <View style={style}>
            <video
                ref={video}
                aria-label={label}
                autoPlay
                playsInline
                muted={own}
                style={{ ...FILL, scale: mirrored ? '-1 1' : undefined }}
            />
        </View>
    );
};

export const calls = {
    Picture,
    createPeer: (configuration) => new RTCPeerConnection(configuration),
    capture: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
    release: (stream) => stream.getTracks().forEach((track) => track.stop()),
    startAudio: () => handset.set({ callAudio: 'loudspeaker' }),
    stopAudio: () => handset.set({ callAudio: null }),
    setLoudspeaker: (on) => handset.set({ callAudio: on ? 'loudspeaker' : 'earpiece' }),
};
