// The findable, verified seekers of a job's city, best score first. Among equals the newest come
// first, except that of those with only the city in common, people of the job's trade lead.
// Before them all stands `firstId`, whom an alert named.
import { chunksOf, IDS_PER_QUERY } from '../../domain/chunks.js';
import { personCardOf } from '../../domain/jobs/applications.js';
import { isFindableFor } from '../../domain/jobs/matching.js';
import { suggestSchema } from '../../domain/schemas/jobs.js';
import { readDoc, rowsOf } from '../core/documents.js';
import { readOwnOpenJob } from './ownOpenJob.js';

// A later class also holds people of the earlier ones, who are all found by the time it is reached.
const classesOf = (job) => {
    const payType = ['appliedPayTypes', 'array-contains', job.payType];
    const flexible = ['prefersFlexible', '==', true];
    const scoring = job.flexible ? [[payType, flexible], [payType], [flexible]] : [[payType]];
    return [...scoring, [['trades', 'array-contains', job.trade]], []];
};

const bestSeekers = async (db, job, { firstId, limit }) => {
    const findable = db
        .collection('profiles')
        .where('city', '==', job.city)
        .where('findable', '==', true)
        .where('suspended', '==', false)
        .where('verifyStatus', '==', 'verified');
    const first = firstId && (await readDoc(db, db.doc(`profiles/${firstId}`)));
    const found = new Map(isFindableFor(job, first) ? [[firstId, first]] : []);
    for (const filters of classesOf(job)) {
        if (found.size < limit) {
            const query = filters.reduce((narrowed, filter) => narrowed.where(...filter), findable);
            rowsOf(await query.orderBy('createdAt', 'desc').limit(limit).get()).forEach((seeker) =>
                found.set(seeker.id, seeker),
            );
        }
    }
    return [...found.values()].slice(0, limit);
};

const seekersIn = async (collection, job, seekers) => {
    const pages = await Promise.all(
        chunksOf(
            seekers.map(({ id }) => id),
            IDS_PER_QUERY,
        ).map((ids) =>
            collection.where('jobId', '==', job.id).where('seekerId', 'in', ids).limit(ids.length).get(),
        ),
    );
    return new Set(pages.flatMap(rowsOf).map(({ seekerId }) => seekerId));
};

export const suggestPeople = {
    who: 'employer',
    verified: true,
    input: suggestSchema,
    async run({ input: { jobId, ...page }, caller }, server) {
        const { db } = server;
        const job = await readOwnOpenJob(jobId, caller.uid, server);
        const seekers = await bestSeekers(db, job, page);
        const [applied, invited] = await Promise.all(
            ['applications', 'jobInvitations'].map((name) => seekersIn(db.collection(name), job, seekers)),
        );
        return seekers.map((seeker) => ({
            id: seeker.id,
            name: seeker.legalName,
            card: personCardOf(seeker),
            applied: applied.has(seeker.id),
            invited: invited.has(seeker.id),
        }));
    },
};
