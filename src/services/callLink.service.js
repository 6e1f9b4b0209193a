// Keeps two phones connected. Each says hello with a new session whenever it starts or starts over, and
// a peer connection belongs to the pair of their latest sessions. So joining, rejoining after a crash
// and recovering from a drop are all one thing, and signals of an earlier pair are ignored.
// `onChange` gets { state: 'connecting' | 'connected' | 'reconnecting' | 'lost', theirStream }.
import { openPeer } from './callPeer.service.js';

export const PATIENCE_MS = {
    // A connection often heals by itself.
    drop: 5000,
    handshake: 30_000,
    beforeSayingLost: 45_000,
};

export const startCallLink = ({ calls, room, stream, offers, onChange }) => {
    let shown = { state: 'connecting', theirStream: null };
    let own = null;
    let pair = null;
    let signals = [];
    let stopped = false;
    const timers = {};

    const show = (changes) => onChange((shown = { ...shown, ...changes }));
    const clearTimers = () => Object.values(timers).forEach(clearTimeout);
    const setTimer = (name, ms, work) => {
        clearTimeout(timers[name]);
        timers[name] = setTimeout(work, ms);
    };
    // A signal that is lost stalls the handshake, and its timer starts over.
    const send = (signal) => stopped || room.send(signal).catch(() => {});

    const showTrying = (state) => {
        show({ state });
        setTimer('lost', PATIENCE_MS.beforeSayingLost, () => show({ state: 'lost' }));
    };

    const onState = (state) => {
        if (state === 'connected') {
            clearTimers();
            show({ state });
        } else if (['disconnected', 'failed', 'closed'].includes(state)) {
            setTimer('startOver', PATIENCE_MS.drop, startOver);
            if (shown.state === 'connected') {
                showTrying('reconnecting');
            }
        }
    };

    const pairUp = (from, to) => {
        pair?.peer.close();
        setTimer('startOver', PATIENCE_MS.handshake, startOver);
        if (shown.state === 'connected') {
            showTrying('reconnecting');
        }
        show({ theirStream: null });
        const peer = openPeer({
            calls,
            stream,
            offers,
            configuration: own.configuration,
            send: (kind, body) => send({ kind, from, to, body }),
            onStream: (theirStream) => show({ theirStream }),
            onState,
        });
        pair = { from, to, peer };
    };

    const followSignals = () => {
        // Where the hello is older than all the signals held, they are all of its session.
        const theirs = (signals.find(({ kind }) => kind === 'hello') ?? signals[0])?.from;
        if (stopped || !own || !theirs) {
            return;
        }
        if (pair?.from !== own.session || pair.to !== theirs) {
            pairUp(own.session, theirs);
        }
        pair.peer.take(signals.filter(({ from, to }) => from === theirs && to === own.session));
    };

    const startOver = async () => {
        setTimer('startOver', PATIENCE_MS.handshake, startOver);
        const configuration = await room.configuration().catch(() => null);
        if (configuration && shown.state !== 'connected') {
            own = { session: room.newSession(), configuration };
            send({ kind: 'hello', from: own.session, to: '', body: '' });
            followSignals();
        }
    };

    showTrying('connecting');
    startOver();

    return {
        // The other side's latest signals, newest first.
        hear(latest) {
            signals = latest;
            followSignals();
        },
        retry() {
            if (['reconnecting', 'lost'].includes(shown.state)) {
                showTrying('reconnecting');
                startOver();
            }
        },
        stop() {
            stopped = true;
            clearTimers();
            pair?.peer.close();
        },
    };
};
