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

test('the first rows of a list renew the start of its copy, and only the whole list shortens it', () => {
    const rowsOf = (ids, status) => ids.map((id) => ({ id, status }));
    const after = (state, read) => storedCopies(state, copyStored({ key: 'payslips', ...read }));
    const whole = after(undefined, { value: rowsOf([3, 2, 1], 'pending') });
    const renewed = after(whole, { value: rowsOf([4, 3], 'paid'), partial: true });

    expect(renewed.copies[0].value).toEqual([...rowsOf([4, 3], 'paid'), ...rowsOf([2, 1], 'pending')]);
    expect(after(renewed, { value: rowsOf([4], 'paid') }).copies[0].value).toHaveLength(1);
});

test('a list of large rows keeps its first ones, and leaves room for the other lists', () => {
    const sheets = Array.from({ length: 80 }, (_, id) => ({ id, shifts: 'x'.repeat(9000) }));
    const before = storedCopies(undefined, copyStored({ key: 'crew', value: [{ id: 1 }] }));
    const { copies } = storedCopies(before, copyStored({ key: 'sheets', value: sheets }));

    expect(copies.map(({ value }) => value.length)).toEqual([16, 1]);
});
