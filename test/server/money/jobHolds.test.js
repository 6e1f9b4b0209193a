import { test } from 'node:test';
import { expect } from 'expect';
import { march, payWorld } from './payWorld.js';
import { newSeeker } from '../../../dev/actors/accounts.js';
import { entriesOn, review, work } from '../../../dev/actors/attendance.js';
import { hire, offer, recontract } from '../../../dev/actors/contracts.js';
import { bookAndSign } from '../../../dev/actors/dayWork.js';
import { CITY, postJob } from '../../../dev/actors/hiring.js';
import { decideAdvance, requestAdvance, retry, runPayroll, topUp } from '../../../dev/actors/money.js';
import { addSite } from '../../../dev/actors/sites.js';
import { holdWages, paidAtCheckOut, returnHeldWages } from '../../../dev/actors/wages.js';
import { holdFor } from '../../../functions/domain/pay/jobHolds.js';
import { parseInput } from '../../../functions/domain/schemas/check.js';
import { jobSchema } from '../../../functions/domain/schemas/jobs.js';
import { readFeed } from '../../../src/services/feed.service.js';
import { closeJob, jobById } from '../../../src/services/jobs.service.js';
import { saveHeldJob } from '../../../src/services/wages.service.js';
import { refusalOf } from '../../support/outcomes.js';
import { storedDoc } from '../../support/stored.js';

// Two places for two days at ¥200: a bill of ¥800.
const JOB = { flexible: true, firstDate: '2027-03-01', lastDate: '2027-03-02', headcount: 2, payFen: 20000 };

const holdWorld = async (t, fields, options) => {
    const pay = await payWorld(t, { balanceFen: 80000, ...options });
    const { world, employer } = pay;
    const job = await postJob(employer, { ...JOB, ...fields });
    return {
        ...pay,
        job,
        site: pay.site || (await addSite(employer)),
        async hired(terms) {
            const worker = await newSeeker(world);
            return { ...worker, ...(await hire(world, employer, worker, { job, ...terms })) };
        },
        async money() {
            await pay.expectSoundBooks();
            const wallet = await pay.wallet();
            return { balance: wallet.walletBalanceFen, left: holdFor(wallet, job.id)?.leftFen };
        },
        obstacle: async () => (await refusalOf(returnHeldWages(employer, job)))?.cause,
    };
};

test('held wages pay their own job first and no other, and return only when it is over and settled', async (t) => {
    const pay = await holdWorld(t, { payAtCheckOut: true }, { terms: [{ payType: 'daily', wageFen: 100 }] });
    const { world, employer, job, site, money, obstacle } = pay;
    const [outsider] = pay.workers;
    await Promise.all([holdWages(employer, job), holdWages(employer, job), postJob(employer, JOB)]);
    expect(await money()).toEqual({ balance: 0, left: 80000 });
    const page = {
        seeker: { id: outsider.uid },
        filters: { city: CITY.shenzhen, wagesHeld: true },
        limit: 20,
    };
    expect(await readFeed(page, outsider.read)).toMatchObject([{ id: job.id, wagesHeld: true }]);
    expect(await employer.call('accounts.deletionObstacles')).toContain('hold');

    const worker = await pay.hired();
    await work(world, [worker, outsider], site, { dates: march(1), to: '12:00' });
    await paidAtCheckOut(world);
    await decideAdvance(employer, await requestAdvance(worker, employer, 5000), 'approve');
    expect(await refusalOf(runPayroll(world, employer, { period: march(1) }))).toEqual({
        reason: 'insufficient-balance',
        shortFen: 100,
    });
    await work(world, worker, site, { dates: march(2) });
    await paidAtCheckOut(world);
    expect([await money(), await obstacle()]).toEqual([{ balance: 0, left: 60000 }, 'not-over']);

    await work(world, worker, site, { dates: march(2), from: '18:00', to: '19:00', mocked: true });
    await paidAtCheckOut(world);
    world.clock.stopAt('2027-03-03T04:00');
    await world.upkeep();
    expect(await obstacle()).toBe('unreviewed');
    const [, evening] = await entriesOn(employer, worker, '2027-03-02');
    await employer.call('attendance.review', {
        verdict: 'approve',
        shifts: [{ workerId: worker.uid, date: evening.date, shiftId: evening.id }],
    });
    expect(await obstacle()).toBe('unpaid');
    world.payouts.script(worker.uid, ['fail']);
    await runPayroll(world, employer, { period: march(1), workers: [worker] });
    expect(await obstacle()).toBe('unpaid');
    await retry(world, employer);

    const { disputeId } = await worker.call('disputes.open', {
        subject: { kind: 'contract', id: worker.contractId },
        text: '加班没算',
    });
    expect(await obstacle()).toBe('disputed');
    await worker.call('disputes.withdraw', { disputeId });
    world.clock.stopAt('2027-03-03T05:00');
    await world.upkeep();
    expect([await money(), world.payouts.receivedBy(worker.uid)]).toEqual([{ balance: 40000 }, 40000]);
    expect(await employer.read(jobById(job.id))).toMatchObject({ wagesHeld: false });
    expect(await pay.alertsOf(employer, /^hold-/)).toMatchObject([{ params: { amountFen: 40000 } }]);
    await returnHeldWages(employer, job);
    expect(await money()).toEqual({ balance: 40000 });
});

