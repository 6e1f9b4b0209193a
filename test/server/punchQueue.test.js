// The phone's queue against the real server, over a line that loses requests and replies.
import { test } from 'node:test';
import { configureStore } from '@reduxjs/toolkit';
import { expect } from 'expect';
import express from 'express';
import { addShift } from '../../dev/actors/attendance.js';
import { retireSite } from '../../dev/actors/sites.js';
import { listen } from '../../dev/world/http.js';
import { chinaTime, HOUR_MS } from '../../functions/domain/dates.js';
import connectivity, { connectivityChanged } from '../../src/store/connectivity.js';
import { makePunch, sendWaitingPunches } from '../../src/store/punching.js';
import punchQueue, { loadPunches, selectPunches, withPunches } from '../../src/store/punchQueue.js';
import { refusalOf } from '../support/outcomes.js';
import { storedDoc, storedRows } from '../support/stored.js';
import { testWorld } from '../support/testWorld.js';
import { unpaidFenOf, workplace } from '../support/workplace.js';

// Each request meets the next of `phone.losses`: 'request', 'reply' or none.
const lossyLine = async (world, phone) => {
    const relay = async ({ path, headers: { authorization }, body }, response) => {
        const loss = phone.losses.shift();
        phone.wasOnDisk.push([...phone.disk.values()].join().includes(body.data.input.id));
        const headers = { authorization, 'Content-Type': 'application/json' };
        const reply =
            loss !== 'request' &&
            (await fetch(world.functionsUrl + path, { method: 'POST', headers, body: JSON.stringify(body) }));
        return loss ? response.destroy() : response.status(reply.status).json(await reply.json());
    };
    const { url, stop } = await listen(express().use(express.json(), relay));
    world.onStop(stop);
    return url;
};

const setUp = async (context) => {
    const world = await testWorld(context);
    const { employer, site, worker } = await workplace(world, {});
    const phone = { disk: new Map(), full: false, slowMs: 0, losses: [], wasOnDisk: [], errors: [] };
    const backend = { ...(await worker.backend()), functionsUrl: await lossyLine(world, phone) };
    const device = {
        clock: { now: () => world.clock.now() - phone.slowMs },
        deviceId: async () => 'phone',
        reportError: (error) => phone.errors.push(error),
        permissions: { check: async () => 'granted' },
        position: { read: async () => ({ lat: site.lat, lng: site.lng, accuracyM: 10 }) },
        storage: {
            getItem: async (key) => phone.disk.get(key) ?? null,
            setItem: async (key, text) =>
                phone.full ? Promise.reject(new Error('full')) : phone.disk.set(key, text),
            removeItem: async (key) => phone.disk.delete(key),
        },
    };
    // The phone's copy of the crew record is never refreshed, as in a basement.
    const copy = await storedDoc(world, `crew/${worker.crewId}`);
    let store;
    const punches = () => selectPunches(store.getState(), worker.uid);
    Object.assign(phone, {
        async restart({ connected = true } = {}) {
            store = configureStore({
                reducer: { connectivity, punchQueue },
                middleware: (usual) => usual({ thunk: { extraArgument: { device, backend } } }),
            });
            store.dispatch(connectivityChanged({ connected }));
            await store.dispatch(loadPunches(worker.uid));
        },
        punch(type, time) {
            world.clock.stopAt(`2027-03-01T${time}`);
            return store.dispatch(makePunch({ crew: withPunches(copy, punches()), sites: [site], type }));
        },
        send: () => store.dispatch(sendWaitingPunches()),
        states: () => punches().map(({ state }) => state),
    });
    await phone.restart();
    const recorded = async () =>
        (await storedRows(world, 'attendance')).map(({ at, type }) => `${chinaTime(at)} ${type}`).sort();
    return { world, employer, site, worker, phone, recorded };
};

test('punches arrive once each and in order, through lost requests, lost replies and restarts', async (context) => {
    const { phone, recorded } = await setUp(context);
    phone.losses = ['reply'];
    expect(await phone.punch('in', '08:00')).toBeUndefined();
    await phone.restart({ connected: false });
    await phone.punch('out', '12:00');
    await phone.punch('in', '13:00');

    phone.losses = [null, 'request'];
    await phone.send();
    expect(phone.states()).toEqual(['sent', 'waiting', 'waiting']);
    expect(await recorded()).toEqual(['08:00 in']);

    await phone.restart();
    await Promise.all([phone.send(), phone.send()]);
    await phone.restart();
    expect(await phone.punch('out', '17:00')).toMatchObject({ status: 'ok' });
    expect(await recorded()).toEqual(['08:00 in', '12:00 out', '13:00 in', '17:00 out']);
    expect(phone.wasOnDisk).toEqual(Array(6).fill(true));
});

test('a live punch needs neither room on the phone nor a right clock, and a refused one is not kept', async (context) => {
    const { employer, site, phone, recorded } = await setUp(context);
    await phone.punch('in', '08:00');
    Object.assign(phone, { full: true, slowMs: 5 * HOUR_MS });
    expect(await phone.punch('out', '12:00')).toMatchObject({ status: 'ok' });
    expect(await recorded()).toEqual(['08:00 in', '12:00 out']);

    phone.disk.clear();
    await phone.restart({ connected: false });
    expect(await refusalOf(phone.punch('in', '13:00'))).toEqual({ reason: 'punch-not-saved' });
    expect(phone.states()).toEqual([]);

    phone.full = false;
    await retireSite(employer, site);
    await phone.restart();
    expect(await refusalOf(phone.punch('in', '14:00'))).toEqual({ reason: 'outside' });
    expect(phone.disk.size).toBe(0);
});

test('queued punches wait out a suspension, and hours that the employer added meanwhile are paid once', async (context) => {
    const { world, employer, worker, phone, recorded } = await setUp(context);
    const suspend = (suspended) => world.db.doc(`profiles/${worker.uid}`).update({ suspended });
    await phone.restart({ connected: false });
    await phone.punch('in', '08:00');
    await phone.punch('out', '16:00');
    await suspend(true);
    await phone.send();
    expect(phone.states()).toEqual(['waiting', 'waiting']);

    await suspend(false);
    await addShift(employer, worker, { inAt: '2027-03-01T08:00', outAt: '2027-03-01T16:00' });
    await phone.send();
    expect(await recorded()).toEqual(['08:00 in', '16:00 out']);
    expect(await unpaidFenOf(world, worker)).toBe(20_000);
});

test('a queue in a format that this version cannot read is set aside, not overwritten', async (context) => {
    const { worker, phone } = await setUp(context);
    const newer = '{"format":2,"punches":[{"state":"waiting"}]}';
    phone.disk.set(`punches ${worker.uid}`, newer);
    await phone.restart({ connected: false });
    await phone.punch('in', '08:00');
    expect(phone.states()).toEqual(['waiting']);
    expect([...phone.disk.values()]).toContain(newer);
    expect(phone.errors).toHaveLength(1);
});
