// What paying a draft line changes in a worker's records.
import { reviewIndexOf } from '../attendance/timesheet.js';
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

// Only to judge by: its shifts and tallies are lists, since copying an object keyed by ids is slow.
export const withPayslipId = (timesheet, records, payslipId) => {
    const marked = (kind) => {
        const ids = new Set(records.filter(([its]) => its === kind).map(([, id]) => id));
        return Object.entries(timesheet[kind]).map(([id, record]) =>
            ids.has(id) ? { ...record, payslipId } : record,
        );
    };
    return { ...timesheet, shifts: marked('shifts'), tallies: marked('tallies') };
};

// What each timesheet is like once these earnings are paid: its review `index`, and whether it `mayEarn` more.
export const sheetsOncePaid = ({ crew, timesheets }, earnings) =>
    timesheets.map((timesheet) => {
        const { month } = timesheet;
        const paid = withPayslipId(timesheet, recordsPaidBy(earnings, month), 'any');
        return { month, index: reviewIndexOf(paid), mayEarn: mayStillEarn(crew, paid) };
    });

// Being selected is enough to make later approvals back pay, even with nothing to pay now.
export const crewChangesForSelection = (crew, { periodEnd }) => ({
    lastPeriodEnd: latestOf([crew.lastPeriodEnd, periodEnd]),
});

const endedWaits = (crew, earnings) => {
    const waiting = waitingDaysOf(crew);
    const left = waiting.filter(({ date }) => !covers(workIn(earnings).map(spanOf), date));
    return left.length < waiting.length && waitingFieldsFor(left);
};

// `sheets` are the `sheetsOncePaid` of the unpaid months.
export const crewChangesForPayslip = (crew, sheets, { earnings, repayments }) => {
    const monthlySpans = workIn(earnings.filter(({ payType }) => payType === 'monthly')).map(spanOf);
    const paidSpans = joined([...crew.paidSpans, ...monthlySpans]);
    return {
        ...endedWaits(crew, earnings),
        paidSpans,
        payslipCount: crew.payslipCount + 1,
        owedAdvances: owedAfter(crew.owedAdvances, repayments),
        lastPaidDate: latestOf([crew.lastPaidDate, ...workIn(earnings).map((item) => spanOf(item).last)]),
        unpaidMonths: sheets.filter(({ mayEarn }) => mayEarn).map(({ month }) => month),
    };
};
