// What a change to a profile means for hiring: employers hear of a newly findable seeker, and a
// suspended employer's jobs leave the feed.
import { isFindable } from '../../domain/jobs/matching.js';
import { closeJobsOf } from './closeJobs.js';
import { runMatching } from './matchRuns.js';

const audienceOf = (profile) => (isFindable(profile) ? `${profile.city} ${profile.trades ?? ''}` : null);

export const hiringProfileWritten = {
    on: 'written',
    document: 'profiles/{uid}',
    async run({ before, after: profile }, server) {
        const grounds = audienceOf(profile);
        if (grounds && grounds !== audienceOf(before)) {
            await runMatching({ direction: 'seeker', subjectId: profile.id, grounds }, server);
        }
        if (profile?.role === 'employer' && profile.suspended && !before?.suspended) {
            await closeJobsOf(profile.id, server);
        }
    },
};
