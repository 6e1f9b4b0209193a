// What paying a draft line changes in a worker's records.
import { entryIn } from '../attendance/timesheet.js';
import { latestOf } from '../dates.js';
import { waitingDaysOf, waitingFieldsFor } from './checkOutPay.js';
import { spanOf, workIn } from './lines.js';
import { owedAfter } from './net.js';
import { covers, joined } from './spans.js';
import { mayStillEarn } from './unpaid.js';

// Sets `payslipId`, in place, on the timesheet's shifts and tallies that these earnings pay; undefined
// takes it off again. Returns whether there were any.
export const markPaid = (timesheet, earnings, payslipId) => {
    let any = false;
    for (const { payType, work } of earnings) {
        const records = timesheet[payType === 'piece' ? 'tallies' : 'shifts'];
        for (const { ids } of work.filter(({ date }) => date.startsWith(timesheet.month))) {
            for (const id of ids) {
                entryIn(records, id).payslipId = payslipId;
                any = true;
            }
        }
    }
    return any;
};

// Being selected is enough to make later approvals back pay, even with nothing to pay now.
export const crewChangesForSelection = (crew, { periodEnd }) => ({
    lastPeriodEnd: latestOf([crew.lastPeriodEnd, periodEnd]),
});

export const waitingDaysPaidBy = (crew, earnings) =>
    waitingDaysOf(crew).filter(({ date }) => covers(workIn(earnings).map(spanOf), date));

const endedWaits = (crew, earnings) => {
    const paid = waitingDaysPaidBy(crew, earnings);
    return paid.length > 0 && waitingFieldsFor(waitingDaysOf(crew).filter((day) => !paid.includes(day)));
};

// `timesheets` are those of the unpaid months, with this payslip's work marked as paid.
export const crewChangesForPayslip = (crew, timesheets, { earnings, repayments }) => {
    const monthlySpans = workIn(earnings.filter(({ payType }) => payType === 'monthly')).map(spanOf);
    const lastPaidDate = latestOf([crew.lastPaidDate, ...workIn(earnings).map((item) => spanOf(item).last)]);
    return {
        ...endedWaits(crew, earnings),
        ...(monthlySpans.length > 0 && { paidSpans: joined([...crew.paidSpans, ...monthlySpans]) }),
        payslipCount: crew.payslipCount + 1,
        ...(repayments.length > 0 && { owedAdvances: owedAfter(crew.owedAdvances, repayments) }),
        lastPaidDate,
        unpaidMonths: timesheets
            .filter((sheet) => mayStillEarn({ ...crew, lastPaidDate }, sheet))
            .map(({ month }) => month),
    };
};
