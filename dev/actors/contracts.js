// Hiring, signing, new terms and endings, through the calls that the app makes.
import { usualKindFor } from '../../functions/domain/contracts/kinds.js';
import { endOfTerm, USUAL_PAYDAYS, valuesForJob } from '../../functions/domain/contracts/prefill.js';
import { crewIdOf } from '../../functions/domain/crew.js';
import { addDays, chinaDate } from '../../functions/domain/dates.js';
import { readDoc } from '../../functions/src/core/documents.js';
import { apply, postJob } from './hiring.js';
import { SIGNATURE } from './signatures.js';

const TERM_MONTHS = 24;

const stored = ({ db }, path) => readDoc(db, db.doc(path));

const given = (fields) =>
    Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

// Resolves to the contracts' ids.
export const sendContracts = async (world, employer, job, applicationIds, values = {}) => {
    const usual = valuesForJob(job, chinaDate(world.clock.now()));
    const input = { ...usual, language: 'zh', ...given(values), jobId: job.id, applicationIds };
    return (await employer.call('contracts.send', input)).contractIds;
};

export const signContract = async (world, worker, contractId, changes) => {
    const { docHash, crewId } = await stored(world, `contracts/${contractId}`);
    const input = { contractId, docHash, signature: SIGNATURE, ...changes };
    return { ...(await worker.call('contracts.sign', input)), crewId };
};

// The worker applies and is sent a contract, whose id this resolves to. Unless the options, which are
// a `job` and any of a contract's values, say otherwise, it is for a new job and two years from today.
export const offer = async (world, employer, worker, { job: posted, ...values } = {}) => {
    const { payType, wageFen: payFen, jobTitle: title } = values;
    const job = posted ?? (await postJob(employer, given({ payType, payFen, title, headcount: 1 })));
    const startDate = values.startDate ?? valuesForJob(job, chinaDate(world.clock.now())).startDate;
    const endDate = values.endDate ?? job.lastDate ?? endOfTerm(startDate, TERM_MONTHS);
    const offered = { ...job, ...given({ payType }) };
    const applicationIds = [await apply(worker, job)];
    return (
        await sendContracts(world, employer, offered, applicationIds, { ...values, startDate, endDate })
    )[0];
};

// Takes the options of `offer`. Resolves to { crewId, contractId, employmentId }.
export const hire = async (world, employer, worker, options) =>
    signContract(world, worker, await offer(world, employer, worker, options));

// What `values` leaves out stays as in the latest contract, for two years from tomorrow.
export const offerNewTerms = async (world, employer, worker, values = {}) => {
    const crewId = crewIdOf(employer.uid, worker.uid);
    const { terms } = await stored(world, `crew/${crewId}`);
    const latest = await stored(world, `contracts/${terms.at(-1).employmentId}`);
    const startDate = values.startDate ?? addDays(chinaDate(world.clock.now()), 1);
    const { contractIds } = await employer.call('contracts.sendNewTerms', {
        ...latest.values,
        ...(values.payType && { kind: usualKindFor(values), payCycle: 'month', payday: USUAL_PAYDAYS.month }),
        startDate,
        endDate: endOfTerm(startDate, TERM_MONTHS),
        ...given(values),
        crewId,
    });
    return contractIds[0];
};

export const recontract = async (world, employer, worker, values) =>
    signContract(world, worker, await offerNewTerms(world, employer, worker, values));

// `party` is the employer or the worker.
export const endEmployment = (party, crewId, lastDate) =>
    party.call('contracts.endEmployment', { crewId, lastDate });
