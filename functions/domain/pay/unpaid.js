// What is paid and what may still earn. Shifts and tallies carry their payslip's id; days of monthly
// pay need no shift, so the crew record keeps them as `paidSpans`.
import { standingAt } from '../attendance/shifts.js';
import { standingOf } from '../attendance/standing.js';
import { termsOn } from '../crew.js';
import { covers } from './spans.js';

const valuesIn = (timesheet, kind) => timesheet?.[kind] ?? [];

const payTypeOn = (crew, date) => termsOn(crew, date)?.payType;

const hasPaidWorkOn = (crew, timesheet, date) =>
    covers(crew.paidSpans, date) ||
    ['shifts', 'tallies'].some((kind) =>
        valuesIn(timesheet, kind).some((record) => record.date === date && record.payslipId),
    );

// Daily and monthly pay buy the whole date, so nothing more can be earned on it.
export const isDatePaid = (crew, timesheet, date) =>
    ['daily', 'monthly'].includes(payTypeOn(crew, date)) && hasPaidWorkOn(crew, timesheet, date);

const WAITING = { hourly: ['held', 'missed', 'lapsed'], daily: ['suspect', 'held', 'missed', 'lapsed'] };

const hasOkShiftOn = (timesheet, date) =>
    valuesIn(timesheet, 'shifts').some((shift) => shift.date === date && standingOf(shift) === 'ok');

// Shifts that earn nothing now, and would if the employer approved or corrected them. Given `now`, also
// one whose check-out never came: on a worker's last day, no later check-in closes it.
export const waitingShiftsOf = (crew, timesheets, now) =>
    timesheets.flatMap((timesheet) =>
        valuesIn(timesheet, 'shifts')
            .filter((shift) => WAITING[payTypeOn(crew, shift.date)]?.includes(standingAt(shift, now)))
            .filter(({ date }) => payTypeOn(crew, date) === 'hourly' || !hasOkShiftOn(timesheet, date)),
    );

// Piece work earns nothing by its shifts, so one with no tally on its date may have been forgotten.
export const untalliedShiftsOf = (crew, timesheets) =>
    (crew.terms.some(({ payType }) => payType === 'piece') ? timesheets : []).flatMap((timesheet) =>
        valuesIn(timesheet, 'shifts').filter(
            (shift) =>
                payTypeOn(crew, shift.date) === 'piece' &&
                !['open', 'rejected', 'evidence'].includes(standingOf(shift)) &&
                !valuesIn(timesheet, 'tallies').some(({ date, count }) => date === shift.date && count > 0),
        ),
    );

// A shift that still waits would come again as back pay, even if the rest of its date is paid.
export const canMend = (crew, timesheet, date, now) =>
    hasPaidWorkOn(crew, timesheet, date) &&
    !waitingShiftsOf(crew, [timesheet], now).some((shift) => shift.date === date);

// A rejected shift does not keep its month open: a later approval opens the month again. A day with no
// tally keeps it open until a later day is paid, so that a draft can point it out.
export const mayStillEarn = (crew, timesheet) =>
    valuesIn(timesheet, 'tallies').some(({ count, payslipId }) => count > 0 && !payslipId) ||
    untalliedShiftsOf(crew, [timesheet]).some(({ date }) => date > (crew.lastPaidDate ?? '')) ||
    valuesIn(timesheet, 'shifts').some(
        (shift) =>
            !shift.payslipId &&
            ['hourly', 'daily'].includes(payTypeOn(crew, shift.date)) &&
            !['rejected', 'evidence'].includes(standingOf(shift)) &&
            !isDatePaid(crew, timesheet, shift.date),
    );
