import { test } from 'node:test';
import { expect } from 'expect';
import { readDocs } from '../../functions/src/core/documents.js';
import { sharedReaderOf } from '../../functions/src/core/sharedReads.js';
import { testWorld } from '../support/testWorld.js';

test('reads that begin together share a request, and each gets its own documents as they are now', async (t) => {
    const { db } = await testWorld(t);
    const [a, b, missing] = ['a', 'b', 'missing'].map((id) => db.doc(`notes/${id}`));
    await Promise.all([a.set({ text: 'A' }), b.set({ text: 'B' })]);
    const requests = t.mock.method(db, 'getAll').mock;
    const read = async (...refs) => (await readDocs(sharedReaderOf(db), refs)).map((note) => note?.text);

    expect(await Promise.all([read(a, b), read(missing), read(b, a, b)])).toEqual([
        ['A', 'B'],
        [undefined],
        ['B', 'A', 'B'],
    ]);
    expect(requests.callCount()).toBe(1);
    await a.set({ text: 'changed' });
    expect(await read(a, b)).toEqual(['changed', 'B']);
});

test('a read of some fields takes none away from the reads beside it', async (t) => {
    const { db } = await testWorld(t);
    const note = db.doc('notes/a');
    await note.set({ text: 'A', by: 'B' });
    const read = (fieldMask) => readDocs(sharedReaderOf(db), [note], fieldMask);

    expect(await Promise.all([read(), read(['by'])])).toEqual([
        [{ id: 'a', text: 'A', by: 'B' }],
        [{ id: 'a', by: 'B' }],
    ]);
});
