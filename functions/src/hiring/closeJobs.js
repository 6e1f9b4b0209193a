// Jobs that close without their employer: those whose dates have passed, and those of a suspended account.
import { chinaDate } from '../../domain/dates.js';
import { pagesOf } from '../core/documents.js';

const PAGE = 200;

const closeOpenJobs = async (db, ...filter) => {
    for await (const jobs of pagesOf(
        db
            .collection('jobs')
            .where('status', '==', 'open')
            .where(...filter),
        PAGE,
    )) {
        const batch = db.batch();
        jobs.forEach(({ id }) => batch.update(db.doc(`jobs/${id}`), { status: 'closed' }));
        await batch.commit();
    }
};

export const closePastJobs = ({ db, clock }) => closeOpenJobs(db, 'lastDate', '<', chinaDate(clock.now()));

export const closeJobsOf = (employerId, { db }) => closeOpenJobs(db, 'employerId', '==', employerId);
