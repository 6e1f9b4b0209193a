// Invites an employer's past workers to a job, each once. An invitation is an alert and a pass.
import { addDays, chinaDate, laterOf } from '../../domain/dates.js';
import { applicationIdOf } from '../../domain/jobs/applications.js';
import { LIMITS } from '../../domain/limits.js';
import { oneJobInput } from '../../domain/schemas/dayWork.js';
import { blockIdOf } from '../../domain/talk/parties.js';
import { isVerified } from '../../domain/verified.js';
import { addAlert } from '../alerts/addAlert.js';
import { takeOneOfToday } from '../core/dailyCounters.js';
import { chunksOf, readDocs, rowsOf } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { jobInAlerts } from '../hiring/jobInAlerts.js';
import { readOwnOpenJob } from '../hiring/ownOpenJob.js';
import { newPass, passRefOf } from './passes.js';

const AT_A_TIME = 100;

// Those whose work is over by the job's first day, or ends today. The latest come first.
const pastCrews = async (job, { db, clock }) => {
    const tomorrow = addDays(chinaDate(clock.now()), 1);
    const past = db
        .collection('crew')
        .where('employerId', '==', job.employerId)
        .where('lastDate', '<', laterOf(job.firstDate ?? tomorrow, tomorrow))
        .orderBy('lastDate', 'desc');
    return rowsOf(await past.limit(LIMITS.invitedBackAtOnce).get()).filter(
        ({ lastWorkDate, lastPaidDate }) => lastWorkDate || lastPaidDate,
    );
};

const welcomeAmong = async (crews, job, { db }) => {
    const readEach = (pathOf) =>
        readDocs(
            db,
            crews.map((crew) => db.doc(pathOf(crew))),
        );
    const [profiles, employments, ...bars] = await Promise.all([
        readEach(({ workerId }) => `profiles/${workerId}`),
        readEach(({ terms }) => `employments/${terms.at(-1).employmentId}`),
        readEach(({ employerId, workerId }) => `blocks/${blockIdOf({ employerId, seekerId: workerId })}`),
        readEach(({ workerId }) => `jobPasses/${applicationIdOf(job.id, workerId)}`),
    ]);
    const wasDismissed = (ending) => ending?.by === 'employer' && !ending.cancelled;
    return profiles.filter(
        (profile, index) =>
            isVerified(profile) &&
            !profile.suspended &&
            !wasDismissed(employments[index]?.ending) &&
            !bars.some((found) => found[index]),
    );
};

const ROUNDS = { name: 'jobsInvitedBack', max: LIMITS.jobsInvitedBackPerDay, reason: 'invited-back-enough' };

export const inviteBack = {
    who: 'employer',
    verified: true,
    input: oneJobInput,
    async run({ input: { jobId }, caller }, server) {
        const job = await readOwnOpenJob(jobId, caller.uid, server);
        const workers = await welcomeAmong(await pastCrews(job, server), job, server);
        if (workers.length > 0) {
            await withoutLocks(server.db, (transaction) =>
                takeOneOfToday(transaction, { uid: caller.uid, ...ROUNDS }, server),
            );
        }
        for (const some of chunksOf(workers, AT_A_TIME)) {
            const batch = server.db.batch();
            for (const { id: seekerId } of some) {
                batch.set(passRefOf(jobId, seekerId, server), newPass({ job, seekerId }, server));
                addAlert(
                    batch,
                    { to: seekerId, kind: 'invited-back', key: jobId, params: jobInAlerts(job) },
                    server,
                );
            }
            await batch.commit();
        }
        return { count: workers.length };
    },
};
