// Top-ups, payroll and advances, through the calls that the app makes.
import '../server/stayLocal.js';
import { setTimeout as pause } from 'node:timers/promises';
import { readDoc, rowsOf } from '../../functions/src/core/documents.js';
import { resumePayoutJobs } from '../../functions/src/wallet/payouts/runJob.js';

const PATIENCE_MS = 120_000;

// Waits until no payout is pending, and runs the recovery job for those in doubt.
export const settled = async ({ db, clock, server }) => {
    const deadline = performance.now() + PATIENCE_MS;
    while (performance.now() < deadline) {
        const [job] = rowsOf(await db.collection('payoutJobs').orderBy('resumeAt').limit(1).get());
        if (!job) {
            return;
        }
        await (job.resumeAt <= clock.now() ? resumePayoutJobs(server) : pause(25));
    }
    throw new Error('Some payouts are still pending.');
};

export const topUp = async (world, employer, amountFen) => {
    const { topUpId } = await employer.call('wallet.topUp', { amountFen });
    await world.payouts.payTopUp(topUpId);
};

// An item needs only its `amountFen`.
export const editLine = (employer, run, { worker, additions = [], deductions = [], shown }) =>
    employer.call('payroll.editLine', {
        runId: run.id,
        workerId: worker.uid,
        shown,
        additions: additions.map((item) => ({ kind: 'bonus', reason: '全勤奖', ...item })),
        deductions: deductions.map((item) => ({ kind: 'board', reason: '伙食费', ...item })),
    });

// `period` is [first, last], and each of `edits` is what `editLine` takes.
export const draft = async (employer, { period, workers, siteId, edits = [] }, options) => {
    const workerIds = workers?.map(({ uid }) => uid);
    const input = { periodStart: period[0], periodEnd: period.at(-1), workerIds, siteId };
    let run = await employer.call('payroll.draft', input, options);
    for (const edit of edits) {
        run = await editLine(employer, run, edit);
    }
    return run;
};

export const confirm = (employer, { id, revision }) =>
    employer.call('payroll.confirm', { runId: id, revision });

// Drafts and confirms, and resolves to the run once its payouts are settled.
export const runPayroll = async (world, employer, options) => {
    const { id } = await confirm(employer, await draft(employer, options));
    await settled(world);
    return readDoc(world.db, world.db.doc(`payrollRuns/${id}`));
};

export const requestAdvance = (worker, employer, amountFen, reason = '家里急用') =>
    worker.call('wallet.requestAdvance', { employerId: employer.uid, amountFen, reason });

export const decideAdvance = (employer, advance, verdict, note) =>
    employer.call('wallet.decideAdvance', { advanceId: advance.id, verdict, note });

// Retries every failed payout of an employer's, of payslips and advances.
export const retryFailed = async (world, employer) => {
    const failed = world.db
        .collection('payouts')
        .where('employerId', '==', employer.uid)
        .where('status', '==', 'failed');
    const causes = new Map(rowsOf(await failed.get()).map((payout) => [payout.runId ?? payout.id, payout]));
    for (const { id, runId } of causes.values()) {
        await (runId
            ? employer.call('payroll.retry', { runId })
            : employer.call('wallet.retryAdvance', { advanceId: id }));
    }
};

export const retry = async (world, employer) => {
    await retryFailed(world, employer);
    await settled(world);
};
