// A payroll run's totals and status.
import { sumsOf } from '../numbers.js';
import { LINE_FLAGS } from './lines.js';

export const draftPathOf = ({ employerId, draftId }) => `employers/${employerId}/drafts/${draftId}`;

export const linesPathOf = (run) => `${draftPathOf(run)}/lines`;

const SUMS = {
    lineCount: () => 1,
    count: (line) => Number(line.payable),
    grossFen: (line) => line.grossFen,
    advanceDeductFen: (line) => line.advanceDeductFen,
    otherDeductFen: (line) => line.otherDeductFen,
    totalFen: (line) => line.netFen,
};

// The most that these lines can draw on each job's held wages, for the confirmation to show.
const netsByJob = (lines, sign) =>
    lines.flatMap(({ drawable, netFen }) =>
        Object.entries(drawable).map(([jobId, fen]) => [jobId, sign * Math.min(fen, netFen)]),
    );

// The totals of a run after some lines are added and others removed.
export const totalsWith = (totals, added, removed = []) => {
    const moved = (start = 0, valueOf) =>
        removed.reduce(
            (sum, line) => sum - valueOf(line),
            added.reduce((sum, line) => sum + valueOf(line), start),
        );
    const flagCount = (flag) => moved(totals.flagCounts?.[flag], ({ flags }) => Number(flags.includes(flag)));
    return {
        ...Object.fromEntries(
            Object.entries(SUMS).map(([name, valueOf]) => [name, moved(totals[name], valueOf)]),
        ),
        netByJob: sumsOf([
            ...Object.entries(totals.netByJob ?? {}),
            ...netsByJob(added, 1),
            ...netsByJob(removed, -1),
        ]),
        flagCounts: Object.fromEntries(LINE_FLAGS.map((flag) => [flag, flagCount(flag)])),
    };
};

// The failed payouts that a retry sends: all but those that the employer has stopped.
export const retryCountOf = ({ failedCount, stoppedCount = 0 }) => failedCount - stoppedCount;

export const confirmedStatusOf = ({ count, paidCount, failedCount }) => {
    if (paidCount + failedCount < count) {
        return 'paying';
    }
    if (failedCount === 0) {
        return 'paid';
    }
    return paidCount === 0 ? 'failed' : 'partial';
};
