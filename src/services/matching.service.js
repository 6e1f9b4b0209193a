// What a seeker is looking for, and the people suggested to an employer.
import { LIMITS } from '@gongdao/functions/domain/limits.js';
import { changeProfile } from './account.service.js';
import { serverCall } from './calls.service.js';
import { fetched } from './sources.service.js';

// Any of city, trades, prefersFlexible, jobAlerts and findable. The city comes first.
export const saveJobPreferences = changeProfile;

export const suggestedPeople = (jobId, firstId) =>
    fetched(['suggestedPeople', jobId, firstId], ({ backend, limit }) =>
        serverCall('hiring.suggestPeople')(
            { jobId, firstId, limit: Math.min(limit, LIMITS.suggestedPeople) },
            { backend },
        ),
    );

export const inviteToApply = serverCall('hiring.inviteToApply');
