// The periods that an employer usually pays.
import { hasPayMonth } from '../contracts/kinds.js';
import { addDays, weekdayOf } from '../dates.js';
import { payMonthOf } from './spans.js';

// The day on which the pay month starts for most of those whose contract has one.
export const usualStartDayOf = (crews) => {
    const days = crews
        .map(({ terms }) => terms[terms.length - 1])
        .filter(hasPayMonth)
        .map(({ monthStartDay }) => monthStartDay);
    const countOf = (day) => days.filter((other) => other === day).length;
    return days.reduce((usual, day) => (countOf(day) > countOf(usual) ? day : usual), 1);
};

// Only `month` runs past today, so that monthly days are paid in advance only by choice.
export const usualPeriodsOn = (today, startDay) => {
    const month = payMonthOf(today, startDay);
    return {
        today: { first: today, last: today },
        week: { first: addDays(today, -weekdayOf(today)), last: today },
        monthSoFar: { first: month.first, last: today },
        month,
        lastMonth: payMonthOf(addDays(month.first, -1), startDay),
    };
};
