// A world in which `boss` and `worker` have one of everything, beside people who have nothing to do with them.
import { newEmployer, newOperator, newSeeker, signIn } from '../../../dev/actors/accounts.js';
import { askCorrection, entriesOn, tally, work } from '../../../dev/actors/attendance.js';
import { hire, offerNewTerms } from '../../../dev/actors/contracts.js';
import { apply, postJob, prefer } from '../../../dev/actors/hiring.js';
import { confirm, draft, requestAdvance, settled, topUp } from '../../../dev/actors/money.js';
import { callerIn } from '../../../dev/actors/person.js';
import { addSite } from '../../../dev/actors/sites.js';
import { HOUR_MS } from '../../../functions/domain/dates.js';
import { storedDoc, storedRows } from '../../support/stored.js';

const gatherPeople = async (world) => {
    const operator = await newOperator(world);
    const suspended = async (joining) => {
        const person = await joining;
        await operator.call('operator.setSuspension', { uid: person.uid, suspended: true, reason: '核查' });
        return { ...person, suspended: true };
    };
    const unverified = { verified: false, unverified: true };
    const joining = {
        'signed out': callerIn(world),
        newcomer: signIn(world),
        boss: newEmployer(world),
        worker: newSeeker(world),
        rival: newEmployer(world),
        stranger: newSeeker(world),
        'unverified employer': newEmployer(world, unverified),
        'unverified seeker': newSeeker(world, unverified),
        'suspended employer': suspended(newEmployer(world, unverified)),
        'suspended seeker': suspended(newSeeker(world, unverified)),
        operator: { ...operator, role: 'operator' },
    };
    return Object.fromEntries(
        await Promise.all(Object.entries(joining).map(async ([name, person]) => [name, await person])),
    );
};

// The world runs no triggers, so that nothing changes in it unless a call does it.
export const setStage = async (world) => {
    const people = await gatherPeople(world);
    const { boss, worker } = people;
    const [paidDate, date] = ['2027-03-01', '2027-03-02'];
    const [site, job, { crewId, contractId }] = await Promise.all([
        addSite(boss),
        postJob(boss),
        hire(world, boss, worker, { payType: 'piece', wageFen: 100, startDate: paidDate }),
    ]);
    await Promise.all([topUp(world, boss, 100_000), prefer(worker, { findable: true })]);
    await work(world, worker, site, { dates: [date] });
    for (const day of [paidDate, date]) {
        await tally(boss, worker, { date: day, count: 100 });
    }
    const paidRun = await confirm(boss, await draft(boss, { period: [paidDate] }));
    world.clock.advance(HOUR_MS);
    await settled(world);

    return {
        world,
        people,
        boss,
        worker,
        site,
        job,
        date,
        crewId,
        paidRun,
        employerId: boss.uid,
        workerId: worker.uid,
        applicationId: await apply(worker, job),
        signed: await storedDoc(world, `contracts/${contractId}`),
        offered: await storedDoc(world, `contracts/${await offerNewTerms(world, boss, worker)}`),
        shiftId: (await entriesOn(boss, worker, date))[0].id,
        tallyId: (await entriesOn(boss, worker, date, 'tallies'))[0].id,
        requestId: (await askCorrection(worker, boss, { date })).id,
        payslipId: (await storedRows(world, 'payslips'))[0].id,
        advanceId: (await requestAdvance(worker, boss, 1000)).id,
        runId: (await draft(boss, { period: [date] })).id,
    };
};
