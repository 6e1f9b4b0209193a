// A phone with a camera and a microphone, and ways to see what its call really carries.
import { expect } from '@playwright/test';

// Runs in the page. A small picture and unfiltered sound spare the processor, and only loopback routes are tried.
const watchWebRtc = () => {
    window.call = { peers: [], tracks: [] };
    const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async ({ audio, video }) => {
        const stream = await capture({
            audio: audio && { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
            video: { ...video, width: 160, height: 120, frameRate: 5 },
        });
        window.call.tracks.push(...stream.getTracks());
        return stream;
    };
    window.RTCPeerConnection = class extends RTCPeerConnection {
        constructor(configuration) {
            super(configuration);
            window.call.peers.push(this);
        }

        async addIceCandidate(route) {
            return route.candidate.split(' ')[4] === '127.0.0.1' && super.addIceCandidate(route);
        }
    };
};

export const cameraPhone = async (newPhone, person) => {
    const phone = await newPhone({ as: person, permissions: ['camera', 'microphone'] });
    await phone.page.addInitScript(watchWebRtc);
    await phone.page.evaluate(watchWebRtc);
    return phone;
};

// Of the latest peer connection.
export const received = ({ page }) =>
    page.evaluate(async () => {
        const stats = (await window.call.peers.at(-1)?.getStats()) ?? new Map();
        const find = (type, kind) =>
            [...stats.values()].find((each) => each.type === type && each.kind === kind);
        const pair = stats.get(find('transport')?.selectedCandidatePairId);
        return {
            frames: find('inbound-rtp', 'video')?.framesDecoded ?? 0,
            sound: find('inbound-rtp', 'audio')?.totalAudioEnergy ?? 0,
            route: [pair?.localCandidateId, pair?.remoteCandidateId].map(
                (id) => stats.get(id)?.candidateType,
            ),
        };
    });

export const seesAndHears = async (phone) => {
    await expect.poll(async () => (await received(phone)).frames).toBeGreaterThan(2);
    await expect.poll(async () => (await received(phone)).sound).toBeGreaterThan(0);
    const picture = phone.page.getByLabel(phone.t('talk.call.theirPicture'));
    await expect.poll(() => picture.evaluate((video) => video.videoWidth)).toBeGreaterThan(0);
};

// The kinds of track that are being captured and sent.
export const capturing = ({ page }) =>
    page.evaluate(() =>
        window.call.tracks
            .filter(({ readyState, enabled }) => readyState === 'live' && enabled)
            .map(({ kind }) => kind),
    );
