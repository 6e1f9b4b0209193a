// A worker's record across all employers: two counts, which name none of them. It is counted from a
// history, which is small enough to keep and takes in what has changed:
//   months     by "employerId month", the days of the month that count
//   unsettled  those keys whose timesheet has a shift that will count once it is paid
//   finished   [employerId, jobId, startDate, endDate] of each employment that ran to its end
import { anomaliesOf } from '../attendance/shifts.js';
import { standingOf } from '../attendance/standing.js';
import { entriesOf } from '../attendance/timesheet.js';

export const NO_HISTORY = { months: {}, unsettled: [], finished: [] };

const counts = (shift) =>
    (standingOf(shift) === 'ok' || shift.payslipId) && !anomaliesOf(shift).includes('short');

const mayYetCount = (shift) => standingOf(shift) === 'suspect' && !shift.payslipId;

const daysIn = (sheet) =>
    [
        ...entriesOf(sheet, 'shifts').filter(counts),
        ...entriesOf(sheet, 'tallies').filter(({ count }) => count > 0),
    ].map(({ date }) => Number(date.slice(8)));

const keyOf = ({ employerId, month }) => `${employerId} ${month}`;

// `timesheets` include the history's unsettled ones, and `employments` none that it holds already.
export const historyWith = (history, { timesheets, employments }, today) => ({
    months: {
        ...history.months,
        ...Object.fromEntries(timesheets.map((sheet) => [keyOf(sheet), [...new Set(daysIn(sheet))]])),
    },
    unsettled: [
        ...new Set(timesheets.filter((sheet) => entriesOf(sheet, 'shifts').some(mayYetCount)).map(keyOf)),
    ],
    finished: [
        ...history.finished,
        ...employments
            .filter(({ ending, endDate }) => !ending && endDate < today)
            .map(({ employerId, jobId, startDate, endDate }) => [employerId, jobId, startDate, endDate]),
    ],
});

export const workRecordOf = ({ months, finished }) => {
    const datesWith = {};
    for (const [key, days] of Object.entries(months)) {
        const [employerId, month] = key.split(' ');
        (datesWith[employerId] ??= []).push(...days.map((day) => `${month}-${String(day).padStart(2, '0')}`));
    }
    const isCompleted = ([employerId, , startDate, endDate]) =>
        datesWith[employerId]?.some((date) => startDate <= date && date <= endDate);
    return {
        daysWorked: new Set(Object.values(datesWith).flat()).size,
        // A renewal is the same job.
        jobsCompleted: new Set(finished.filter(isCompleted).map(([, jobId]) => jobId)).size,
    };
};
