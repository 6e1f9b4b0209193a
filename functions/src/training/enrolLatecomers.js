// Gives workers who were just hired, or put on a site, the courses that wait for them.
// It is no trigger on the crew record, because every punch writes that.
import { isInAudience, latecomerDueDate } from '../../domain/training/audience.js';
import { enrolment } from '../../domain/training/enrolment.js';
import { chunksOf, pagesOf, readDocs } from '../core/documents.js';
import { reviseAssignments, WORKERS_AT_ONCE } from './reviseAssignments.js';

const lateEnrolment = (audience) => (facts) => {
    const { assignment, worker, today } = facts;
    return (
        !assignment && worker.lastDate >= today && enrolment(facts, latecomerDueDate(audience, worker, today))
    );
};

export const enrolLatecomers = async (employerId, crewRefs, server) => {
    const { db } = server;
    for await (const audiences of pagesOf(
        db.collection('courseAudiences').where('employerId', '==', employerId),
        100,
    )) {
        const members = (await readDocs(db, crewRefs)).filter(Boolean);
        for (const audience of audiences) {
            const joining = members.filter((member) => isInAudience(audience, member));
            for (const workers of chunksOf(joining, WORKERS_AT_ONCE)) {
                await reviseAssignments(audience.courseId, workers, lateEnrolment(audience), server);
            }
        }
    }
};
