// Applications, from the seeker's side and from the employer's.
import {
    applicationStandingOf,
    ENDED,
    UNDECIDED,
    VACANCIES,
} from '@gongdao/functions/domain/jobs/applications.js';
import { serverCall } from './calls.service.js';
import { countOf, liveDoc, liveQuery } from './sources.service.js';

const LATEST_FIRST = { orderBy: [['updatedAt', 'desc']] };

export const applyForJob = serverCall('hiring.apply');

export const withdrawApplication = serverCall('hiring.withdraw');

export const rejectApplications = serverCall('hiring.reject');

export const applicationById = (applicationId) => liveDoc(`applications/${applicationId}`);

// The undecided ones that go on, or those whose job has ended their wait.
const undecided = (goesOn) =>
    UNDECIDED.map((status) => [
        ['status', '==', status],
        [
            'vacancy',
            'in',
            VACANCIES.filter((vacancy) => (applicationStandingOf({ status, vacancy }) === status) === goesOn),
        ],
    ]);

const STAGES = {
    going: { anyOf: undecided(true) },
    hired: ['status', '==', 'hired'],
    ended: { anyOf: [[['status', 'in', ENDED]], ...undecided(false)] },
};

export const ownApplications = (seekerId, stage) =>
    liveQuery('applications', {
        where: [['seekerId', '==', seekerId], STAGES[stage]],
        ...LATEST_FIRST,
    });

// A list of one or none, since the rules do not say whether a document is missing.
export const ownApplicationFor = (seekerId, jobId) =>
    liveQuery('applications', {
        where: [
            ['seekerId', '==', seekerId],
            ['jobId', '==', jobId],
        ],
        limit: 1,
    });

// Across all jobs, someone whose job has closed no longer counts as a new applicant, but a search finds them.
const receivedBy = (employerId, { jobId, statuses, nameFilter }) => ({
    where: [
        ['employerId', '==', employerId],
        ['status', 'in', statuses],
        jobId && ['jobId', '==', jobId],
        nameFilter || (!jobId && statuses.includes('applied') && ['vacancy', '==', 'open']),
    ],
});

// `which` is { statuses, jobId, nameFilter }; without a job, those of all the employer's jobs.
export const applicants = (employerId, which) =>
    liveQuery(
        'applications',
        { ...receivedBy(employerId, which), ...LATEST_FIRST },
        { stored: !which.nameFilter },
    );

export const applicantCount = (employerId, which) => countOf('applications', receivedBy(employerId, which));

export const newApplicantCount = (employerId, jobId) =>
    applicantCount(employerId, { jobId, statuses: ['applied'] });
