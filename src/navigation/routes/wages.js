import WaitingPayScreen from '../../screens/employer/wages/WaitingPayScreen.js';

export default {
    employer: {
        WaitingPay: { screen: () => WaitingPayScreen, title: 'wages.waiting.title' },
    },
    alerts: {
        'pay-waits': ({ crewId, date }) => ['WorkCalendar', { crewId, date }],
        'pay-needs-you': () => ['WaitingPay'],
    },
};
