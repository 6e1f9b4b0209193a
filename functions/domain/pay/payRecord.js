// How an employer has paid of late, and what it still owes.
import { standingOf } from '../attendance/standing.js';
import { addDays, earlierOf, laterOf } from '../dates.js';
import { totalOf } from './earnings.js';
import { figuresOf } from './figures.js';
import { byPayday, duesOf, overdueAmong } from './paydays.js';

export const RECORD_DAYS = 180;
export const FEWEST_WORKERS = 5;

export const recordStartOn = (today) => addDays(today, 1 - RECORD_DAYS);

// A suspect shift is owed until it is rejected, or an employer who never reviews would never be late.
const asIfReviewed = (timesheet) => ({
    ...timesheet,
    shifts: timesheet.shifts.map((shift) =>
        standingOf(shift) === 'suspect' ? { ...shift, verdict: 'approve' } : shift,
    ),
});

// One worker's part in it. `timesheets` are those of the unpaid months.
export const accountOf = (crew, timesheets, today) => {
    const { earnings, owedFen } = figuresOf(crew, timesheets.map(asIfReviewed), today);
    return { dues: duesOf(crew, earnings, owedFen), paid: (crew.lastPaidDate ?? '') >= recordStartOn(today) };
};

// [{ payday, first, last, amountFen, workerCount }], earliest first.
export const paydaysOf = (accounts) => {
    const paydays = new Map();
    for (const { dues } of accounts) {
        dues.forEach((due, index) => {
            const sum = paydays.get(due.payday) ?? { ...due, amountFen: 0, workerCount: 0 };
            paydays.set(due.payday, {
                payday: due.payday,
                first: earlierOf(sum.first, due.first),
                last: laterOf(sum.last, due.last),
                amountFen: sum.amountFen + due.amountFen,
                workerCount: sum.workerCount + Number(dues[index - 1]?.payday !== due.payday),
            });
        });
    }
    return [...paydays.values()].sort(byPayday);
};

// What the company's card shows; `onTimeFen` and `lateFen` are the sums of its runs. Overdue wages count as
// late, and their workers towards the five, so that an employer who never pays does not stay new.
export const payRecordOf = (accounts, { onTimeFen, lateFen }, today) => {
    const overdueOf = ({ dues }) => overdueAmong(dues, today);
    const recentlyOverdueOf = (account) =>
        overdueOf(account).filter(({ payday }) => payday >= recordStartOn(today));
    const judged = accounts.filter((account) => account.paid || recentlyOverdueOf(account).length > 0);
    const wholeFen = onTimeFen + lateFen + totalOf(accounts.flatMap(recentlyOverdueOf));
    return {
        workerCount: accounts.filter(({ paid }) => paid).length,
        // Rounded down, so that 100 means all. Null for a new employer.
        onTimePercent:
            judged.length >= FEWEST_WORKERS && wholeFen > 0 ? Math.floor((100 * onTimeFen) / wholeFen) : null,
        overdue: accounts.some((account) => overdueOf(account).length > 0),
    };
};
