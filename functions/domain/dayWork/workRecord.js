// A worker's record across all employers: two counts, which name none of them.
import { anomaliesOf } from '../attendance/shifts.js';
import { standingOf } from '../attendance/standing.js';
import { entriesOf } from '../attendance/timesheet.js';

const counts = (shift) =>
    (standingOf(shift) === 'ok' || shift.payslipId) && !anomaliesOf(shift).includes('short');

const daysIn = (sheet) =>
    [
        ...entriesOf(sheet, 'shifts').filter(counts),
        ...entriesOf(sheet, 'tallies').filter(({ count }) => count > 0),
    ].map(({ date }) => ({ date, employerId: sheet.employerId }));

export const workRecordOf = ({ timesheets, employments }, today) => {
    const days = timesheets.flatMap(daysIn);
    const isCompleted = ({ employerId, startDate, endDate, ending }) =>
        !ending &&
        endDate < today &&
        days.some((day) => day.employerId === employerId && startDate <= day.date && day.date <= endDate);
    return {
        daysWorked: new Set(days.map(({ date }) => date)).size,
        // A renewal is the same job.
        jobsCompleted: new Set(employments.filter(isCompleted).map(({ jobId }) => jobId)).size,
    };
};
