// One peer connection and its handshake. The side that `offers` is fixed, so two offers never cross.
import { oneAtATime } from '../utils/oneAtATime.js';

const inTurn = oneAtATime();

export const openPeer = ({ calls, configuration, stream, offers, send, onStream, onState }) => {
    const peer = calls.createPeer({ ...configuration, bundlePolicy: 'max-bundle' });
    const added = new Set();
    let described = false;
    let closed = false;

    const on = (event, listener) => peer.addEventListener(event, (details) => closed || listener(details));
    on(
        'icecandidate',
        ({ candidate }) => candidate?.candidate && send('candidate', JSON.stringify(candidate)),
    );
    on('track', ({ streams }) => onStream(streams[0]));
    on('connectionstatechange', () => onState(peer.connectionState));
    stream.getTracks().forEach((track) => peer.addTrack(track, stream));

    const step = (work) => inTurn(peer, () => closed || work()).catch(() => closed || onState('failed'));

    const describeSelf = async (description) => {
        await peer.setLocalDescription(description);
        send(description.type, description.sdp);
    };

    const takeDescription = async ({ kind, body }) => {
        await peer.setRemoteDescription({ type: kind, sdp: body });
        described = true;
        if (!offers) {
            await describeSelf(await peer.createAnswer());
        }
    };

    const takeCandidate = async ({ body }) => {
        added.add(body);
        try {
            await peer.addIceCandidate(JSON.parse(body));
        } catch {
            // One route that this phone cannot use does not spoil the others.
        }
    };

    if (offers) {
        step(async () => describeSelf(await peer.createOffer()));
    }

    return {
        // Takes all of the other side's signals so far, in any order and as often as they come.
        take: (signals) =>
            step(async () => {
                const description = signals.find(({ kind }) => kind === (offers ? 'answer' : 'offer'));
                if (description && !described) {
                    await takeDescription(description);
                }
                for (const signal of signals) {
                    if (described && signal.kind === 'candidate' && !added.has(signal.body)) {
                        await takeCandidate(signal);
                    }
                }
            }),
        close() {
            closed = true;
            peer.close();
        },
    };
};
