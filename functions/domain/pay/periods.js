// The periods that an employer usually pays.
import { addDays, weekdayOf } from '../dates.js';
import { payMonthOf } from './spans.js';

// The day on which the pay month of most of the monthly-paid workers among these starts.
export const usualStartDayOf = (crews) => {
    const days = crews
        .map(({ terms }) => terms[terms.length - 1])
        .filter(({ payType }) => payType === 'monthly')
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
