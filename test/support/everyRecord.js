// An employer and a worker with one of each record that can be disputed. The wages' payout has failed.
import { entriesOn, work } from '../../dev/actors/attendance.js';
import { postJob } from '../../dev/actors/hiring.js';
import { requestAdvance, runPayroll, topUp } from '../../dev/actors/money.js';
import { storedRows } from './stored.js';
import { workplace } from './workplace.js';

export const everyRecord = async (world) => {
    const { employer, worker, site } = await workplace(world, { payType: 'daily', wageFen: 30_000 });
    const date = '2027-03-02';
    await topUp(world, employer, 100_000);
    await work(world, worker, site, { dates: ['2027-03-01', date] });
    world.payouts.failNext();
    const run = await runPayroll(world, employer, { period: ['2027-03-01'] });
    const advance = await requestAdvance(worker, employer, 10_000);
    const job = await postJob(employer, { title: '高薪打字员', description: '入职先交300元押金' });
    const [[shift], [payslip], [contract]] = await Promise.all([
        entriesOn(employer, worker, date),
        storedRows(world, 'payslips'),
        storedRows(world, 'contracts'),
    ]);
    const ids = {
        payslip: payslip.id,
        advance: advance.id,
        contract: contract.id,
        job: job.id,
        conversation: contract.applicationId,
    };
    const subjects = {
        shift: { kind: 'shift', id: shift.id, crewId: worker.crewId, date },
        ...Object.fromEntries(Object.entries(ids).map(([kind, id]) => [kind, { kind, id }])),
    };
    return { employer, worker, site, run, job, contract, subjects };
};

export const openDispute = async (party, subject, text = '不对', options) =>
    (await party.call('disputes.open', { subject, text }, options)).disputeId;
