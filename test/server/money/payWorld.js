// An employer with money, a site and hired workers, and ways to look at their books.
import { expect } from 'expect';
import { newEmployer, newSeeker } from '../../../dev/actors/accounts.js';
import { hire } from '../../../dev/actors/contracts.js';
import { postJob } from '../../../dev/actors/hiring.js';
import { topUp } from '../../../dev/actors/money.js';
import { addSite } from '../../../dev/actors/sites.js';
import { linesPathOf } from '../../../functions/domain/pay/runs.js';
import { payslipIdOf } from '../../../functions/src/payroll/confirming/claim.js';
import { differencesOf } from '../../../functions/src/wallet/reconciliation/compare.js';
import { storedDoc, storedRows } from '../../support/stored.js';
import { testWorld } from '../../support/testWorld.js';

export const daily = (wageFen) => ({ payType: 'daily', wageFen });

// march(1, 7) is a period, or the dates to work.
export const march = (...days) => days.map((day) => `2027-03-${String(day).padStart(2, '0')}`);

// An entry of `terms` may have the fields of the `job` to post for it.
export const payWorld = async (test, { terms = [], balanceFen = 1_000_000, settings } = {}) => {
    const world = await testWorld(test, { at: '2027-03-01T00:00', settings });
    const [employer, ...workers] = await Promise.all([
        newEmployer(world),
        ...terms.map(() => newSeeker(world)),
    ]);
    const jobs = await Promise.all(terms.map(({ job }) => job && postJob(employer, job)));
    const [site] = await Promise.all([
        terms.length > 0 && addSite(employer),
        ...workers.map((worker, index) =>
            hire(world, employer, worker, { ...terms[index], job: jobs[index] }),
        ),
    ]);
    if (balanceFen > 0) {
        await topUp(world, employer, balanceFen);
    }
    return {
        world,
        employer,
        site,
        jobs,
        workers,
        wallet: () => storedDoc(world, `employers/${employer.uid}`),
        received: () => workers.map(({ uid }) => world.payouts.receivedBy(uid)),
        crewOf: ({ uid }) => storedDoc(world, `crew/${employer.uid}_${uid}`),
        runNow: ({ id }) => storedDoc(world, `payrollRuns/${id}`),
        advanceNow: ({ id }) => storedDoc(world, `advances/${id}`),
        lineOf: (run, { uid }) => storedDoc(world, `${linesPathOf(run)}/${uid}`),
        payslipOf: (run, { uid }) => storedDoc(world, `payslips/${payslipIdOf(run, { workerId: uid })}`),
        alertsOf: async ({ uid }, kinds) =>
            (await storedRows(world, `profiles/${uid}/alerts`)).filter(({ kind }) => kinds.test(kind)),
        expectSoundBooks: async () => expect(await differencesOf(employer.uid, world.server)).toEqual({}),
    };
};
