import { test } from 'node:test';
import { getDoc } from 'firebase/firestore';
import { allowed, denied, rulesWorld } from './support/rulesWorld.js';

const { docAs, given } = await rulesWorld();

test('a profile is read by its owner alone', async () => {
    await allowed(getDoc(docAs('worker', 'profiles/worker')));
    await denied(getDoc(docAs('boss', 'profiles/worker')));
    await denied(getDoc(docAs(null, 'profiles/worker')));
});

test('a newcomer can learn that they have no profile, and nobody else can', async () => {
    await allowed(getDoc(docAs('newcomer', 'profiles/newcomer')));
    await denied(getDoc(docAs('stranger', 'profiles/newcomer')));
});

test('a token from before every device was signed out reads nothing private', async () => {
    await allowed(getDoc(docAs('worker', 'crew/boss_worker')));
    await given({ 'profiles/worker': { role: 'seeker', sessionEpoch: 1 } });
    await denied(getDoc(docAs('worker', 'crew/boss_worker')));
    await denied(getDoc(docAs('worker', 'profiles/worker')));
});
