import { beforeEach, test } from 'node:test';
import {
    collection,
    collectionGroup,
    deleteDoc,
    getDoc,
    getDocs,
    setDoc,
    updateDoc,
} from 'firebase/firestore';
import { allowed, denied, rulesWorld } from './support/rulesWorld.js';

const { as, docAs, given } = await rulesWorld();

const INBOX = 'profiles/worker/alerts';
const PATH = `${INBOX}/one`;
const ALERT = { kind: 'contract-sent', params: {}, createdAt: 1, read: false, smsDueAt: 2 };

beforeEach(() => given({ [PATH]: ALERT }));

test('an inbox is read by its owner alone, until every device is signed out', async () => {
    await allowed(getDocs(collection(as('worker'), INBOX)));
    await denied(getDocs(collection(as('boss'), INBOX)));
    await denied(getDoc(docAs(null, PATH)));
    await denied(getDocs(collectionGroup(as('worker'), 'alerts')));
    await given({ 'profiles/worker': { role: 'seeker', sessionEpoch: 1 } });
    await denied(getDoc(docAs('worker', PATH)));
});

test('the owner marks an alert read, and does nothing else', async () => {
    await denied(updateDoc(docAs('boss', PATH), { read: true }));
    await denied(updateDoc(docAs('worker', PATH), { read: 'yes' }));
    await denied(updateDoc(docAs('worker', PATH), { read: true, smsDueAt: 3 }));
    await allowed(updateDoc(docAs('worker', PATH), { read: true }));
    await denied(updateDoc(docAs('worker', PATH), { read: false }));
    await denied(deleteDoc(docAs('worker', PATH)));
    await denied(setDoc(docAs('worker', `${INBOX}/forged`), { ...ALERT, read: true }));
});
