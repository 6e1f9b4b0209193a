import { test } from 'node:test';
import { expect } from 'expect';
import storedCopies, { copyStored, selectStoredCopy } from '../../src/store/storedCopies.js';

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

const LONG_LIST = Array.from({ length: 5000 }, (_, id) => ({ id, text: '工'.repeat(40) }));

const keptAfter = (reads) => {
    const { copies } = reads.reduce((state, read) => storedCopies(state, copyStored(read)), undefined);
    return Object.fromEntries(copies.map(({ key, value }) => [key, value]));
};

test('lists that fill the room do not push out an older count', () => {
    const count = { key: 'count'.repeat(100), value: 7 };
    const lists = Array.from({ length: 30 }, (_, list) => ({ key: `list ${10 + list}`, value: [''] }));
    const value = ['x'.repeat(25_000 - JSON.stringify(lists[0]).length)];

    expect(keptAfter([count, ...lists.map(({ key }) => ({ key, value }))])[count.key]).toBe(7);
});

test('long lists that are always kept get shorter, and leave room for the profile and for other lists', () => {
    const names = ['feed', 'contracts', 'courses', 'payslips'];
    const kept = keptAfter([
        { key: 'profile', value: { about: '工'.repeat(2000) }, always: true },
        ...names.map((key) => ({ key, value: LONG_LIST, always: true })),
        { key: 'advances', value: LONG_LIST },
    ]);

    expect(Object.keys(kept).sort()).toEqual([...names, 'profile', 'advances'].sort());
    expect(kept.feed[0]).toEqual(LONG_LIST[0]);
    expect(kept.payslips.length).toBeGreaterThan(kept.feed.length);
});

test('a copy takes the place of an older one in its slot', () => {
    const feedOf = (key) => ({ key, slot: 'feed', value: [], always: true });
    const kept = keptAfter([{ key: 'alerts', value: [] }, feedOf('Shenzhen'), feedOf('Wuhan')]);

    expect(Object.keys(kept)).toEqual(['Wuhan', 'alerts']);
});

const copyAfter = (reads, key) => {
    const copies = reads.reduce((state, read) => storedCopies(state, copyStored(read)), undefined);
    return selectStoredCopy({ storedCopies: copies, session: { uid: null } }, key);
};

test('a document with no copy of its own is found in a list of its collection, and of no other', () => {
    const lists = [
        { key: 'contracts {"where":[]}', value: [{ id: 'a', status: 'signed' }] },
        { key: 'employments {"where":[]}', value: [{ id: 'a', active: true }] },
    ];

    expect(copyAfter(lists, 'contracts/a')).toEqual({ id: 'a', status: 'signed' });
    expect(copyAfter(lists, 'contracts/b')).toBeUndefined();
    expect(copyAfter(lists, 'payslips/a')).toBeUndefined();
});

test('of a document’s own copy and its row in a list, the newer is shown', () => {
    const [failed, paid] = [
        { id: 'a', failure: 'declined' },
        { id: 'a', paidAt: 1 },
    ];
    const own = (value) => ({ key: 'payslips/a', value });
    const listed = (row, partial) => ({ key: 'payslips {}', value: [row], partial });

    expect(copyAfter([own(failed), listed(paid)], 'payslips/a')).toEqual(paid);
    expect(copyAfter([own(null), listed(paid)], 'payslips/a')).toEqual(paid);
    expect(copyAfter([listed(failed), own(paid), listed({ id: 'b' }, true)], 'payslips/a')).toEqual(paid);
});

test('a list of excerpts renews what it holds of a document, and leaves the rest', () => {
    const job = { key: 'jobs/a', value: { id: 'a', payFen: 1, description: '包吃住' } };
    const feed = { key: '["feed"]', excerptsOf: 'jobs', value: [{ id: 'a', payFen: 2 }] };

    expect(copyAfter([job, feed], 'jobs/a')).toEqual({ id: 'a', payFen: 2, description: '包吃住' });
});
