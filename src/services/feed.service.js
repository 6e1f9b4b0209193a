// The seeker's feed: the open jobs of one city, best score first and newest first within a score.
import { chunksOf, IDS_PER_QUERY } from '@gongdao/functions/domain/chunks.js';
import { feedClasses } from '@gongdao/functions/domain/jobs/feedClasses.js';
import { reasonsFor } from '@gongdao/functions/domain/jobs/matching.js';
import { titleTermFor } from '@gongdao/functions/domain/jobs/titleSearch.js';
import { fetched, liveQuery } from './sources.service.js';

export const listedIn = (city) => [
    ['city', '==', city],
    ['status', '==', 'open'],
    ['takenDown', '==', false],
    ['unlisted', '==', false],
];

// One class at a time, each asked only for the rows still missing, so a page costs what it shows.
const bestJobs = async ({ seeker, filters, limit }, read) => {
    const jobs = [];
    for (const { payTypes, flexible } of feedClasses(seeker, filters)) {
        const where = [
            ...listedIn(filters.city),
            ['payType', 'in', payTypes],
            ['flexible', 'in', flexible],
            filters.wagesHeld && ['wagesHeld', '==', true],
            filters.trade && ['trade', '==', filters.trade],
            filters.term && ['titleTerms', 'array-contains', filters.term],
        ];
        if (jobs.length < limit) {
            const shape = { where, orderBy: [['createdAt', 'desc']], limit: limit - jobs.length };
            jobs.push(...(await read(liveQuery('jobs', shape))));
        }
    }
    return jobs;
};

const applicationsFor = async (jobs, seeker, read) => {
    const ownFor = (ids) =>
        liveQuery('applications', {
            where: [
                ['seekerId', '==', seeker.id],
                ['jobId', 'in', ids],
            ],
            limit: ids.length,
        });
    const jobIds = jobs.map(({ id }) => id);
    const pages = await Promise.all(chunksOf(jobIds, IDS_PER_QUERY).map((ids) => read(ownFor(ids))));
    const standing = pages.flat().filter(({ status }) => status !== 'withdrawn');
    return new Map(standing.map(({ jobId, status, vacancy }) => [jobId, { status, vacancy }]));
};

// `read` gives the rows of one query.
export const asFeedRows = async (jobs, seeker, read) => {
    const applications = await applicationsFor(jobs, seeker, read);
    return jobs.map(({ description, titleTerms, ...job }) => ({
        ...job,
        reasons: reasonsFor(job, seeker),
        application: applications.get(job.id) ?? null,
    }));
};

export const readFeed = async (page, read) => asFeedRows(await bestJobs(page, read), page.seeker, read);

// `seeker` is the profile, and the filters are { city, payType, trade, flexible, wagesHeld, search }.
// The key leaves out the pay types applied for, so that the stored copy outlives an application.
export const jobFeed = (seeker, { search = '', ...chosen }) => {
    const filters = { ...chosen, term: titleTermFor(search) };
    const { city, ...narrowing } = filters;
    const opensTheApp = city === seeker.city && !Object.values(narrowing).some(Boolean);
    const storing = opensTheApp ? { stored: 'always', slot: 'feed' } : { stored: filters.term === '' };
    return fetched(
        ['feed', filters, seeker.city, seeker.trades, seeker.prefersFlexible],
        ({ backend, limit }) => readFeed({ seeker, filters, limit }, (query) => query.readOnce({ backend })),
        { freshFor: 30, excerptsOf: 'jobs', ...storing, variant: seeker.appliedPayTypes?.join() },
    );
};
