import { test } from 'node:test';
import { configureStore } from '@reduxjs/toolkit';
import { expect } from 'expect';
import preferences from '../../src/store/preferences.js';
import { clearOthersAlerts, raiseAlerts } from '../../src/store/raisingAlerts.js';
import seenAlerts, { WATCHED_ALERTS } from '../../src/store/seenAlerts.js';
import session, { userChanged } from '../../src/store/session.js';

const alert = (id, createdAt, kind = 'person-rejected', params = { reason: id }) => ({
    id,
    kind,
    params,
    createdAt,
});

const signedInPhone = () => {
    const tray = new Map();
    const raised = [];
    const phone = { tray, permission: 'granted' };
    const device = {
        locale: 'en',
        reportError: (error) => raised.push(error),
        permissions: { check: async () => phone.permission },
        notifications: {
            show: async (shown) => raised.push(shown.id) && tray.set(shown.id, shown),
            withdraw: async (id) => tray.delete(id),
            clear: async () => tray.clear(),
        },
    };
    const { dispatch } = configureStore({
        reducer: { session, preferences, seenAlerts },
        middleware: (usual) => usual({ thunk: { extraArgument: { device } } }),
    });
    dispatch(userChanged('wang'));
    return Object.assign(phone, {
        // Resolves to the ids that this answer of the server raised.
        async hears(unread, isLookingAt) {
            const newestFirst = [...unread].sort((one, other) => other.createdAt - one.createdAt);
            await dispatch(raiseAlerts('wang', newestFirst.slice(0, WATCHED_ALERTS), isLookingAt));
            return raised.splice(0);
        },
        signInAs: (uid) => dispatch(userChanged(uid)) && dispatch(clearOthersAlerts()),
    });
};

test('only what comes after sign-in is raised, once, whatever its time and however many hear of it', async () => {
    const { hears } = signedInPhone();
    const [old, sameTime, slowCommit] = [alert('old', 5), alert('sameTime', 5), alert('slowCommit', 3)];
    expect(await hears([old])).toEqual([]);
    expect((await Promise.all([hears([old, sameTime]), hears([old, sameTime])])).flat()).toEqual([
        'sameTime',
    ]);
    expect(await hears([old, sameTime, slowCommit])).toEqual(['slowCommit']);
    expect(await hears([alert('old', 9), sameTime, slowCommit])).toEqual(['old']);
});

test('an old alert that comes into view as later ones are read is not raised, and theirs are withdrawn', async () => {
    const { hears, tray } = signedInPhone();
    const backlog = Array.from({ length: 2 * WATCHED_ALERTS }, (_, index) => alert(`old${index}`, index + 1));
    await hears(backlog);
    expect(await hears([...backlog, alert('new', 100)])).toEqual(['new']);
    expect(await hears(backlog.slice(0, 5))).toEqual([]);
    expect(tray.size).toBe(0);
});

test('what came while its own screen was showing is not raised, then or later', async () => {
    const { hears } = signedInPhone();
    const both = [alert('chat', 1), alert('wages', 2)];
    await hears([]);
    expect(await hears(both, ({ id }) => id === 'chat')).toEqual(['wages']);
    expect(await hears(both)).toEqual([]);
});

test('sign-out clears the tray, and a late answer raises nothing for the next person', async () => {
    const { hears, tray, signInAs } = signedInPhone();
    await hears([]);
    await hears([alert('wages', 1)]);
    await signInAs('li');
    await hears([alert('late', 2)]);
    expect(tray.size).toBe(0);
});

test('what came while notifications were off is not raised when they are turned on', async () => {
    const phone = signedInPhone();
    await phone.hears([]);
    phone.permission = 'blocked';
    expect(await phone.hears([alert('missed', 1)])).toEqual([]);
    phone.permission = 'granted';
    expect(await phone.hears([alert('missed', 1), alert('next', 2)])).toEqual(['next']);
});

test('typed text stays as typed, and a kind from a newer server gets general words', async () => {
    const { hears, tray } = signedInPhone();
    const reason = '<b>$t(common.save) {{reason}}';
    await hears([]);
    await hears([
        alert('typed', 1, 'person-rejected', { reason }),
        alert('nested', 2, 'wages-failed', { amountFen: 12_345, failure: 'no-account' }),
        alert('newer', 3, 'not-yet-invented', {}),
    ]);
    expect([...tray.values()]).toMatchObject([
        { body: reason },
        { title: 'Wages of ¥123.45 did not arrive', body: expect.not.stringContaining('failures') },
        { body: 'Update the app to read it.' },
    ]);
});
