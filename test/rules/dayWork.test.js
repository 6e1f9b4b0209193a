import { test } from 'node:test';
import { getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { CITY } from '../../dev/actors/hiring.js';
import { allowed, denied, rulesWorld } from './support/rulesWorld.js';

const { docAs, given } = await rulesWorld();

test('nobody can award a work record, to themselves or to another', async () => {
    const workRecord = { daysWorked: 900, jobsCompleted: 90 };
    await given({ 'applications/a_worker': { seekerId: 'worker', employerId: 'boss', card: {} } });
    for (const uid of ['worker', 'boss']) {
        await denied(updateDoc(docAs(uid, 'profiles/worker'), { workRecord }));
        await denied(updateDoc(docAs(uid, 'profiles/worker'), { city: CITY.shenzhen, workRecord }));
        await denied(updateDoc(docAs(uid, 'applications/a_worker'), { card: { workRecord } }));
    }
    await allowed(updateDoc(docAs('worker', 'profiles/worker'), { city: CITY.shenzhen }));
});

test('a crew code is read by its employer and a pass by its holder, and neither writes them', async () => {
    const fields = { jobId: 'a', employerId: 'boss', seekerId: 'worker', code: '123456789' };
    for (const [path, reader, other] of [
        ['crewCodes/a', 'boss', 'worker'],
        ['jobPasses/a_worker', 'worker', 'stranger'],
    ]) {
        await denied(setDoc(docAs(reader, path), fields));
        await given({ [path]: fields });
        await allowed(getDoc(docAs(reader, path)));
        await denied(getDoc(docAs(other, path)));
        await denied(updateDoc(docAs(reader, path), { code: null }));
    }
});
