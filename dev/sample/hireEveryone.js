// Signs the cast up, and takes the crews as far as signed contracts.
import { addDays } from '../../functions/domain/dates.js';
import { newEmployer, newSeeker } from '../actors/accounts.js';
import { hire } from '../actors/contracts.js';
import { postJob, prefer } from '../actors/hiring.js';
import { newCreditCode, newIdNumber } from '../actors/identities.js';
import { topUp } from '../actors/money.js';
import { addSite } from '../actors/sites.js';
import { holdWages } from '../actors/wages.js';
import { COMPANIES, NEWCOMER, SEEKERS } from './cast.js';
import { specimensOf } from './specimens.js';

// Resolves to the people by name, and the jobs, each with its `employer`, `site` and the names of its `crew`.
export const hireEveryone = async (world, today) => {
    const people = {};
    const join = async (signUp, facts) => {
        const phone = String(13_800_000_001 + Object.keys(people).length);
        const person = { ...facts, phone, idNumber: newIdNumber(), creditCode: newCreditCode() };
        people[facts.name] = await signUp(world, { ...person, photos: await specimensOf(person) });
        return people[facts.name];
    };

    const jobs = [];
    for (const { sites: plannedSites, jobs: plannedJobs, topUpFen, ...company } of COMPANIES) {
        const employer = await join(newEmployer, company);
        await topUp(world, employer, topUpFen);
        const sites = [];
        for (const site of plannedSites) {
            sites.push(await addSite(employer, site));
        }
        for (const { site: index, crew = [], applicants = [], wagesHeld, ...fields } of plannedJobs) {
            const site = sites[index];
            const dates = fields.flexible && { firstDate: today, lastDate: addDays(today, 2) };
            const job = await postJob(employer, {
                siteId: site?.id,
                lat: site?.lat,
                lng: site?.lng,
                ...fields,
                ...dates,
            });
            if (wagesHeld) {
                await holdWages(employer, job);
            }
            for (const name of crew) {
                const worker = await join(newSeeker, { name });
                await prefer(worker, { trades: [job.trade], findable: false });
                await hire(world, employer, worker, { job });
            }
            jobs.push({ ...job, employer, site, crew, applicants });
        }
    }
    for (const { name, ...preferences } of SEEKERS) {
        await prefer(await join(newSeeker, { name }), { ...preferences, findable: true });
    }
    await join(newSeeker, { name: NEWCOMER, verified: false });
    return { people, jobs };
};
