import CheckInScreen from '../../screens/worker/checkIn/CheckInScreen.js';

export default {
    worker: { CheckIn: { screen: () => CheckInScreen, title: 'checkIn.title' } },
    alerts: { 'sites-changed': ({ crewId }) => ['CheckIn', { crewId }] },
};
