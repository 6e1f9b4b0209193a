// Applications: one for each seeker and job.
import { jobStandingOf } from './places.js';

export const applicationIdOf = (jobId, seekerId) => `${jobId}_${seekerId}`;

// The employer has still to answer these.
export const WAITING = ['applied', 'interviewing'];

// Either side can still end these.
export const UNDECIDED = [...WAITING, 'offered'];

export const ENDED = ['rejected', 'withdrawn'];

// Whose wait each state of the job ends. An offer has dates of its own, and an employer who closes a job
// by hand goes on with its interviews.
const CUT_SHORT = { open: [], closed: ['applied'], over: WAITING, filled: UNDECIDED, removed: UNDECIDED };

export const VACANCIES = Object.keys(CUT_SHORT);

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

// Its status, or else the state of the job that has ended its wait.
export const applicationStandingOf = ({ status, vacancy }) =>
    CUT_SHORT[vacancy]?.includes(status) ? vacancy : status;

// The applicants of a job that was closed by hand no longer wait, but can still be interviewed and hired.
export const isCandidate = (application) =>
    [...WAITING, 'closed'].includes(applicationStandingOf(application));

// Why one contract cannot be sent to all of these: 'nobody', 'jobs', 'offered', or their job's vacancy.
export const hiringObstacleOf = (applications) => {
    if (applications.length === 0) {
        return 'nobody';
    }
    return applications.some(({ jobId }) => jobId !== applications[0].jobId)
        ? 'jobs'
        : applications.filter((application) => !isCandidate(application)).map(applicationStandingOf)[0];
};
