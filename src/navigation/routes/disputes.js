import DisputeScreen from '../../screens/shared/disputes/DisputeScreen.js';
import DisputesScreen from '../../screens/shared/disputes/DisputesScreen.js';

const itsDispute = ({ disputeId }) => ['Dispute', { disputeId }];
const itsJob = ({ jobId }) => ['PostedJob', { jobId }];

export default {
    shared: {
        Disputes: { screen: () => DisputesScreen, title: 'disputes.title' },
        Dispute: { screen: () => DisputeScreen, title: 'disputes.progress' },
    },
    alerts: {
        'dispute-opened': itsDispute,
        'dispute-added-to': itsDispute,
        'dispute-withdrawn': itsDispute,
        'dispute-settled': itsDispute,
        'job-taken-down': itsJob,
        'job-restored': itsJob,
    },
};
