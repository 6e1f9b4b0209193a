import { test } from 'node:test';
import { expect } from 'expect';
import { newEmployer, newSeeker } from '../../dev/actors/accounts.js';
import { askCorrection, punch, review, work } from '../../dev/actors/attendance.js';
import { hire } from '../../dev/actors/contracts.js';
import { bookAndSign } from '../../dev/actors/dayWork.js';
import { apply, postJob } from '../../dev/actors/hiring.js';
import { decideAdvance, requestAdvance, runPayroll, settled, topUp } from '../../dev/actors/money.js';
import { hashOfText } from '../../functions/src/contracts/contractText.js';
import { FOLLOWED_EMPLOYERS, owingEmployersBeyond } from '../../src/services/crew.service.js';
import { eventually, reasonOf } from '../support/outcomes.js';
import { readPdf, unspaced } from '../support/paper.js';
import { storedDoc } from '../support/stored.js';
import { day, dayWorld } from './support/dayWorld.js';

test('a work record is on a worker’s card only while they choose', async (t) => {
    const { world, worker, site, post } = await dayWorld(t);
    const next = await newEmployer(world);
    const recordOn = async (id) => (await storedDoc(world, `applications/${id}`)).card.workRecord;
    await bookAndSign(world, worker, await post([1, 2]));
    await work(world, worker, site, { dates: [day(1)] });
    expect(await worker.call('dayWork.ownRecord')).toEqual({ daysWorked: 1, jobsCompleted: 0 });
    const early = await apply(worker, await postJob(next));
    expect(await recordOn(early)).toBeUndefined();

    await worker.call('dayWork.showRecord', { shown: true });
    expect(await recordOn(early)).toEqual({ daysWorked: 1, jobsCompleted: 0 });
    await work(world, worker, site, { dates: [day(2)] });
    const late = await apply(worker, await postJob(next));
    expect(await recordOn(late)).toEqual({ daysWorked: 2, jobsCompleted: 0 });
    world.clock.stopAt(`${day(3)}T00:01`);
    await world.upkeep();
    const shown = async () => (await storedDoc(world, `profiles/${worker.uid}`)).workRecord;
    await eventually(async () => expect(await shown()).toEqual({ daysWorked: 2, jobsCompleted: 1 }));

    await worker.call('dayWork.showRecord', { shown: false });
    expect([await shown(), await recordOn(early), await recordOn(late)].filter(Boolean)).toEqual([]);
});

test('a work record takes in what is paid or rejected after it was counted', async (t) => {
    const { world, employer, worker, site, post } = await dayWorld(t);
    const { crewId } = await bookAndSign(
        world,
        worker,
        await post([1, 2], { payType: 'hourly', payFen: 2500 }),
    );
    await work(world, worker, site, { dates: [day(1)], accuracyM: 150 });
    await work(world, worker, site, { dates: [day(2)] });
    expect(await worker.call('dayWork.ownRecord')).toEqual({ daysWorked: 1, jobsCompleted: 0 });
    const longAfterChange = () =>
        world.db.doc(`timesheets/${crewId}_2027-03`).update({ changedAt: new Date(0) });

    world.clock.stopAt('2027-06-01T09:00');
    await longAfterChange();
    expect(await worker.call('dayWork.ownRecord')).toEqual({ daysWorked: 1, jobsCompleted: 1 });
    await review(employer, worker, { date: day(2), verdict: 'reject' });
    expect(await worker.call('dayWork.ownRecord')).toEqual({ daysWorked: 0, jobsCompleted: 0 });

    await longAfterChange();
    await topUp(world, employer, 500_000);
    await runPayroll(world, employer, { period: [day(1)] });
    expect(await worker.call('dayWork.ownRecord')).toEqual({ daysWorked: 1, jobsCompleted: 1 });
});

test('beyond the latest employers, the Wallet finds those with unpaid shifts or monthly pay', async (t) => {
    const { world, employer, worker, site, post } = await dayWorld(t);
    const latest = Array(FOLLOWED_EMPLOYERS).fill({ workerId: worker.uid });
    const owing = async () =>
        (await worker.read(owingEmployersBeyond(latest))).map(({ employerId }) => employerId);
    const monthly = await newEmployer(world);
    await hire(world, monthly, worker, { payType: 'monthly', wageFen: 600_000 });
    await bookAndSign(world, worker, await post([1]));
    expect(await owing()).toEqual([monthly.uid]);

    await work(world, worker, site, { dates: [day(1)] });
    expect(await owing()).toEqual([monthly.uid, employer.uid]);
});

test('the proof of an ended employment holds its contract, work, pay and debt, and no other’s', async (t) => {
    const { world, employer, worker, site, post } = await dayWorld(t);
    const { contractId } = await bookAndSign(world, worker, await post([1, 5]));
    await bookAndSign(world, worker, await post([6], { payFen: 77_700 }));
    await topUp(world, employer, 500_000);
    await work(world, worker, site, { dates: [day(1)] });
    await runPayroll(world, employer, { period: [day(1)] });
    await work(world, worker, site, { dates: [day(2), day(4)], metres: 42 });
    await review(employer, worker, { date: day(4), verdict: 'reject', reason: '当天不在工地' });
    await askCorrection(worker, employer, { date: day(4), reason: '我在二号门干活' });
    await decideAdvance(employer, await requestAdvance(worker, employer, 5000, '给孩子交学费'), 'approve');
    await settled(world);
    world.clock.stopAt(`${day(5)}T08:00`);
    await punch(worker, site, 'in');
    await work(world, worker, site, { dates: [day(6)] });
    world.clock.stopAt('2027-06-01T09:00');

    const input = { contractId, language: 'en' };
    const bytes = await worker.download('proofOfWork', input);
    const { text, attached } = await readPdf(bytes);
    for (const fact of [
        hashOfText(Buffer.from(attached).toString()),
        'Work that is on no payslip ¥400.00',
        'Owed to the worker ¥350.00',
        'approval or correction (1)',
        'the employer rejected (1)',
        '2027-03-02 08:00 · Checked in',
        '42 m from the site',
        'since no check-out came',
        'Rejected · 当天不在工地',
        '我在二号门干活',
        'Net ¥200.00',
        '给孩子交学费 ¥50.00',
    ]) {
        expect(text).toContain(unspaced(fact));
    }
    expect(text.match(/Checked(in|out)/g)).toHaveLength(10);
    expect(text).not.toMatch(/¥777|undefined|NaN/);
    expect(await reasonOf((await newSeeker(world)).download('proofOfWork', input))).toBe('not-found');
});
