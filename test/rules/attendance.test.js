import { test } from 'node:test';
import { collection, deleteDoc, getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';
import { allowed, denied, rulesWorld } from './support/rulesWorld.js';

const { as, docAs, given } = await rulesWorld();
const parties = { employerId: 'boss', workerId: 'worker' };

for (const path of ['crew/boss_worker', 'timesheets/boss_worker_2027-03', 'attendance/punch']) {
    const [name] = path.split('/');
    const list = (uid, field) =>
        getDocs(query(collection(as(uid), name), where(field, '==', parties[field])));

    test(`${name} is read by its two parties alone, and written by neither`, async () => {
        await given({ [path]: parties });
        for (const [party, outsider, field] of [
            ['boss', 'rival', 'employerId'],
            ['worker', 'stranger', 'workerId'],
        ]) {
            await allowed(getDoc(docAs(party, path)));
            await denied(getDoc(docAs(outsider, path)));
            await allowed(list(party, field));
            await denied(list(outsider, field));
            await denied(setDoc(docAs(party, `${path}-more`), parties));
            await denied(updateDoc(docAs(party, path), { status: 'ok' }));
            await denied(deleteDoc(docAs(party, path)));
        }
        // That would show the worker's other employers.
        await denied(list('boss', 'workerId'));
    });
}

test('only the two parties can learn that a month has no timesheet', async () => {
    const read = (uid) => getDoc(docAs(uid, 'timesheets/boss_worker_2027-04'));
    await allowed(read('boss'));
    await allowed(read('worker'));
    await denied(read('rival'));
    await denied(read(null));
});
