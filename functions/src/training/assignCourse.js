// Assigns a course to chosen workers, a site or everyone. The last two also take in whoever joins later.
import { crewIdOf, timesheetIdOf } from '../../domain/crew.js';
import { addMonths, chinaDate, daysBetween, monthOf } from '../../domain/dates.js';
import { refuse } from '../../domain/refusal.js';
import { assignInput } from '../../domain/schemas/training.js';
import { isInAudience } from '../../domain/training/audience.js';
import { enrolment } from '../../domain/training/enrolment.js';
import { chunksOf, idFrom, pagesOf, readDocs, readOwnDoc } from '../core/documents.js';
import { readTeachableCourse } from './ownCourse.js';
import { reviseInChunks, WORKERS_AT_ONCE } from './reviseAssignments.js';

const chosenWorkers = async ({ input, caller }, today, db) => {
    const refs = [...new Set(input.workerIds)].map((workerId) =>
        db.doc(`crew/${crewIdOf(caller.uid, workerId)}`),
    );
    const members = (await readDocs(db, refs)).map((member) => member ?? refuse('not-found'));
    const gone = members.find(({ lastDate }) => lastDate < today);
    return gone ? refuse('trainee-left', { name: gone.workerName }) : chunksOf(members, WORKERS_AT_ONCE);
};

const recentTimesheetsOf = (members, today, db) => {
    const months = [monthOf(today), addMonths(monthOf(today), -1)];
    const roaming = members.filter(({ siteIds }) => siteIds.length === 0);
    return readDocs(
        db,
        roaming.flatMap(({ id }) => months.map((month) => db.doc(`timesheets/${timesheetIdOf(id, month)}`))),
    );
};

// The audience is saved before the crew is read, so that someone hired meanwhile is met by one or the other.
async function* wholeAudience({ input: { courseId, to, dueDate, ...input }, caller }, today, db) {
    const site =
        to === 'site'
            ? await readOwnDoc(db, db.doc(`sites/${input.siteId}`), caller.uid, 'employerId')
            : null;
    const audience = {
        employerId: caller.uid,
        courseId,
        siteId: site?.id ?? null,
        siteName: site?.name ?? null,
        daysGiven: daysBetween(today, dueDate),
    };
    await db.doc(`courseAudiences/${idFrom(courseId, audience.siteId)}`).set(audience);

    const crew = db
        .collection('crew')
        .where('employerId', '==', caller.uid)
        .where('lastDate', '>=', today)
        .orderBy('lastDate', 'desc');
    for await (const members of pagesOf(crew, WORKERS_AT_ONCE)) {
        const timesheets = site ? await recentTimesheetsOf(members, today, db) : [];
        const timesheetsOf = ({ workerId }) => timesheets.filter((sheet) => sheet?.workerId === workerId);
        yield members.filter((member) => isInAudience(audience, member, timesheetsOf(member)));
    }
}

const run = async (call, server) => {
    const { to, dueDate } = call.input;
    const today = chinaDate(server.clock.now());
    const course = await readTeachableCourse(call, server);
    if (dueDate < today) {
        refuse('due-date-past', { field: 'dueDate' });
    }
    const chunks = await (to === 'workers' ? chosenWorkers : wholeAudience)(call, today, server.db);
    const { count } = await reviseInChunks(course.id, chunks, (facts) => enrolment(facts, dueDate), server);
    return { count };
};

export const assignCourse = { who: 'employer', verified: true, input: assignInput, run };
