// An employer looks for people only for a job of its own that they could apply for.
import { chinaDate } from '../../domain/dates.js';
import { takesApplications } from '../../domain/jobs/places.js';
import { refuse } from '../../domain/refusal.js';
import { readOwnDoc } from '../core/documents.js';

export const readOwnOpenJob = async (jobId, employerId, { db, clock }) => {
    const job = await readOwnDoc(db, db.doc(`jobs/${jobId}`), employerId, 'employerId');
    return takesApplications(job, chinaDate(clock.now())) ? job : refuse('job-not-open');
};
