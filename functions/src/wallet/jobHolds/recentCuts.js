// An employer could reject a day, or deduct its wage, and take the hold back before the worker has heard
// of it. So each such cut leaves its worker time to open a dispute.
import { standingOf } from '../../../domain/attendance/standing.js';
import { entriesOf } from '../../../domain/attendance/timesheet.js';
import { termsOn } from '../../../domain/crew.js';
import { datesFrom, DAY_MS, monthOf } from '../../../domain/dates.js';
import { readDocs } from '../../core/documents.js';
import { timesheetRefOf } from '../../payroll/workRecords.js';

const TIME_TO_DISPUTE_MS = 3 * DAY_MS;

// Whether a decision of this kind may have cost its shift pay.
const CUTS = {
    reject: (shift) => standingOf(shift) === 'rejected',
    correct: (shift, terms) => terms.payType === 'hourly',
};

const distinct = (items) => [...new Set(items)];

// Looks only at the dates of the crew record's terms.
export const hasRecentCut = async (crew, server) => {
    const { db, clock } = server;
    const isRecent = (at) => clock.now() < at + TIME_TO_DISPUTE_MS;
    const months = crew.terms.flatMap(({ startDate, endDate }) => datesFrom(startDate, endDate).map(monthOf));
    const sheets = await readDocs(
        db,
        distinct(months).map((month) => timesheetRefOf(crew, month, server)),
    );
    const [shifts, requests] = ['shifts', 'requests'].map((kind) =>
        sheets.flatMap((sheet) => entriesOf(sheet, kind)).filter(({ date }) => termsOn(crew, date)),
    );
    const wasCut = (shift) =>
        shift.decisions?.some(
            ({ kind, at }) => isRecent(at) && CUTS[kind]?.(shift, termsOn(crew, shift.date)),
        );
    if (
        shifts.some(wasCut) ||
        requests.some(({ answer }) => answer?.changed === false && isRecent(answer.at))
    ) {
        return true;
    }
    const payslips = await readDocs(
        db,
        distinct(shifts.flatMap(({ payslipId }) => payslipId ?? [])).map((id) => db.doc(`payslips/${id}`)),
        ['otherDeductFen', 'createdAt'],
    );
    // A payslip is issued a moment after its run is confirmed.
    return payslips.some(
        (payslip) => !payslip || (payslip.otherDeductFen > 0 && isRecent(payslip.createdAt)),
    );
};
