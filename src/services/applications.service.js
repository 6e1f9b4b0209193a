// Applications, from the seeker's side and from the employer's.
import { serverCall } from './calls.service.js';
import { countOf, liveDoc, liveQuery } from './sources.service.js';

const LATEST_FIRST = { orderBy: [['updatedAt', 'desc']] };

export const applyForJob = serverCall('hiring.apply');

export const withdrawApplication = serverCall('hiring.withdraw');

export const rejectApplications = serverCall('hiring.reject');

export const applicationById = (applicationId) => liveDoc(`applications/${applicationId}`);

export const ownApplications = (seekerId, statuses) =>
    liveQuery('applications', {
        where: [
            ['seekerId', '==', seekerId],
            ['status', 'in', statuses],
        ],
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

// Across all jobs, someone whose job has filled no longer counts as a new applicant.
const receivedBy = (employerId, { jobId, statuses }) => ({
    where: [
        ['employerId', '==', employerId],
        ['status', 'in', statuses],
        jobId ? ['jobId', '==', jobId] : statuses.includes('applied') && ['vacancy', '==', 'open'],
    ],
});

// `which` is { statuses, jobId }; without a job, those of all the employer's jobs.
export const applicants = (employerId, which) =>
    liveQuery('applications', { ...receivedBy(employerId, which), ...LATEST_FIRST });

export const applicantCount = (employerId, which) => countOf('applications', receivedBy(employerId, which));

export const newApplicantCount = (employerId, jobId) =>
    applicantCount(employerId, { jobId, statuses: ['applied'] });
