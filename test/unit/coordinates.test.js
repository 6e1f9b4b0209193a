import { test } from 'node:test';
import { expect } from 'expect';
import { metresBetween } from '../../functions/domain/distance.js';
import { checkInput } from '../../functions/domain/schemas/check.js';
import { siteInput } from '../../functions/domain/schemas/sites.js';
import { parseCoordinates, toWgs84 } from '../../src/utils/coordinates.js';
import { refusalOf } from '../support/outcomes.js';

const PLACE = { lat: 22.555, lng: 113.875 };

for (const typed of [
    '113.875,22.555',
    ' 22.555  113.875 ',
    '１１３．８７５，２２。５５５',
    '经度：113.875 纬度：22.555',
    '(22.555°N, 113.875°E)',
    `22°33'18"N 113°52'30"E`,
    '北纬22度33分18秒，东经113度52.5分',
]) {
    test(`${typed} is read as the same place`, () =>
        expect(metresBetween(parseCoordinates(typed), PLACE)).toBeLessThan(0.01));
}

for (const [typed, reason] of [
    [' ', 'required'],
    ['113.875', 'coordinates-unreadable'],
    ['113,875 22,555', 'coordinates-unreadable'],
    [`22°73'N 113°52'E`, 'coordinates-unreadable'],
    ['0, 0', 'coordinates-abroad'],
    ['34.05, -118.24', 'coordinates-abroad'],
    ['31.95°S 115.86°E', 'coordinates-abroad'],
]) {
    test(`"${typed}" is refused as ${reason}`, () =>
        expect(refusalOf(() => parseCoordinates(typed))).toEqual({ reason }));
}

test('coordinates from a Chinese map move west by its shift, and GPS ones stay', () => {
    const shiftOf = (datum) => Math.round(metresBetween(toWgs84(PLACE, datum), PLACE) / 100) * 100;
    expect(['WGS84', 'GCJ02', 'BD09'].map(shiftOf)).toEqual([0, 600, 1200]);
    expect(toWgs84(PLACE, 'GCJ02').lng).toBeLessThan(PLACE.lng);
});

test('a site is not saved without a real pin', () => {
    for (const pin of [undefined, null, { lat: 0, lng: 0 }, { lat: NaN, lng: 114 }, { lat: 114, lng: 22 }]) {
        expect(checkInput(siteInput, { name: '北门', radiusM: 50, pin }).fields).toEqual({
            pin: { reason: 'pin-missing' },
        });
    }
});
