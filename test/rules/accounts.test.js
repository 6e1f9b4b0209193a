import { test } from 'node:test';
import { collection, deleteDoc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { allowed, denied, rulesWorld } from './support/rulesWorld.js';

const { as, docAs, given } = await rulesWorld();

const change = (changes, uid = 'worker') => updateDoc(docAs(uid, 'profiles/worker'), changes);

test('the owner, and nobody else, changes their name, language and consent to location', async () => {
    for (const changes of [
        { displayName: '老王' },
        { language: 'en' },
        { locationConsentAt: 1 },
        { locationConsentAt: null },
    ]) {
        await denied(change(changes, 'boss'));
        await allowed(change(changes));
    }
    await denied(change({ language: 'fr' }));
    await denied(change({ locationConsentAt: 'yes' }));
});

test("a profile's other fields are the server's", async () => {
    const fields = [
        'role',
        'phone',
        'legalName',
        'verifyStatus',
        'rejectReason',
        'idNumberHash',
        'suspended',
        'sessionEpoch',
        'photoConsentAt',
        'createdAt',
        'deletedAt',
    ];
    for (const field of fields) {
        await denied(change({ displayName: '老王', [field]: 'changed' }));
    }
    await denied(setDoc(docAs('newcomer', 'profiles/newcomer'), { role: 'employer' }));
    await denied(deleteDoc(docAs('worker', 'profiles/worker')));
    await denied(updateDoc(docAs('unverified', 'employers/unverified'), { verifyStatus: 'verified' }));
});

test('a suspended account keeps its language but not its name to change', async () => {
    await given({ 'profiles/worker': { role: 'seeker', sessionEpoch: 0, suspended: true } });
    await allowed(change({ language: 'en' }));
    await denied(change({ displayName: '老王' }));
});

test("anyone signed in reads a company's card, and only its owner the company", async () => {
    await allowed(getDoc(docAs('stranger', 'companyCards/boss')));
    await denied(getDoc(docAs(null, 'companyCards/boss')));
    await denied(setDoc(docAs('boss', 'companyCards/boss'), { companyName: '别家' }));
    await allowed(getDoc(docAs('boss', 'employers/boss')));
    await denied(getDoc(docAs('worker', 'employers/boss')));
});

test('no client reaches codes, indexes, submissions or the audit log', async () => {
    for (const name of ['codes', 'rateCounters', 'phones', 'idNumbers', 'verifications', 'auditLog']) {
        await denied(getDoc(docAs('worker', `${name}/worker`)));
        await denied(setDoc(docAs('worker', `${name}/worker`), { uid: 'worker' }));
        await denied(getDocs(collection(as('operator'), name)));
    }
});
