import { test } from 'node:test';
import { expect } from 'expect';
import { newEmployer } from '../../../dev/actors/accounts.js';
import { correct, review, tally, work } from '../../../dev/actors/attendance.js';
import { endEmployment } from '../../../dev/actors/contracts.js';
import { confirm, draft, editLine, runPayroll, settled } from '../../../dev/actors/money.js';
import { metresNorthOf } from '../../../dev/actors/places.js';
import { addSite } from '../../../dev/actors/sites.js';
import { crewIdOf } from '../../../functions/domain/crew.js';
import { earningsIn } from '../../../functions/domain/pay/trace.js';
import { CHUNK_SIZE } from '../../../functions/src/payroll/longWork.js';
import { draftOrResume } from '../../../src/services/payroll.service.js';
import { refusalOf } from '../../support/outcomes.js';
import { storedDoc, storedRows } from '../../support/stored.js';
import { daily, march, payWorld } from './payWorld.js';

const HOURLY = { payType: 'hourly', wageFen: 2500 };

test('a draft is flagged, edited, refreshed with its edits kept, and confirmed only as shown', async (t) => {
    const pay = await payWorld(t, { terms: [HOURLY, daily(30000)] });
    const { world, employer, site, workers, lineOf } = pay;
    const [a, b] = workers;
    await work(world, workers, site, { dates: march(1), to: '16:00' });
    await work(world, workers, site, { dates: march(2), to: '16:00', accuracyM: 300 });

    const first = await draft(employer, { period: march(2) });
    const runId = first.id;
    expect(first).toMatchObject({
        lineCount: 2,
        count: 1,
        totalFen: 20000,
        flagCounts: { suspect: 1, unreviewed: 1, earlier: 2 },
    });

    await review(employer, b, { date: '2027-03-02', verdict: 'approve' });
    await employer.call('payroll.refreshLine', { runId, workerId: b.uid });
    const deductions = [{ amountFen: 12000 }, { amountFen: 3000 }];
    const edited = await editLine(employer, first, {
        worker: a,
        additions: [{ amountFen: 1000 }],
        deductions,
    });
    expect(edited).toMatchObject({ count: 2, totalFen: 36000, flagCounts: { unreviewed: 0, edited: 1 } });
    expect(await refusalOf(confirm(employer, first))).toEqual({ reason: 'stale-draft' });

    await correct(employer, a, { date: '2027-03-02', outAt: '2027-03-02T12:00' });
    expect(await refusalOf(confirm(employer, edited))).toEqual({ reason: 'stale-draft' });
    const refreshed = await employer.call('payroll.refresh', { runId });
    expect(await lineOf(refreshed, a)).toMatchObject({
        grossFen: 11000,
        deductions,
        previousNetFen: 6000,
        flags: ['earlier', 'edited', 'changed', 'over-deducted'],
    });
    expect(await refusalOf(confirm(employer, refreshed))).toEqual({ reason: 'deduction-too-large' });

    await editLine(employer, first, {
        worker: a,
        additions: [{ amountFen: 1000 }],
        deductions: [deductions[0]],
    });
    const mended = await editLine(employer, first, { worker: a, deductions: [deductions[1]] });
    // Other times of the same length change no figure, so the draft stands and the payslip shows them.
    await correct(employer, a, { date: '2027-03-02', inAt: '2027-03-02T09:00', outAt: '2027-03-02T13:00' });
    await confirm(employer, mended);
    await settled(world);
    expect(pay.received()).toEqual([7000, 30000]);
    expect(earningsIn(await pay.payslipOf(first, a))).toMatchObject([
        { amountFen: 10000, work: [{ inAt: Date.parse('2027-03-02T09:00+08:00') }] },
    ]);
    for (const action of ['refresh', 'discard']) {
        expect(await refusalOf(employer.call(`payroll.${action}`, { runId }))).toEqual({
            reason: 'run-confirmed',
        });
    }

    await world.upkeep();
    expect(await lineOf(first, a)).toBeNull();
    expect(await lineOf(mended, a)).not.toBeNull();
});

