import { test } from 'node:test';
import { expect } from 'expect';
import { usualPeriodsOn, usualStartDayOf } from '../../functions/domain/pay/periods.js';

test('the usual periods follow the week from Monday, and the pay month', () => {
    expect(usualPeriodsOn('2027-01-03', 26)).toEqual({
        today: { first: '2027-01-03', last: '2027-01-03' },
        week: { first: '2026-12-28', last: '2027-01-03' },
        monthSoFar: { first: '2026-12-26', last: '2027-01-03' },
        month: { first: '2026-12-26', last: '2027-01-25' },
        lastMonth: { first: '2026-11-26', last: '2026-12-25' },
    });
});

test('the pay month is that of most workers who have one, or else the calendar month', () => {
    const paid = (payType) => (monthStartDay) => ({ terms: [{ payType, monthStartDay }] });
    const daily = [1, 1, 1].map(paid('daily'));
    expect(usualStartDayOf(daily)).toBe(1);
    expect(usualStartDayOf([...daily, ...[1, 26, 26].map(paid('monthly'))])).toBe(26);
    expect(usualStartDayOf([{ terms: [{ payType: 'hourly', payCycle: 'month', monthStartDay: 21 }] }])).toBe(
        21,
    );
});
