// What is paid and what may still earn. Shifts and tallies carry their payslip's id; days of monthly
// pay need no shift, so the crew record keeps them as `paidSpans`.
import { standingOf } from '../attendance/standing.js';
import { termsOn } from '../crew.js';
import { covers } from './spans.js';

const valuesIn = (timesheet, kind) => Object.values(timesheet?.[kind] ?? {});

const payTypeOn = (crew, date) => termsOn(crew, date)?.payType;

export const hasPaidWorkOn = (crew, timesheet, date) =>
    covers(crew.paidSpans, date) ||
    ['shifts', 'tallies'].some((kind) =>
        valuesIn(timesheet, kind).some((record) => record.date === date && record.payslipId),
    );

// Daily and monthly pay buy the whole date, so nothing more can be earned on it.
export const isDatePaid = (crew, timesheet, date) =>
    ['daily', 'monthly'].includes(payTypeOn(crew, date)) && hasPaidWorkOn(crew, timesheet, date);

const WAITING = { hourly: ['held', 'missed'], daily: ['suspect', 'held', 'missed'] };

const hasOkShiftOn = (timesheet, date) =>
    valuesIn(timesheet, 'shifts').some((shift) => shift.date === date && standingOf(shift) === 'ok');

// Shifts that earn nothing now, and would if the employer approved or corrected them.
export const waitingShiftsOf = (crew, timesheets) =>
    timesheets.flatMap((timesheet) =>
        Object.entries(timesheet?.shifts ?? {})
            .filter(([, shift]) => WAITING[payTypeOn(crew, shift.date)]?.includes(standingOf(shift)))
            .filter(([, { date }]) => payTypeOn(crew, date) === 'hourly' || !hasOkShiftOn(timesheet, date))
            .map(([id, shift]) => ({ ...shift, id })),
    );

// A rejected shift does not keep its month open: a later approval opens the month again.
export const mayStillEarn = (crew, timesheet) =>
    valuesIn(timesheet, 'tallies').some(({ count, payslipId }) => count > 0 && !payslipId) ||
    valuesIn(timesheet, 'shifts').some(
        (shift) =>
            !shift.payslipId &&
            ['hourly', 'daily'].includes(payTypeOn(crew, shift.date)) &&
            !['rejected', 'evidence'].includes(standingOf(shift)) &&
            !isDatePaid(crew, timesheet, shift.date),
    );
