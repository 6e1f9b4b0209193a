// A draft line: what one run would pay one worker.
import { addDays, earlierOf } from '../dates.js';
import { earningsOf, totalOf } from './earnings.js';
import { drawableFor } from './jobHolds.js';
import { netOf } from './net.js';
import { covers, upTo, without } from './spans.js';
import { earningsIn, traceOf } from './trace.js';
import { untalliedShiftsOf, waitingShiftsOf } from './unpaid.js';

const FLAG_CHECKS = {
    suspect: (line) => line.suspectDates.length > 0,
    unreviewed: (line) => line.waitingDates.length > 0,
    untallied: (line) => line.untalliedDates?.length > 0,
    earlier: (line) => line.earlierFen > 0,
    'back-pay': (line) => line.backPayFen > 0,
    ahead: (line) => line.paysAhead,
    edited: (line) => line.additions.length + line.deductions.length > 0,
    changed: (line) => line.previousNetFen !== null,
    'paid-since': (line) => line.paidSince,
    'over-deducted': (line) => line.otherDeductFen > line.grossFen,
};

export const LINE_FLAGS = Object.keys(FLAG_CHECKS);

// Payroll asks this several times for each worker, and `concat` is many times quicker than `flatMap`.
export const workIn = (earnings) => [].concat(...earnings.map(({ work }) => work));

export const spanOf = ({ date, lastDate = date }) => ({ first: date, last: lastDate });

const datesOf = (items) => [...new Set(items.map(({ date }) => date))].sort();

// Works out a line's totals and flags, after its work or its edits have changed.
export const totalled = (line, crew) => {
    const priced = { ...line, ...netOf(line, crew.owedAdvances) };
    return {
        ...priced,
        payable: priced.grossFen > 0,
        flags: LINE_FLAGS.filter((flag) => FLAG_CHECKS[flag](priced)),
    };
};

// `previous` is the line that this one refreshes, whose edits it keeps.
export const draftLineOf = (
    crew,
    timesheets,
    { periodStart, periodEnd, today, now, automatic, holds = [] },
    previous,
) => {
    const eve = addDays(periodStart, -1);
    // Pay at check-out must not sweep up the earlier days that wait for the employer.
    const backPay = crew.lastPeriodEnd && !automatic ? [upTo(earlierOf(eve, crew.lastPeriodEnd))] : [];
    const period = [{ first: periodStart, last: periodEnd }];
    const spans = [...backPay, ...period];
    const earnings = earningsOf(crew, timesheets, spans);
    const earlier = earningsOf(crew, timesheets, without([upTo(eve)], backPay));
    const work = workIn(earnings);
    const line = {
        workerId: crew.workerId,
        workerName: crew.workerName,
        payslipCount: crew.payslipCount,
        spans,
        trace: traceOf(earnings),
        workFen: totalOf(earnings),
        drawable: drawableFor(crew, earnings, holds, today),
        additions: previous?.additions ?? [],
        deductions: previous?.deductions ?? [],
        suspectDates: datesOf(work.filter(({ suspect }) => suspect)),
        waitingDates: datesOf(waitingShiftsOf(crew, timesheets, now).filter(({ date }) => date <= periodEnd)),
        untalliedDates: datesOf(untalliedShiftsOf(crew, timesheets)).filter((date) => covers(period, date)),
        backPayFen: totalOf(earningsOf(crew, timesheets, backPay)),
        earlierFen: totalOf(earlier),
        earlierFrom: datesOf(workIn(earlier))[0] ?? null,
        paysAhead: work.some(({ lastDate }) => lastDate > today),
        paidSince: Boolean(previous && (previous.paidSince || previous.payslipCount !== crew.payslipCount)),
    };
    const changed = previous && previous.netFen !== netOf(line, crew.owedAdvances).netFen;
    return totalled({ ...line, previousNetFen: changed ? previous.netFen : null }, crew);
};

const valuesOf = (earnings) =>
    earnings.map(({ employmentId, amountFen }) => `${employmentId} ${amountFen}`).join();

// The work that a line fixed, as the records stand now, or null if its value has changed. Later work is left
// out. A day of daily pay is fixed by its date, whichever shift earns it.
const fixedWorkOf = (line, crew, timesheets) => {
    const inPeriod = earningsOf(crew, timesheets, line.spans);
    if (traceOf(inPeriod) === line.trace) {
        return { earnings: inPeriod, trace: line.trace };
    }
    const drafted = earningsIn(line);
    const work = workIn(drafted);
    const ids = new Set(work.flatMap((item) => item.ids));
    const earnings = earningsOf(crew, timesheets, work.map(spanOf), {
        takes: ({ id }, payType) => payType === 'daily' || ids.has(id),
    });
    return valuesOf(earnings) === valuesOf(drafted) ? { earnings, trace: traceOf(earnings) } : null;
};

// What a line pays now: { earnings, trace, repayments }, or null if the line is stale.
export const recheckLine = (line, crew, timesheets) => {
    const work = fixedWorkOf(line, crew, timesheets);
    const { advanceDeductFen, repayments } = netOf(line, crew.owedAdvances);
    const holds =
        work && crew.payslipCount === line.payslipCount && advanceDeductFen === line.advanceDeductFen;
    return holds ? { ...work, repayments } : null;
};
