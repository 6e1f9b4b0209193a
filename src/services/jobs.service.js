// Jobs, which their employer writes and anyone signed in reads.
import { isFull, placesTaken } from '@gongdao/functions/domain/jobs/places.js';
import { refuse } from '@gongdao/functions/domain/refusal.js';
import { serverTimestamp } from 'firebase/firestore';
import { commitWrites } from './calls.service.js';
import { countOf, liveDoc, liveQuery, rowOf } from './sources.service.js';

// The rules hold a new job to these values, and from then on only the server changes them.
const UNTOUCHED = { hiredCount: 0, offeredCount: 0, takenDown: false };

const postedBy = (employerId, status) => ({
    where: [['employerId', '==', employerId], status && ['status', '==', status]],
});

export const jobById = (jobId) => liveDoc(`jobs/${jobId}`);

export const companyCardOf = (employerId) => liveDoc(`companyCards/${employerId}`);

export const postedJobs = (employerId, status) =>
    liveQuery('jobs', { ...postedBy(employerId, status), orderBy: [['createdAt', 'desc']] });

// Without a status, every job that the employer has.
export const postedJobCount = (employerId, status) => countOf('jobs', postedBy(employerId, status));

const editable = (job) => {
    if (!job) {
        refuse('not-found');
    }
    return job.takenDown ? refuse('job-removed') : job;
};

// An edit can publish a draft, but never reopens a job that closed while the form was open.
const statusAfterEdit = (job, { status, headcount }) => {
    if (headcount < placesTaken(job)) {
        refuse('headcount-taken', { field: 'headcount', min: placesTaken(job) });
    }
    if (job.status === 'draft') {
        return status;
    }
    return isFull({ ...job, headcount }) ? 'closed' : job.status;
};

// However long it was a draft, a job enters the feed as a new one.
const dated = (job, changes) =>
    job.status === 'draft' && changes.status === 'open'
        ? { ...changes, createdAt: serverTimestamp() }
        : changes;

export const saveJob = ({ jobId, ...fields }, { backend, uid, requestId }) =>
    commitWrites(backend, async (transaction, at) => {
        const ref = at(`jobs/${jobId ?? requestId}`);
        const [job, { companyName }] = await Promise.all(
            [ref, at(`employers/${uid}`)].map((target) => transaction.get(target).then(rowOf)),
        );
        const status = job ? statusAfterEdit(editable(job), fields) : fields.status;
        const edited = { ...fields, companyName, status };
        if (job) {
            transaction.update(ref, dated(job, edited));
        } else {
            transaction.set(ref, { ...edited, ...UNTOUCHED, employerId: uid, createdAt: serverTimestamp() });
        }
        return { jobId: ref.id, status };
    });

const changeJob =
    (change) =>
    ({ jobId }, { backend }) =>
        commitWrites(backend, async (transaction, at) => {
            const ref = at(`jobs/${jobId}`);
            const job = editable(rowOf(await transaction.get(ref)));
            transaction.update(ref, dated(job, change(job)));
        });

export const closeJob = changeJob(() => ({ status: 'closed' }));

export const openJob = changeJob((job) => (isFull(job) ? refuse('job-filled') : { status: 'open' }));

export const deleteDraft = ({ jobId }, { backend }) =>
    commitWrites(backend, async (transaction, at) => {
        const draft = await transaction.get(at(`jobs/${jobId}`));
        if (draft.exists()) {
            transaction.delete(draft.ref);
        }
    });
