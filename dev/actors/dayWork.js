// Jobs that can be booked, booking them, and joining by a code.
import { signContract } from './contracts.js';
import { postJob } from './hiring.js';

// `dates` is [day] or [first, last]; the rest are those of postJob.
export const postDayJob = (employer, site, { dates, ...fields }) =>
    postJob(employer, {
        flexible: true,
        firstDate: dates[0],
        lastDate: dates.at(-1),
        siteId: site.id,
        instantBooking: true,
        ...fields,
    });

// Resolves to the id of the contract to sign.
export const book = async (seeker, job, wishes) =>
    (await seeker.call('dayWork.book', { jobId: job.id, language: 'zh', ...wishes })).contractId;

// These two resolve to { crewId, contractId, employmentId }.
export const bookAndSign = async (world, seeker, job, wishes) =>
    signContract(world, seeker, await book(seeker, job, wishes));

export const joinByCode = async (world, seeker, code) =>
    bookAndSign(world, seeker, { id: (await seeker.call('dayWork.enterCode', { code })).jobId });