test('a run selects everyone, a site or chosen workers, and lets former workers go once they are paid', async (t) => {
    const pay = await payWorld(t, { terms: [HOURLY, daily(30000)] });
    const { world, employer, site, workers } = pay;
    const [a, b] = workers;
    const yard = await addSite(employer, { name: '堆场', ...metresNorthOf(site, 9000) });
    const early = await draft(employer, { period: march(1), siteId: yard.id });
    const onlyA = await draft(employer, { period: march(1), workers: [a] });
    await work(world, b, yard, { dates: march(1) });
    const refreshed = ({ id }) => employer.call('payroll.refresh', { runId: id });
    expect(await refreshed(early)).toMatchObject({
        lineCount: 1,
        totalFen: 30000,
        flagCounts: { changed: 1 },
    });
    expect(await refreshed(onlyA)).toMatchObject({ lineCount: 1, totalFen: 0 });
    await endEmployment(employer, `${employer.uid}_${b.uid}`, '2027-03-01');
    await work(world, a, site, { dates: march(2), to: '09:00', mocked: true });

    const period = march(1, 2);
    expect(await draft(employer, { period, siteId: yard.id })).toMatchObject({
        lineCount: 1,
        totalFen: 30000,
    });
    expect(await draft(employer, { period, workers: [a, a] })).toMatchObject({
        lineCount: 1,
        totalFen: 2500,
    });
    expect(await draft(employer, { period: march(2) })).toMatchObject({
        lineCount: 2,
        flagCounts: { earlier: 1 },
    });
    await runPayroll(world, employer, { period });
    expect(await pay.crewOf(a)).toMatchObject({
        unpaidMonths: [],
        lastPaidDate: '2027-03-02',
        payslipCount: 1,
    });
    expect(await storedDoc(world, `timesheets/${employer.uid}_${a.uid}_2027-03`)).toMatchObject({
        reviewAt: null,
    });

    const next = await draft(employer, { period: march(2, 3) });
    expect(next).toMatchObject({ lineCount: 1, count: 0 });
    const mend = (date) =>
        editLine(employer, next, { worker: b, additions: [{ kind: 'mend', date, amountFen: 500 }] });
    expect(await refusalOf(mend('2027-03-02'))).toMatchObject({ reason: 'mend-unpaid', date: '2027-03-02' });
    await mend('2027-03-01');
    // Starting the same run again takes up its draft, with what was entered there.
    const resumed = await employer.act(draftOrResume, { periodStart: '2027-03-02', periodEnd: '2027-03-03' });
    expect(resumed).toMatchObject({ id: next.id, totalFen: 500 });
    await confirm(employer, resumed);
    await settled(world);
    expect(pay.received()).toEqual([2500, 30500]);
});

test('bad periods, amounts and ids are refused and change nothing', async (t) => {
    const { world, employer, workers, runNow } = await payWorld(t, { terms: [daily(30000)] });
    const [worker] = workers;
    const rival = await newEmployer(world);
    const faultOf = async (attempt) => {
        const { reason, fields } = await refusalOf(attempt);
        return fields ? Object.values(fields)[0].reason : reason;
    };
    const PERIODS = [
        [['2027-03-01', '2027-02-28'], 'period-backwards'],
        [['2027-01-01', '2027-03-04'], 'period-too-long'],
        [march(2, 3), 'period-ahead'],
        [['2027-02-30', '2027-03-01'], 'invalid'],
    ];
    for (const [period, reason] of PERIODS) {
        expect(await faultOf(draft(employer, { period }))).toBe(reason);
    }
    const period = ['2027-01-01', '2027-03-03'];
    expect(await faultOf(draft(employer, { period, workers: Array(10_001).fill(worker) }))).toBe('too-many');
    expect(await faultOf(draft(rival, { period, workers }))).toBe('not-found');
    expect(await faultOf(draft(worker, { period }))).toBe('forbidden');
    expect(await faultOf(draft(await newEmployer(world, { verified: false }), { period }))).toBe(
        'unverified',
    );
    expect(await storedRows(world, 'payrollRuns')).toEqual([]);

    const run = await draft(employer, { period }, { requestId: 'once' });
    expect(await draft(employer, { period }, { requestId: 'once' })).toEqual(run);
    const EDITS = [
        [{ deductions: [{ amountFen: 1 }] }, 'deduction-too-large'],
        [{ additions: [{ amountFen: -1 }] }, 'amount-zero'],
        [{ additions: [{ amountFen: 0.5 }] }, 'invalid'],
        [{ additions: [{ amountFen: 1e11 }, { amountFen: 1 }] }, 'amount-too-large'],
        [{ additions: [{ amountFen: 1, reason: ' ' }] }, 'required'],
        [{ additions: [{ amountFen: 1, kind: 'mend' }] }, 'required'],
    ];
    for (const [edit, reason] of EDITS) {
        expect(await faultOf(editLine(employer, run, { worker, ...edit }))).toBe(reason);
    }
    const input = { runId: run.id, revision: 1, workerId: worker.uid, additions: [], deductions: [] };
    for (const action of ['editLine', 'refreshLine', 'refresh', 'confirm', 'retry']) {
        expect(await faultOf(rival.call(`payroll.${action}`, input))).toBe('not-found');
    }
    await rival.call('payroll.discard', input);
    expect(await runNow(run)).toEqual(run);
    await employer.call('payroll.discard', input);
    expect(await runNow(run)).toBeNull();
});

