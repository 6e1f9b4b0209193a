import { beforeEach, test } from 'node:test';
import { collection, deleteDoc, getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';
import { allowed, denied, rulesWorld } from './support/rulesWorld.js';

const { as, docAs, given } = await rulesWorld();
const PARTIES = { employerId: 'boss', workerId: 'worker' };

beforeEach(() =>
    given({
        'contracts/a': { ...PARTIES, status: 'sent', text: '合同' },
        'employments/a': { ...PARTIES, wageFen: 20_000, active: true },
        'contractTemplates/fixed-term-zh': { bodyWithVars: '合同' },
    }),
);

for (const [path, change] of [
    ['contracts', { status: 'signed' }],
    ['employments', { wageFen: 1 }],
]) {
    test(`${path} are read by their two parties alone`, async () => {
        const list = (uid, party) =>
            getDocs(query(collection(as(uid), path), where(party, '==', PARTIES[party])));
        await allowed(list('boss', 'employerId'));
        await denied(list('rival', 'employerId'));
        await allowed(list('worker', 'workerId'));
        // This would show one employer the worker's others.
        await denied(list('boss', 'workerId'));
        await allowed(getDoc(docAs('worker', `${path}/a`)));
        await denied(getDoc(docAs('stranger', `${path}/a`)));
        await denied(getDoc(docAs(null, `${path}/a`)));
    });

    test(`neither party writes ${path}`, async () => {
        for (const uid of ['boss', 'worker']) {
            await denied(setDoc(docAs(uid, `${path}/b`), PARTIES));
            await denied(updateDoc(docAs(uid, `${path}/a`), change));
            await denied(deleteDoc(docAs(uid, `${path}/a`)));
        }
    });
}

test('no client changes a template', () =>
    denied(updateDoc(docAs('boss', 'contractTemplates/fixed-term-zh'), { bodyWithVars: '' })));