test('neither a bonus nor a raised wage draws more than one place’s share', async (t) => {
    const pay = await holdWorld(t);
    const { world, employer } = pay;
    await holdWages(employer, pay.job);
    const friend = await pay.hired({ wageFen: 70000 });
    await work(world, friend, pay.site, { dates: march(1) });
    await topUp(world, employer, 60000);
    await decideAdvance(employer, await requestAdvance(friend, employer, 15000), 'approve');
    const run = await runPayroll(world, employer, {
        period: march(1),
        edits: [{ worker: friend, additions: [{ amountFen: 10000 }] }],
    });
    expect(run.netByJob).toEqual({ [pay.job.id]: 5000 });
    expect([await pay.money(), world.payouts.receivedBy(friend.uid)]).toEqual([
        { balance: 0, left: 60000 },
        80000,
    ]);
});

test('a held job grows only together with its hold, and one that closes unused gives it all back', async (t) => {
    const pay = await holdWorld(t, {}, { balanceFen: 130000 });
    const { employer, job, money } = pay;
    const edit = async (changes, agreedFen = 0) => {
        const current = await employer.read(jobById(job.id));
        const edited = parseInput(jobSchema, { ...current, pin: current, jobId: job.id, ...changes });
        return refusalOf(employer.act(saveHeldJob(current, agreedFen), edited));
    };
    const ongoing = await postJob(employer);
    expect(await refusalOf(employer.call('wallet.holdWages', { jobId: ongoing.id, agreedFen: 1 }))).toEqual({
        reason: 'cannot-hold',
    });
    await holdWages(employer, job);

    expect(await edit({ firstDate: '2027-03-08', lastDate: '2027-03-09' })).toBeNull();
    expect(await edit({ headcount: 3 })).toEqual({ reason: 'beyond-held', moreFen: 40000 });
    expect(await edit({ headcount: 4 }, 80000)).toEqual({ reason: 'insufficient-balance', shortFen: 30000 });
    expect(await edit({ headcount: 3, title: '夜班分拣' }, 40000)).toBeNull();
    expect(await employer.read(jobById(job.id))).toMatchObject({
        headcount: 3,
        title: '夜班分拣',
        lastDate: '2027-03-09',
    });
    expect([await money(), await pay.obstacle()]).toEqual([{ balance: 10000, left: 120000 }, 'not-over']);

    const seeker = await newSeeker(pay.world);
    const contractId = await offer(pay.world, employer, seeker, {
        job: await employer.read(jobById(job.id)),
    });
    expect(await edit({ firstDate: '2027-03-09', lastDate: '2027-03-10' })).toEqual({
        reason: 'beyond-held',
        moreFen: 60000,
    });
    await employer.act(closeJob, { jobId: job.id });
    expect(await pay.obstacle()).toBe('not-over');
    await seeker.call('contracts.decline', { contractId, reason: '有别的活了' });
    expect([await pay.obstacle(), await money()]).toEqual([undefined, { balance: 130000 }]);
});

