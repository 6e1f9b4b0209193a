// What each pay type earns. A rule gets one contract's terms and the records of its dates, in order,
// and returns that contract's work: { date, quantity, amountFen, ids of its shifts or tallies }.
import { standingOf } from '../attendance/standing.js';
import { addDays, daysBetween, earlierOf, HOUR_MS } from '../dates.js';
import { shareOf } from '../money.js';
import { joined, payMonthOf, without } from './spans.js';

// Each shift gets the rise in the rounded running total, so the whole is rounded once and the parts add up.
const hourly = ({ wageFen }, { shifts, isPaid }) => {
    let workedMs = 0;
    let earnedFen = 0;
    return shifts
        .filter((shift) => !isPaid(shift) && ['ok', 'suspect'].includes(standingOf(shift)))
        .map((shift) => {
            const { id, date, inAt, outAt } = shift;
            workedMs += outAt - inAt;
            const amountFen = shareOf(wageFen, workedMs, HOUR_MS) - earnedFen;
            earnedFen += amountFen;
            const suspect = standingOf(shift) === 'suspect';
            return { date, quantity: outAt - inAt, amountFen, ids: [id], inAt, outAt, suspect };
        });
};

const daily = ({ wageFen }, { shifts, isPaid }) => {
    const paidDates = new Set(shifts.filter(isPaid).map(({ date }) => date));
    const idsByDate = new Map();
    for (const shift of shifts) {
        if (!paidDates.has(shift.date) && standingOf(shift) === 'ok') {
            idsByDate.set(shift.date, [...(idsByDate.get(shift.date) ?? []), shift.id]);
        }
    }
    return Array.from(idsByDate, ([date, ids]) => ({ date, quantity: 1, amountFen: wageFen, ids }));
};

const piece = ({ wageFen }, { tallies, isPaid }) =>
    tallies
        .filter((tally) => tally.count > 0 && !isPaid(tally))
        .map(({ id, date, count }) => ({ date, quantity: count, amountFen: count * wageFen, ids: [id] }));

// One entry for each unbroken stretch of days in a pay month.
const monthly = ({ wageFen, monthStartDay }, { spans, paidSpans }) => {
    const work = [];
    for (const { first, last } of without(joined(spans), paidSpans)) {
        let date = first;
        while (date <= last) {
            const payMonth = payMonthOf(date, monthStartDay ?? 1);
            const dayOf = (some) => daysBetween(payMonth.first, some) + 1;
            const lastDate = earlierOf(last, payMonth.last);
            const [from, to, monthDays] = [date, lastDate, payMonth.last].map(dayOf);
            const amountFen = shareOf(wageFen, to, monthDays) - shareOf(wageFen, from - 1, monthDays);
            work.push({ date, quantity: to - from + 1, amountFen, ids: [], lastDate, monthDays });
            date = addDays(lastDate, 1);
        }
    }
    return work;
};

export const PAY_RULES = { hourly, daily, piece, monthly };
