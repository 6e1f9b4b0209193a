// Applications: one for each seeker and job.
import { jobStandingOf } from './places.js';

export const applicationIdOf = (jobId, seekerId) => `${jobId}_${seekerId}`;

// The employer has still to answer these.
export const WAITING = ['applied', 'interviewing'];

// Either side can still end these.
export const UNDECIDED = [...WAITING, 'offered'];

export const ENDED = ['rejected', 'withdrawn'];

export const VACANCIES = ['open', 'filled', 'over', 'removed'];

// Whether those who wait can still be hired. They can when the employer has only stopped taking more.
export const vacancyOf = (job, today) => {
    const standing = jobStandingOf(job, today);
    return VACANCIES.includes(standing) ? standing : 'open';
};

// All that an employer learns of a seeker, beside the name. Never the phone number.
export const personCardOf = ({ city = null, trades = [], workRecord }) => ({
    city,
    trades,
    ...(workRecord && { workRecord }),
});

// Its status, unless it waits on a job that is 'filled', 'over' or 'removed'. An offer has dates of its own.
export const applicationStandingOf = ({ status, vacancy }) =>
    (vacancy === 'over' ? WAITING : UNDECIDED).includes(status) && vacancy !== 'open' ? vacancy : status;

// Why one contract cannot be sent to all of these: 'nobody', 'jobs', 'offered', or their job's vacancy.
export const hiringObstacleOf = (applications) => {
    if (applications.length === 0) {
        return 'nobody';
    }
    return applications.some(({ jobId }) => jobId !== applications[0].jobId)
        ? 'jobs'
        : applications.map(applicationStandingOf).find((standing) => !WAITING.includes(standing));
};
