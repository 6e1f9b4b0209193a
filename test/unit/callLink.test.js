import { beforeEach, mock, test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { expect } from 'expect';
import { PATIENCE_MS, startCallLink } from '../../src/services/callLink.service.js';

beforeEach(() => {
    mock.timers.reset();
    mock.timers.enable({ apis: ['setTimeout'] });
});

// Like a real one, it refuses a second description, and a candidate that comes before the first.
class Peer extends EventTarget {
    added = [];

    constructor(name) {
        super();
        this.name = name;
    }

    emit = (type, details) => this.dispatchEvent(Object.assign(new Event(type), details));
    addTrack = () => {};
    close = () => (this.connectionState = 'closed');
    createOffer = async () => ({ type: 'offer', sdp: this.name });
    createAnswer = async () => ({ type: 'answer', sdp: this.name });

    become(state) {
        this.connectionState = state;
        this.emit('connectionstatechange');
    }

    // So its candidates are always sent ahead of its description.
    async setLocalDescription() {
        ['host', 'relay'].forEach((route) =>
            this.emit('icecandidate', { candidate: { candidate: `${this.name} ${route}` } }),
        );
    }

    async setRemoteDescription({ sdp }) {
        expect(this.partner).toBeUndefined();
        this.partner = sdp;
        this.emit('track', { streams: [sdp] });
    }

    async addIceCandidate({ candidate }) {
        expect(this.partner).toBeDefined();
        this.added.push(candidate);
        this.become('connected');
    }
}

const newCall = () => {
    let serial = 0;
    const phones = [true, false].map((offers) => ({ offers, sent: [], peers: [], online: true }));
    const deliver = () =>
        phones.forEach((phone, index) => phone.online && phone.link?.hear([...phones[1 - index].sent]));
    for (const phone of phones) {
        const reach = () => (phone.online ? Promise.resolve({}) : Promise.reject(new Error('No signal')));
        const room = {
            newSession: () => `session ${++serial}`,
            configuration: reach,
            // Every signal arrives twice.
            send: (signal) => reach().then(() => phone.sent.unshift(signal, { ...signal }) && deliver()),
        };
        const calls = { createPeer: () => phone.peers[phone.peers.push(new Peer(`peer ${++serial}`)) - 1] };
        phone.join = () => {
            const onChange = (shown) => Object.assign(phone, shown);
            phone.link = startCallLink({
                calls,
                room,
                stream: { getTracks: () => [] },
                offers: phone.offers,
                onChange,
            });
            deliver();
            return settle();
        };
    }
    return phones;
};

const pass = (ms) => {
    mock.timers.tick(ms);
    return settle();
};

const expectConnected = (phones) =>
    phones.forEach(({ state, theirStream, peers }, index) => {
        const { name } = phones[1 - index].peers.at(-1);
        expect({ state, theirStream }).toEqual({ state: 'connected', theirStream: name });
        expect(peers.at(-1).added.sort()).toEqual([`${name} host`, `${name} relay`]);
        expect(peers.filter(({ connectionState }) => connectionState !== 'closed')).toHaveLength(1);
    });

const connectedCall = async () => {
    const phones = newCall();
    await Promise.all(phones.map((phone) => phone.join()));
    return phones;
};

for (const [index, side] of ['the employer', 'the seeker'].entries()) {
    test(`${side} joins first; candidates that come early and twice are each added once`, async () => {
        const phones = newCall();
        await phones[index].join();
        expect(phones[index].state).toBe('connecting');
        await phones[1 - index].join();
        expectConnected(phones);
    });

    test(`${side} comes back after the app died, among the old signals`, async () => {
        const phones = await connectedCall();
        phones[index].link.stop();
        await phones[index].join();
        expectConnected(phones);
    });

    test(`a drop that only ${side} notices is mended`, async () => {
        const phones = await connectedCall();
        phones[index].peers.at(-1).become('failed');
        expect(phones[index].state).toBe('reconnecting');
        await pass(PATIENCE_MS.drop);
        expectConnected(phones);
    });
}

test('both join at once, and a drop that heals by itself costs no new connection', async () => {
    const phones = await connectedCall();
    phones[0].peers[0].become('disconnected');
    phones[0].peers[0].become('connected');
    await pass(PATIENCE_MS.beforeSayingLost);
    expectConnected(phones);
    expect(phones.map(({ peers }) => peers.length)).toEqual([1, 1]);
});

test('a long drop is called lost, and is still mended when the signal returns', async () => {
    const phones = await connectedCall();
    phones[1].online = false;
    phones.forEach(({ peers }) => peers[0].become('disconnected'));
    await pass(PATIENCE_MS.beforeSayingLost);
    expect(phones.map(({ state }) => state)).toEqual(['lost', 'lost']);
    phones[1].online = true;
    await pass(PATIENCE_MS.handshake);
    expectConnected(phones);
});

test('a phone that leaves while it is starting opens and sends nothing', async () => {
    const [employer, seeker] = newCall();
    await seeker.join();
    employer.join();
    employer.link.stop();
    await pass(PATIENCE_MS.beforeSayingLost);
    expect([employer.peers, employer.sent]).toEqual([[], []]);
});
