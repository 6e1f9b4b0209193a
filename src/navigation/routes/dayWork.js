import BringCrewScreen from '../../screens/employer/dayWork/BringCrewScreen.js';
import DayWorkScreen from '../../screens/worker/dayWork/DayWorkScreen.js';
import JoinCrewScreen from '../../screens/worker/dayWork/JoinCrewScreen.js';
import WorkRecordScreen from '../../screens/worker/dayWork/WorkRecordScreen.js';

const theBooking = ({ contractId }) => ['Contract', { contractId }];

export default {
    worker: {
        DayWork: { screen: () => DayWorkScreen, title: 'dayWork.days.title' },
        JoinCrew: { screen: () => JoinCrewScreen, title: 'dayWork.join.title' },
        WorkRecord: { screen: () => WorkRecordScreen, title: 'dayWork.record.title' },
    },
    employer: { BringCrew: { screen: () => BringCrewScreen, title: 'dayWork.crew.title' } },
    alerts: {
        'shift-soon': ({ crewId }) => ['CheckIn', { crewId }],
        'invited-back': ({ jobId }) => ['JobDetail', { jobId }],
        'booking-cancelled': theBooking,
        'booking-given-up': theBooking,
    },
};
