// An employer, a job, and a seeker who has applied for it.
import { newEmployer, newSeeker } from '../../dev/actors/accounts.js';
import { apply, postJob } from '../../dev/actors/hiring.js';
import { invite } from '../../dev/actors/talk.js';

export const withApplicant = async (world) => {
    const [employer, seeker] = await Promise.all([newEmployer(world), newSeeker(world)]);
    const job = await postJob(employer);
    const applicationId = await apply(seeker, job);
    // Resolves to { interviewId }.
    const agreeToMeet = async (at = world.clock.now()) => {
        const interview = await invite(employer, applicationId, at);
        await seeker.call('talk.accept', interview);
        return interview;
    };
    return { employer, seeker, job, applicationId, agreeToMeet };
};
