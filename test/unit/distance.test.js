import { test } from 'node:test';
import { expect } from 'expect';
import { metresBetween } from '../../functions/domain/distance.js';
import { fc, forAll } from '../support/property.js';

const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
const points = fc.record({ lat: degrees(90), lng: degrees(180) });

for (const [what, from, to, metres] of [
    ['a degree of latitude', { lat: 22, lng: 114 }, { lat: 23, lng: 114 }, 111_195],
    ['a thousandth of a degree east at 60° north', { lat: 60, lng: 114 }, { lat: 60, lng: 114.001 }, 56],
    ['a step over the date line', { lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }, 111],
]) {
    test(`${what} is ${metres} m`, () => expect(Math.round(metresBetween(from, to))).toBe(metres));
}

test('distance is the same both ways, and no detour is shorter', () =>
    forAll(points, points, points, (a, b, c) => {
        expect(metresBetween(a, b)).toBeCloseTo(metresBetween(b, a), 3);
        expect(metresBetween(a, b)).toBeLessThanOrEqual(metresBetween(a, c) + metresBetween(c, b) + 1);
    }));
