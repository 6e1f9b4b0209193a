import { test } from 'node:test';
import { expect } from 'expect';
import { refuse } from '../../functions/domain/refusal.js';
import { readDoc } from '../../functions/src/core/documents.js';
import { withoutLocks } from '../../functions/src/core/withoutLocks.js';
import { testWorld } from '../support/testWorld.js';

// A document before and after someone else's write.
const CLASHES = { changed: [1, 2], created: [null, 2], deleted: [1, null] };

// What the transaction does once it has read the document.
const ENDINGS = {
    'updates it': (transaction, ref, n) => transaction[n ? 'update' : 'create'](ref, { n: 9 }),
    'sets it': (transaction, ref) => transaction.set(ref, { n: 9 }),
    'deletes it': (transaction, ref) => transaction.delete(ref),
    'writes another': (transaction, ref) => transaction.set(ref.parent.doc('other'), {}),
    'only answers': (transaction, ref) => readDoc(transaction, ref.parent.doc('other')),
    refuses: async (transaction, ref, n, first) => {
        await readDoc(transaction, ref.parent.doc('other'));
        return first && refuse('invalid');
    },
};

test('a transaction runs again when what it read has changed, however it ends', async (t) => {
    const { db } = await testWorld(t);
    for (const [clash, values] of Object.entries(CLASHES)) {
        for (const [ending, end] of Object.entries(ENDINGS)) {
            const ref = db.collection('things').doc();
            const store = (n) => (n ? ref.set({ n }) : ref.delete());
            const seen = [];
            await store(values[0]);
            await withoutLocks(db, async (transaction) => {
                const first = seen.push((await readDoc(transaction, ref))?.n ?? null) === 1;
                if (first) {
                    await store(values[1]);
                }
                return end(transaction, ref, seen.at(-1), first);
            });
            expect({ clash, ending, seen }).toEqual({ clash, ending, seen: values });
        }
    }

    const ref = db.doc('things/onlyRead');
    const { writeTime } = await ref.set({ n: 1 });
    await withoutLocks(db, async (transaction) =>
        transaction.set(db.doc('things/copy'), await readDoc(transaction, ref)),
    );
    expect((await ref.get()).updateTime).toEqual(writeTime);
});

test('a document that may change is guarded only if it is written', async (t) => {
    const { db } = await testWorld(t);
    for (const [ending, expected] of [
        ['writes another', [1]],
        ['updates it', [1, 2]],
        ['sets it', [1, 2]],
    ]) {
        const ref = await db.collection('things').add({ n: 1 });
        const seen = [];
        await withoutLocks(db, async (transaction) => {
            if (seen.push((await readDoc(transaction, ref)).n) === 1) {
                await ref.set({ n: 2 });
            }
            transaction.mayChange(ref);
            ENDINGS[ending](transaction, ref, 1);
        });
        expect({ ending, seen }).toEqual({ ending, seen: expected });
    }
});
