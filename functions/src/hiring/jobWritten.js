// What follows from a change to a job: its search terms, word to its applicants, and alerts to its city.
import { isDeepStrictEqual } from 'node:util';
import { chinaDate } from '../../domain/dates.js';
import { vacancyOf } from '../../domain/jobs/applications.js';
import { isFull } from '../../domain/jobs/places.js';
import { titleTermsOf } from '../../domain/jobs/titleSearch.js';
import { untilUnopposed, writeIfUnchanged } from '../core/clashes.js';
import { runMatching } from './matchRuns.js';
import { tellApplicants } from './tellApplicants.js';

const derivedFrom = (job) => ({
    titleTerms: titleTermsOf(job.title),
    status: job.status === 'open' && (job.takenDown || isFull(job)) ? 'closed' : job.status,
});

const isUpToDate = (job) => isDeepStrictEqual(job, { ...job, ...derivedFrom(job) });

const bringUpToDate = (jobId, { db }) =>
    untilUnopposed(async () => {
        const latest = await db.doc(`jobs/${jobId}`).get();
        if (latest.exists && !isUpToDate(latest.data())) {
            await writeIfUnchanged(db.batch(), latest, derivedFrom(latest.data())).commit();
        }
    });

// A job is news when it is first shown in the feed, and again if it moves to another city or trade.
const audienceOf = (job) =>
    job && job.status !== 'draft' && !job.unlisted ? `${job.city} ${job.trade}` : null;

// A job's dates pass without a write, so its closing is the sign of that.
const concernsApplicants = (before, job, today) =>
    before.status !== job.status || vacancyOf(before, today) !== vacancyOf(job, today);

export const jobWritten = {
    on: 'written',
    document: 'jobs/{jobId}',
    async run({ before, after: job }, server) {
        if (!job) {
            return;
        }
        if (!isUpToDate(job)) {
            await bringUpToDate(job.id, server);
        }
        if (before && concernsApplicants(before, job, chinaDate(server.clock.now()))) {
            await tellApplicants(job.id, server);
        }
        if (job.status === 'open' && audienceOf(job) !== audienceOf(before)) {
            await runMatching({ direction: 'job', subjectId: job.id, grounds: audienceOf(job) }, server);
        }
    },
};
