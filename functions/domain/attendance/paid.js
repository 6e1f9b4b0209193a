// Paid work cannot be changed; an addition or a deduction in the next run mends it.
import { termsOn } from '../crew.js';
import { awaitsDecision } from './shifts.js';
import { entriesOf } from './timesheet.js';

// Daily pay buys a whole date, where hourly and piece pay buy single shifts and tallies.
export const isDatePaid = (crew, sheet, date) =>
    termsOn(crew, date)?.payType === 'daily' &&
    entriesOf(sheet, 'shifts', date).some(({ payslipId }) => payslipId);

// A shift that came after its date was paid earns nothing more, so deciding it changes no wage. It can
// still be decided once, or it would wait for ever.
export const isShiftPaid = (crew, sheet, shift) =>
    Boolean(shift.payslipId) ||
    (shift.outAt !== null && !awaitsDecision(shift) && isDatePaid(crew, sheet, shift.date));
