// The two directions of matching. Each says where its subject is, whether that is still worth
// telling of, whom to look through, and the alert (if any) that a candidate leads to.
import { isFindable, isMatch, wantsJobAlerts } from '../../domain/jobs/matching.js';
import { takesApplications } from '../../domain/jobs/places.js';
import { jobInAlerts } from './jobInAlerts.js';

export const DIRECTIONS = {
    job: {
        subjects: 'jobs',
        isCurrent: (job, today) => !job.unlisted && takesApplications(job, today),
        candidatesIn: (db, city) =>
            db
                .collection('profiles')
                .where('city', '==', city)
                .select('city', 'trades', 'appliedPayTypes', 'prefersFlexible', 'jobAlerts', 'suspended'),
        alertOf: (job, seeker) =>
            wantsJobAlerts(seeker) &&
            isMatch(job, seeker) && {
                to: seeker.id,
                kind: 'job-match',
                key: job.id,
                params: jobInAlerts(job),
            },
    },
    seeker: {
        subjects: 'profiles',
        isCurrent: isFindable,
        candidatesIn: (db, city) =>
            db
                .collection('jobs')
                .where('city', '==', city)
                .where('status', '==', 'open')
                .where('takenDown', '==', false)
                .select('employerId', 'title', 'city', 'trade', 'payType', 'flexible', 'unlisted'),
        // An employer hears of a person once, however many of its jobs they suit.
        alertOf: (seeker, job) =>
            !job.unlisted &&
            isMatch(job, seeker) && {
                to: job.employerId,
                kind: 'seeker-match',
                key: seeker.id,
                params: {
                    jobId: job.id,
                    jobTitle: job.title,
                    seekerId: seeker.id,
                    seekerName: seeker.legalName,
                },
                naming: seeker.id,
            },
    },
};
