// What paying a draft line changes in a worker's records.
import { laterOf, monthOf } from '../dates.js';
import { waitingDaysOf, waitingFieldsFor } from './checkOutPay.js';
import { spanOf, workIn } from './lines.js';
import { owedAfter } from './net.js';
import { covers, joined } from './spans.js';
import { mayStillEarn } from './unpaid.js';

const latestOf = (dates) => dates.filter(Boolean).reduce(laterOf, '') || null;

// The shifts and tallies that earnings pay in one month, each as [kind, id].
export const recordsPaidBy = (earnings, month) =>
    earnings.flatMap(({ payType, work }) =>
        work
            .filter(({ date }) => monthOf(date) === month)
            .flatMap(({ ids }) => ids.map((id) => [payType === 'piece' ? 'tallies' : 'shifts', id])),
    );

export const withPayslipId = (timesheet, records, payslipId) => {
    const marked = { ...timesheet, shifts: { ...timesheet.shifts }, tallies: { ...timesheet.tallies } };
    for (const [kind, id] of records) {
        marked[kind][id] = { ...marked[kind][id], payslipId };
    }
    return marked;
};

// Being selected is enough to make later approvals back pay, even with nothing to pay now.
export const crewChangesForSelection = (crew, { periodEnd }) => ({
    lastPeriodEnd: latestOf([crew.lastPeriodEnd, periodEnd]),
});

const endedWaits = (crew, earnings) => {
    const waiting = waitingDaysOf(crew);
    const left = waiting.filter(({ date }) => !covers(workIn(earnings).map(spanOf), date));
    return left.length < waiting.length && waitingFieldsFor(left);
};

// `timesheets` are those of the unpaid months, with this payslip's work marked already.
export const crewChangesForPayslip = (crew, timesheets, { earnings, repayments }) => {
    const monthlySpans = workIn(earnings.filter(({ payType }) => payType === 'monthly')).map(spanOf);
    const paidSpans = joined([...crew.paidSpans, ...monthlySpans]);
    return {
        ...endedWaits(crew, earnings),
        paidSpans,
        payslipCount: crew.payslipCount + 1,
        owedAdvances: owedAfter(crew.owedAdvances, repayments),
        lastPaidDate: latestOf([crew.lastPaidDate, ...workIn(earnings).map((item) => spanOf(item).last)]),
        unpaidMonths: timesheets
            .filter((timesheet) => mayStillEarn(crew, timesheet))
            .map(({ month }) => month),
    };
};
