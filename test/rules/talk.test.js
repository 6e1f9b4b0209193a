import { test } from 'node:test';
import { expect } from 'expect';
import {
    addDoc,
    collection,
    deleteDoc,
    getDoc,
    getDocs,
    serverTimestamp,
    setDoc,
    updateDoc,
} from 'firebase/firestore';
import { conversationsOf } from '../../src/services/messages.service.js';
import { refusalOf } from '../support/outcomes.js';
import { allowed, denied, rulesWorld } from './support/rulesWorld.js';

const { as, docAs, given } = await rulesWorld();

const PAIR = { employerId: 'boss', seekerId: 'worker' };
const OUTSIDERS = ['rival', 'stranger', 'operator', null];
const THREAD = 'conversations/job_worker';
const [MESSAGES, SIGNALS] = [`${THREAD}/messages`, 'interviews/one/signals'];
const TALKING = { 'applications/job_worker': PAIR, 'interviews/one': { ...PAIR, status: 'live' } };

const sender = (path, usual) => (uid, changes) =>
    addDoc(collection(as(uid), path), { senderId: uid, sentAt: serverTimestamp(), ...usual, ...changes });
const write = sender(MESSAGES, { conversationId: 'job_worker', kind: 'text', body: '你好' });
const signal = sender(SIGNALS, { kind: 'hello', from: 'a', to: '', body: '' });

test('the two parties read their talk, and a third person reads none of it', async () => {
    await given(TALKING);
    await allowed(getDoc(docAs('worker', THREAD)));
    await denied(getDoc(docAs('rival', THREAD)));
    await given({ [THREAD]: { ...PAIR, lastAt: 1 } });
    const readsOf = (uid) => [
        ...[THREAD, 'interviews/one', 'blocks/boss_worker'].map((path) => getDoc(docAs(uid, path))),
        ...[MESSAGES, SIGNALS].map((path) => getDocs(collection(as(uid), path))),
    ];
    await Promise.all(['boss', 'worker'].flatMap(readsOf).map(allowed));
    await Promise.all(OUTSIDERS.flatMap(readsOf).map(denied));

    const listAs = (uid) =>
        conversationsOf({ uid: 'boss', role: 'employer' }).readOnce({ backend: { db: as(uid) }, limit: 20 });
    expect(await listAs('boss')).toHaveLength(1);
    expect(await refusalOf(listAs('rival'))).toEqual({ reason: 'forbidden' });
});

for (const [name, send] of Object.entries({ message: write, signal })) {
    test(`a ${name} is written only by its sender, once, at the server's time`, async () => {
        await given(TALKING);
        await allowed(send('boss'));
        const sent = await allowed(send('worker'));
        await denied(updateDoc(sent, { body: '改了', sentAt: serverTimestamp() }));
        await denied(deleteDoc(sent));
        for (const uid of OUTSIDERS) {
            await denied(send(uid));
            await denied(send(uid, { senderId: 'worker' }));
        }
        for (const changes of [
            { senderId: 'boss' },
            { sentAt: new Date(0) },
            { kind: 'invite' },
            { body: 1 },
            { body: 'x'.repeat(30_001) },
            { interviewId: 'one' },
        ]) {
            await denied(send('worker', changes));
        }
        await given({ 'profiles/worker': { role: 'seeker', sessionEpoch: 0, suspended: true } });
        await denied(send('worker'));
    });
}

test('a message has 1 to 2,000 characters, and a block stops both sides', async () => {
    await given(TALKING);
    await allowed(write('worker', { body: '𠮷'.repeat(2000) }));
    await denied(write('worker', { body: '工'.repeat(2001) }));
    await denied(write('worker', { body: ' ' }));
    await denied(write('worker', { conversationId: 'other' }));
    await given({ 'blocks/boss_worker': { ...PAIR, by: ['worker'] } });
    await denied(write('boss'));
    await denied(write('worker'));
    await denied(deleteDoc(docAs('boss', 'blocks/boss_worker')));
});

test('only the server changes an interview or a conversation, and only a live call takes signals', async () => {
    await given({ ...TALKING, 'interviews/one': { ...PAIR, status: 'scheduled' } });
    for (const uid of ['boss', 'worker']) {
        await denied(updateDoc(docAs(uid, 'interviews/one'), { status: 'live' }));
        await denied(setDoc(docAs(uid, THREAD), PAIR));
        await denied(signal(uid));
    }
});
