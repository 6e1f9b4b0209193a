// Paid work cannot be changed; an addition or a deduction in the next run mends it.
import { isDatePaid } from '../pay/unpaid.js';
import { awaitsDecision } from './shifts.js';

// A shift that came after its date was paid earns nothing more, so deciding it changes no wage. It can
// still be decided once, or it would wait for ever.
export const isShiftPaid = (crew, sheet, shift) =>
    Boolean(shift.payslipId) ||
    (shift.outAt !== null && !awaitsDecision(shift) && isDatePaid(crew, sheet, shift.date));
