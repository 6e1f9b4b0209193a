import { render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { openCamera, turnCamera } from '../../../src/services/callMedia.service.js';

// The libraries' own JavaScript runs, over stand-ins for their native halves.
const nativeHalf = () => new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn()) });
const [webRtc, audio] = [nativeHalf(), nativeHalf()];
Object.assign(NativeModules, { WebRTCModule: webRtc, InCallManager: audio });
const { calls } = jest.requireActual('../../../src/device/calls.js');

const TRACKS = ['audio', 'video'].map((kind) => ({
    id: kind,
    kind,
    enabled: true,
    readyState: 'live',
    settings: {},
}));

const open = ({ allowed = true } = {}) => {
    webRtc.requestPermission.mockResolvedValue(allowed);
    webRtc.getUserMedia.mockImplementation((constraints, succeed) => succeed('stream', TRACKS));
    return openCamera({ calls, permissions: { request: async () => 'granted' } });
};

test('the camera is shown, turned, and released together with the microphone', async () => {
    const stream = await open();
    render(<calls.Picture own mirrored stream={stream} label="me" />);
    expect(screen.getByLabelText('me').props).toMatchObject({ streamURL: 'stream', mirror: true, zOrder: 1 });
    await turnCamera({ stream, front: false });
    expect(webRtc.mediaStreamTrackApplyConstraints.mock.lastCall).toMatchObject([
        'video',
        { facingMode: 'environment', width: 640 },
    ]);
    calls.release(stream);
    expect(webRtc.mediaStreamTrackRelease.mock.calls).toEqual([['audio'], ['video']]);
});

test('a denial and a busy camera are told apart', async () => {
    await expect(open({ allowed: false })).rejects.toMatchObject({ reason: 'call-denied' });
    webRtc.getUserMedia.mockImplementationOnce((constraints, succeed, fail) =>
        fail('DOMException', 'AbortError'),
    );
    await expect(open()).rejects.toMatchObject({ reason: 'call-no-camera' });
});

test('sound takes the route of a video call, unless the earpiece is asked for', () => {
    calls.startAudio();
    [false, true].forEach(calls.setLoudspeaker);
    calls.stopAudio();
    expect(audio.start).toHaveBeenCalledWith('video', true, '');
    expect(audio.setForceSpeakerphoneOn.mock.calls).toEqual([[-1], [0]]);
    expect(audio.stop).toHaveBeenCalled();
});
