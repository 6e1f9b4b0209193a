import { test } from 'node:test';
import { expect } from 'expect';
import { freshPosition } from '../../src/services/position.service.js';

const FIX = { lat: 22.5, lng: 113.9, accuracyM: 10 };
const ROUGH = { ...FIX, accuracyM: 150 };
const TIMEOUT = { fault: 'timeout' };
const OFF = { fault: 'unavailable' };

for (const [what, permission, precise, coarse, outcome, reads] of [
    ['a precise fix is used', 'granted', FIX, ROUGH, FIX, 1],
    ['a time-out gets one coarser try', 'granted', TIMEOUT, ROUGH, ROUGH, 2],
    ['there is no third try', 'granted', TIMEOUT, TIMEOUT, 'location-not-found', 2],
    ['location that is switched off is named', 'granted', OFF, OFF, 'location-off', 2],
    ['approximate permission is not a denial', 'approximate', OFF, ROUGH, ROUGH, 1],
    ['nothing is read without permission', 'blocked', FIX, FIX, 'location-denied', 0],
    ['0,0 and null are no position', 'granted', { ...FIX, lat: 0, lng: 0 }, null, 'location-not-found', 2],
    [
        'nor is what is not finite or not vouched for',
        'granted',
        { ...FIX, lat: NaN },
        { ...FIX, accuracyM: -1 },
        'location-not-found',
        2,
    ],
]) {
    test(what, async ({ mock }) => {
        const read = mock.fn(async (options) => (options.precise ? precise : coarse));
        const device = { permissions: { check: async () => permission }, position: { read } };
        expect(await freshPosition(device).catch(({ reason }) => reason)).toBe(outcome);
        expect(read.mock.callCount()).toBe(reads);
    });
}
