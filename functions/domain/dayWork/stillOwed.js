// What an employer still owes on one employment. Work counts as paid only where a payslip shows it, so
// a run that is half made hides nothing.
import { standingOf } from '../attendance/standing.js';
import { sumOf } from '../numbers.js';
import { stillOwedOf } from '../pay/advances.js';
import { recordsIn } from '../pay/earnings.js';
import { figuresOf } from '../pay/figures.js';
import { earningsIn } from '../pay/trace.js';

export const earningsUnder = (employmentId, payslip) =>
    earningsIn(payslip).filter((earning) => earning.employmentId === employmentId);

const asPayslipsShow = (timesheet, payslipIds) => {
    const checked = (records = []) =>
        records.map((record) => (payslipIds.has(record.payslipId) ? record : { ...record, payslipId: null }));
    return { shifts: checked(timesheet.shifts), tallies: checked(timesheet.tallies) };
};

const hasNotArrived = ({ payoutStatus }) => ['pending', 'failed'].includes(payoutStatus);

export const stillOwedOn = ({ employment, timesheets, payslips, advances }, today) => {
    const payslipIds = new Set(payslips.map(({ id }) => id));
    const paidSpans = payslips
        .flatMap((payslip) => earningsUnder(employment.id, payslip))
        .flatMap(({ payType, work }) => (payType === 'monthly' ? work : []))
        .map(({ date, lastDate }) => ({ first: date, last: lastDate }));
    const { earnings, earnedFen, waitingShifts } = figuresOf(
        { terms: [{ ...employment, employmentId: employment.id }], paidSpans, owedAdvances: [] },
        timesheets.map((timesheet) => asPayslipsShow(timesheet, payslipIds)),
        today,
    );
    const own = advances.filter(({ employmentId }) => employmentId === employment.id);
    const parts = {
        unpaidWork: earnedFen,
        payslipsNotArrived: sumOf(payslips.filter(hasNotArrived), ({ netFen }) => netFen),
        advancesNotArrived: sumOf(own.filter(hasNotArrived), ({ amountFen }) => amountFen),
        advancesToDeduct: -sumOf(own, stillOwedOf),
    };
    const term = { first: employment.startDate, last: employment.endDate };
    const rejectedShifts = recordsIn(timesheets, 'shifts', [term]).filter(
        (shift) => standingOf(shift) === 'rejected',
    );
    return {
        parts,
        totalFen: sumOf(Object.values(parts), (fen) => fen),
        earnings,
        waitingShifts,
        rejectedShifts,
    };
};
