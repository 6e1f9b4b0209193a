import { test } from 'node:test';
import { deleteField, setDoc, updateDoc } from 'firebase/firestore';
import { expect } from 'expect';
import { outgrows } from '../../functions/domain/pay/wageBill.js';
import { job } from './support/bossJob.js';
import { allowed, denied, rulesWorld } from './support/rulesWorld.js';

const { docAs, given } = await rulesWorld();

const JOB = job({
    payType: 'hourly',
    payFen: 2500,
    shiftStart: '20:00',
    shiftEnd: '05:00',
    flexible: true,
    firstDate: '2027-03-02',
    lastDate: '2027-03-04',
});

const change = (path, changes) => updateDoc(docAs('boss', path), changes);

test('an employer cannot award itself the badge', async () => {
    await denied(setDoc(docAs('boss', 'jobs/a'), { ...JOB, wagesHeld: true }));
    await allowed(setDoc(docAs('boss', 'jobs/a'), JOB));
    await denied(change('jobs/a', { wagesHeld: true }));
    await allowed(change('jobs/a', { headcount: 11 }));
});

test('an employer cannot write a hold, a figure or what is due, and a worker cannot make pay due', async () => {
    await given({
        'companyCards/boss': { companyName: '宏达建筑' },
        'wagesDue/boss': { employerId: 'boss' },
    });
    await denied(change('employers/boss', { jobHolds: [{ jobId: 'a', leftFen: 1 }] }));
    await denied(
        change('companyCards/boss', { payRecord: { workerCount: 500, onTimePercent: 100, overdue: false } }),
    );
    await denied(change('wagesDue/boss', { paydays: [] }));
    await denied(change('crew/boss_worker', { drawn: {}, waitingDays: [] }));
    await denied(setDoc(docAs('boss', 'holdReturns/a'), { employerId: 'boss', resumeAt: 0 }));
    await denied(updateDoc(docAs('worker', 'crew/boss_worker'), { payDue: true }));
});

test('a job whose wages are held may shrink and not grow, and the app knows which is which', async () => {
    const held = () => given({ 'jobs/a': { ...JOB, wagesHeld: true } });
    for (const [beyond, within] of [
        [{ headcount: 11 }, { headcount: 9 }],
        [{ payFen: 2501 }, { payFen: 2499 }],
        [{ lastDate: '2027-03-05' }, { lastDate: '2027-03-03' }],
        [{ firstDate: '2027-03-01' }, { firstDate: '2027-03-03' }],
        [{ shiftEnd: '05:01' }, { shiftStart: '08:00', shiftEnd: '17:00' }],
        [{ shiftEnd: '20:00' }, { shiftEnd: '23:00' }],
        [{ payType: 'daily' }, { title: '夜班分拣' }],
        [{ flexible: false, firstDate: null, lastDate: null }, { status: 'closed' }],
    ]) {
        await held();
        await denied(change('jobs/a', beyond));
        await allowed(change('jobs/a', within));
        expect([beyond, within].map((edit) => outgrows({ ...JOB, ...edit }, JOB))).toEqual([true, false]);
    }
    await denied(change('jobs/a', { wagesHeld: false }));
    await denied(change('jobs/a', { wagesHeld: deleteField() }));
});