test('one item goes to many lines once, and names those that cannot take it', async (t) => {
    const { world, employer, site, workers, crewOf, runNow, received } = await payWorld(t, {
        terms: [daily(10000), daily(30000)],
    });
    await work(world, workers, site, { dates: march(1) });
    const run = await draft(employer, { period: march(1) });
    const workerIds = [...workers, ...workers].map(({ uid }) => uid);
    const enter = (list, kind, amountFen) =>
        employer.call('payroll.addToLines', {
            runId: run.id,
            list,
            workerIds,
            item: { kind, amountFen, reason: '三月' },
        });

    expect(await enter('additions', 'bonus', 500)).toEqual({ leftOut: [] });
    await enter('deductions', 'board', 20000);
    expect(await enter('deductions', 'board', 10501)).toEqual({
        leftOut: [(await crewOf(workers[0])).workerName],
    });
    expect(await refusalOf(enter('deductions', 'bonus', 1))).toMatchObject({ reason: 'invalid' });
    expect(await refusalOf(confirm(employer, run))).toEqual({ reason: 'stale-draft' });

    expect(await confirm(employer, await runNow(run))).toMatchObject({ totalFen: 30499 });
    await settled(world);
    expect(received()).toEqual([10500, 19999]);
    expect(await refusalOf(enter('additions', 'bonus', 1))).toEqual({ reason: 'run-confirmed' });
});

test('an item for many changes no line when its last worker is not in the draft', async (t) => {
    const { world, employer, workers } = await payWorld(t, { terms: [daily(10000)] });
    const crewRef = (workerId) => world.db.doc(`crew/${crewIdOf(employer.uid, workerId)}`);
    const crew = (await crewRef(workers[0].uid).get()).data();
    const workerIds = Array.from({ length: CHUNK_SIZE }, (_, index) => `copy${index}`);
    const batch = world.db.batch();
    workerIds.forEach((workerId) => batch.create(crewRef(workerId), { ...crew, workerId }));
    await batch.commit();
    const run = await draft(employer, { period: march(1) });

    const adding = employer.call('payroll.addToLines', {
        runId: run.id,
        list: 'additions',
        workerIds: [...workerIds, 'nobody'],
        item: { kind: 'bonus', amountFen: 500, reason: '三月' },
    });
    expect(await refusalOf(adding)).toEqual({ reason: 'not-found' });
    expect(await storedDoc(world, `payrollRuns/${run.id}`)).toMatchObject({
        totalFen: 0,
        revision: run.revision,
    });
});

test('a draft points out days of piece work that have no tally', async (t) => {
    const pay = await payWorld(t, { terms: [{ payType: 'piece', wageFen: 150 }, HOURLY] });
    const { world, employer, workers } = pay;
    const [worker] = workers;
    await work(world, workers, pay.site, { dates: march(1, 2, 3, 4) });
    await tally(employer, worker, { date: '2027-03-01', count: 100 });
    await review(employer, worker, { date: '2027-03-03', verdict: 'reject' });

    const run = await draft(employer, { period: march(1, 3) });
    expect(run.flagCounts.untallied).toBe(1);
    expect(await pay.lineOf(run, worker)).toMatchObject({ untalliedDates: march(2) });
    await tally(employer, worker, { date: '2027-03-02', count: 80 });
    expect((await employer.call('payroll.refresh', { runId: run.id })).flagCounts.untallied).toBe(0);
});

test('a day with no tally is still pointed out after the rest of its month is paid', async (t) => {
    const pay = await payWorld(t, { terms: [{ payType: 'piece', wageFen: 150 }] });
    const { world, employer } = pay;
    const [worker] = pay.workers;
    await work(world, worker, pay.site, { dates: march(1, 2, 3) });
    await tally(employer, worker, { date: '2027-03-01', count: 100 });
    await runPayroll(world, employer, { period: march(1) });

    const next = await draft(employer, { period: march(2, 3) });
    expect(await pay.lineOf(next, worker)).toMatchObject({ untalliedDates: march(2, 3) });

    // Paying a later day with the flag in sight settles it, so the month is not read for ever.
    await tally(employer, worker, { date: '2027-03-03', count: 80 });
    await runPayroll(world, employer, { period: march(2, 3) });
    const crew = await storedDoc(world, `crew/${crewIdOf(employer.uid, worker.uid)}`);
    expect(crew.unpaidMonths).toEqual([]);
});

test('an edit that has not seen an item cannot wipe it, and a repeated edit is taken once', async (t) => {
    const pay = await payWorld(t, { terms: [daily(30000)] });
    const { world, employer } = pay;
    const [worker] = pay.workers;
    await work(world, worker, pay.site, { dates: march(1) });
    const run = await draft(employer, { period: march(1) });
    const deductFrom = (shown) =>
        editLine(employer, run, {
            worker,
            shown,
            additions: shown.additions,
            deductions: [{ amountFen: 4000 }],
        });
    const before = await pay.lineOf(run, worker);
    const item = { kind: 'bonus', amountFen: 10000, reason: '全勤奖' };
    await employer.call('payroll.addToLines', {
        runId: run.id,
        list: 'additions',
        item,
        workerIds: [worker.uid],
    });

    expect(await refusalOf(deductFrom(before))).toEqual({ reason: 'items-changed' });
    const withBonus = await pay.lineOf(run, worker);
    await deductFrom(withBonus);
    expect(await deductFrom(withBonus)).toMatchObject({ totalFen: 36000 });
});
