import { test } from 'node:test';
import { expect } from 'expect';
import {
    addDays,
    addMonths,
    chinaDate,
    chinaInstant,
    chinaTime,
    datesFrom,
    daysBetween,
    isDate,
    lastDateOf,
    weekdayOf,
} from '../../functions/domain/dates.js';
import { fc, forAll } from '../support/property.js';

process.env.TZ = 'America/Los_Angeles';

const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2060, 0) });

test('the date and time are those of a clock in Shanghai', () =>
    forAll(instants, (instant) => {
        const wall = new Date(instant).toLocaleString('sv', { timeZone: 'Asia/Shanghai' });
        expect(`${chinaDate(instant)} ${chinaTime(instant)}`).toBe(wall.slice(0, 16));
        expect(chinaInstant(chinaDate(instant), chinaTime(instant))).toBe(instant - (instant % 60_000));
    }));

test('adding days and counting them agree', () =>
    forAll(instants.map(chinaDate), fc.integer({ min: -800, max: 800 }), (date, days) => {
        expect(daysBetween(date, addDays(date, days))).toBe(days);
    }));

test('only a real calendar date is a date', () => {
    expect(
        ['2028-02-29', '2027-02-29', '2027-13-01', '2027-3-1', '2027-04-31', '', null].filter(isDate),
    ).toEqual(['2028-02-29']);
});

test('months, weeks and ranges cross the ends of months and years', () => {
    expect([addMonths('2027-12', 1), addMonths('2027-01', -1), lastDateOf('2028-02')]).toEqual([
        '2028-01',
        '2026-12',
        '2028-02-29',
    ]);
    expect(datesFrom('2027-02-28', '2027-03-01').map(weekdayOf)).toEqual([6, 0]);
    expect(datesFrom('2027-03-03', '2027-03-01')).toEqual([]);
});
