import ApplicantsScreen from '../../screens/employer/jobs/ApplicantsScreen.js';
import JobEditorScreen from '../../screens/employer/jobs/JobEditorScreen.js';
import PostedJobScreen from '../../screens/employer/jobs/PostedJobScreen.js';
import PostedJobsScreen from '../../screens/employer/jobs/PostedJobsScreen.js';
import SuggestedPeopleScreen from '../../screens/employer/jobs/SuggestedPeopleScreen.js';
import { FEED_HEADER } from '../../screens/worker/jobs/feedHeader.js';
import JobDetailScreen from '../../screens/worker/jobs/JobDetailScreen.js';
import JobPreferencesScreen from '../../screens/worker/jobs/JobPreferencesScreen.js';
import JobsScreen from '../../screens/worker/jobs/JobsScreen.js';
import MyApplicationsScreen from '../../screens/worker/jobs/MyApplicationsScreen.js';

const theJob = ({ jobId }) => ['JobDetail', { jobId }];
const endedApplications = () => ['MyApplications', { status: 'rejected' }];
const theApplicant =
    (status) =>
    ({ jobId, applicationId }) => ['Applicants', { jobId, status }, { applicationId }];

export default {
    tabs: {
        Jobs: { screen: () => JobsScreen, title: 'jobs.feed.title', icon: 'briefcase', options: FEED_HEADER },
    },
    worker: {
        JobDetail: { screen: () => JobDetailScreen, title: 'jobs.detail.title' },
        MyApplications: { screen: () => MyApplicationsScreen, title: 'jobs.mine.title' },
        JobPreferences: { screen: () => JobPreferencesScreen, title: 'jobs.preferences.title' },
    },
    employer: {
        PostedJobs: { screen: () => PostedJobsScreen, title: 'jobs.posted.title' },
        PostedJob: { screen: () => PostedJobScreen, title: 'jobs.detail.title' },
        JobEditor: { screen: () => JobEditorScreen, title: 'jobs.editor.title' },
        Applicants: { screen: () => ApplicantsScreen, title: 'jobs.applicants.title' },
        SuggestedPeople: { screen: () => SuggestedPeopleScreen, title: 'jobs.suggested.title' },
    },
    alerts: {
        'job-match': theJob,
        'job-invitation': theJob,
        'job-closed': endedApplications,
        'job-filled': endedApplications,
        'job-over': endedApplications,
        'job-removed': endedApplications,
        'application-rejected': endedApplications,
        'application-received': theApplicant('applied'),
        'application-withdrawn': theApplicant('withdrawn'),
        'seeker-match': ({ jobId, seekerId }) => ['SuggestedPeople', { jobId, firstId: seekerId }],
    },
};
