import { test } from 'node:test';
import { expect } from 'expect';
import storedCopies, { copyStored } from '../../src/store/storedCopies.js';

test('stored lists stay under Android’s 2 MB a key, dropping the oldest and keeping what a punch needs', () => {
    const rows = Array.from({ length: 500 }, (_, id) => ({ id, text: '工'.repeat(400) }));
    let state = storedCopies(undefined, copyStored({ key: 'sites', value: { sites: {} }, always: true }));
    for (let list = 0; list < 60; list++) {
        state = storedCopies(state, copyStored({ key: `list ${list}`, value: rows }));
    }
    const kept = Object.fromEntries(state.copies.map(({ key, value }) => [key, value]));

    // redux-persist writes JSON inside JSON.
    expect(Buffer.byteLength(JSON.stringify(JSON.stringify(state)))).toBeLessThan(2_000_000);
    expect(kept['list 59']).toHaveLength(100);
    expect(kept['list 0']).toBeUndefined();
    expect(kept.sites).toEqual({ sites: {} });
});
