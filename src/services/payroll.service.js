// Payroll runs, their draft lines and payslips.
import { linesPathOf } from '@gongdao/functions/domain/pay/runs.js';
import { getAggregateFromServer, sum } from 'firebase/firestore';
import { serverCall } from './calls.service.js';
import { countOf, fetched, liveDoc, liveQuery, matching, queryOf } from './sources.service.js';

const MOST_PAYSLIPS_A_MONTH = 1000;

export const runsOf = (employerId) =>
    liveQuery('payrollRuns', { where: [['employerId', '==', employerId]], orderBy: [['createdAt', 'desc']] });

const withFailures = (employerId) => ({
    where: [
        ['employerId', '==', employerId],
        ['status', 'in', ['partial', 'failed']],
    ],
});

export const failedRunsOf = (employerId) => liveQuery('payrollRuns', withFailures(employerId));

export const failedRunCount = (employerId) => countOf('payrollRuns', withFailures(employerId));

export const runById = (runId) => liveDoc(`payrollRuns/${runId}`);

// A query takes one array filter, so a search by name looks through every line.
// `payable` is asked as a range, which the same indexes serve.
export const linesOf = (run, { flag, nameFilter, payable } = {}) =>
    liveQuery(
        linesPathOf(run),
        {
            where: [
                nameFilter || (flag && ['flags', 'array-contains', flag]),
                payable && ['payable', '>', false],
            ],
            orderBy: [
                ['payable', 'desc'],
                ['workerName', 'asc'],
            ],
        },
        { stored: !nameFilter },
    );

export const lineOf = (run, workerId) => liveDoc(`${linesPathOf(run)}/${workerId}`);

export const payslipsIn = (run, { payoutStatus, nameFilter } = {}) =>
    liveQuery(
        'payslips',
        {
            where: [
                ['employerId', '==', run.employerId],
                ['runId', '==', run.id],
                nameFilter || (payoutStatus && ['payoutStatus', '==', payoutStatus]),
            ],
            orderBy: [['workerName', 'asc']],
        },
        { stored: !nameFilter },
    );

// Each row is a whole payslip, so the stored copy of this list opens any of them offline.
export const payslipsOf = (workerId) =>
    liveQuery(
        'payslips',
        {
            where: [['workerId', '==', workerId]],
            orderBy: [
                ['month', 'desc'],
                ['createdAt', 'desc'],
            ],
        },
        { stored: 'always' },
    );

export const payslipById = (payslipId) => liveDoc(`payslips/${payslipId}`);

const netIn = async ({ db }, workerId, month) => {
    const where = [
        ['workerId', '==', workerId],
        ['month', '==', month],
    ];
    const payslips = queryOf(db, 'payslips', { where }, MOST_PAYSLIPS_A_MONTH);
    return { month, ...(await getAggregateFromServer(payslips, { netFen: sum('netFen') })).data() };
};

// Summed by the database, since someone paid daily has more payslips than the list has loaded.
export const netByMonth = (workerId, months, latestPayslipId) =>
    fetched(['net by month', workerId, months, latestPayslipId], ({ backend }) =>
        Promise.all(months.map((month) => netIn(backend, workerId, month))),
    );

const forWholeRun = (name) => serverCall(name, { timeoutMs: 300_000 });

const draftRun = forWholeRun('payroll.draft');
export const refreshRun = forWholeRun('payroll.refresh');
export const confirmRun = forWholeRun('payroll.confirm');
export const addToLines = forWholeRun('payroll.addToLines');
export const retryRun = forWholeRun('payroll.retry');
export const discardRun = serverCall('payroll.discard');
export const editLine = serverCall('payroll.editLine');
export const refreshLine = serverCall('payroll.refreshLine');

// A second draft of everyone for the same days would lack the items that were entered in the first.
export const draftOrResume = async (order, context) => {
    const { periodStart, periodEnd, siteId, workerIds } = order;
    const where = matching({
        employerId: context.uid,
        status: 'draft',
        selection: 'all',
        automatic: false,
        periodStart,
        periodEnd,
    });
    const [begun] =
        siteId || workerIds ? [] : await liveQuery('payrollRuns', { where, limit: 1 }).readOnce(context);
    return begun ? refreshRun({ runId: begun.id }, context) : draftRun(order, context);
};