test('an hourly night that runs over is paid from the hold, which then waits for punches with no signal', async (t) => {
    const night = { payType: 'hourly', payFen: 2400, shiftStart: '22:00', shiftEnd: '06:00' };
    const fields = { ...night, headcount: 1, lastDate: JOB.firstDate, payAtCheckOut: true };
    const pay = await holdWorld(t, fields, { balanceFen: 9 * 2400 });
    const { world, money, obstacle } = pay;
    await holdWages(pay.employer, pay.job);
    await work(world, await pay.hired(), pay.site, { dates: march(1), from: '21:50', to: '06:05' });
    await paidAtCheckOut(world);
    expect([await money(), await obstacle()]).toEqual([{ balance: 0, left: 1800 }, 'not-over']);
    world.clock.stopAt('2027-03-02T14:00');
    expect([await obstacle(), await money()]).toEqual([undefined, { balance: 1800 }]);
});

test('a rejection or a deduction keeps the hold for three days, and a worker who is kept on does not', async (t) => {
    const pay = await holdWorld(t);
    const { world, employer, obstacle } = pay;
    await holdWages(employer, pay.job);
    const worker = await pay.hired();
    await work(world, worker, pay.site, { dates: march(1, 2) });
    await recontract(world, employer, worker, { payType: 'monthly', wageFen: 600000 });
    await review(employer, worker, { date: '2027-03-02', verdict: 'reject' });
    world.clock.stopAt('2027-03-03T09:00');
    const edits = [{ worker, deductions: [{ amountFen: 20000 }] }];
    // Nor does a wage that is deducted count for the pay record.
    expect(await runPayroll(world, employer, { period: march(1), edits })).toMatchObject({ onTimeFen: 0 });
    const obstacleAt = (when) => {
        world.clock.stopAt(when);
        return obstacle();
    };
    expect(await obstacleAt('2027-03-06T08:59')).toBe('may-dispute');
    await review(employer, worker, { date: '2027-03-02', verdict: 'reject' });
    expect(await obstacleAt('2027-03-09T08:58')).toBe('may-dispute');
    expect([await obstacleAt('2027-03-09T08:59'), await pay.money()]).toEqual([
        undefined,
        { balance: 80000 },
    ]);
});

test('new terms after a cancelled booking have no place, and draw nothing', async (t) => {
    const { world, employer, job, site } = await holdWorld(t);
    await holdWages(employer, job);
    await postJob(employer, { ...JOB, jobId: job.id, siteId: site.id, instantBooking: true });
    const friend = await newSeeker(world);
    const { contractId } = await bookAndSign(world, friend, job);
    await friend.call('dayWork.cancelBooking', { contractId });
    await recontract(world, employer, friend, { startDate: JOB.firstDate });
    await work(world, friend, site, { dates: march(1) });
    expect(await refusalOf(runPayroll(world, employer, { period: march(1) }))).toEqual({
        reason: 'insufficient-balance',
        shortFen: 20000,
    });
});

test('a place that is cancelled from tomorrow is neither booked nor drawn on again today', async (t) => {
    const pay = await holdWorld(t, { headcount: 1 });
    const { world, employer, job, site } = pay;
    await holdWages(employer, job);
    await postJob(employer, { ...JOB, headcount: 1, jobId: job.id, siteId: site.id, instantBooking: true });
    const [first, second] = await Promise.all([newSeeker(world), newSeeker(world)]);
    const giveUpTomorrow = (worker, { contractId }) =>
        worker.call('dayWork.cancelBooking', { contractId, from: JOB.lastDate });
    await giveUpTomorrow(first, await bookAndSign(world, first, job));
    const booking = await bookAndSign(world, second, job);
    expect((await storedDoc(world, `employments/${booking.contractId}`)).startDate).toBe(JOB.lastDate);

    await giveUpTomorrow(second, booking);
    await work(world, [first, await pay.hired()], site, { dates: march(1) });
    await runPayroll(world, employer, { period: march(1) });
    expect(await pay.money()).toEqual({ balance: 20000, left: 20000 });
});
