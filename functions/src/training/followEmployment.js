// After a hire or an ending: a leaver's courses are awaited no longer, and a newcomer gets theirs.
import { crewIdOf } from '../../domain/crew.js';
import { catchingUp } from '../../domain/training/assignments.js';
import { pagesOf, readDoc } from '../core/documents.js';
import { enrolLatecomers } from './enrolLatecomers.js';
import { reviseAssignments } from './reviseAssignments.js';

const run = async ({ before, after }, server) => {
    const { db } = server;
    const { employerId, workerId } = after ?? before;
    const crewRef = db.doc(`crew/${crewIdOf(employerId, workerId)}`);
    const held = db
        .collection('courseAssignments')
        .where('employerId', '==', employerId)
        .where('workerId', '==', workerId);
    const newLastDate = ({ assignment, worker: { lastDate }, today }) =>
        assignment && catchingUp(assignment, { lastDate }, today);

    for await (const assignments of pagesOf(held, 50)) {
        const member = await readDoc(db, crewRef);
        await Promise.all(
            assignments.map(
                ({ courseId }) => member && reviseAssignments(courseId, [member], newLastDate, server),
            ),
        );
    }
    await enrolLatecomers(employerId, [crewRef], server);
};

export const followEmployment = { on: 'written', document: 'employments/{employmentId}', run };
