import WagesDueScreen from '../../screens/employer/wages/WagesDueScreen.js';
import WaitingPayScreen from '../../screens/employer/wages/WaitingPayScreen.js';

export default {
    employer: {
        WagesDue: { screen: () => WagesDueScreen, title: 'wages.due.menu' },
        WaitingPay: { screen: () => WaitingPayScreen, title: 'wages.waiting.title' },
    },
    alerts: {
        'pay-waits': ({ crewId, date }) => ['WorkCalendar', { crewId, date }],
        'pay-needs-you': () => ['WaitingPay'],
        'hold-returned': () => ['CompanyWallet'],
        'payday-soon': () => ['WagesDue'],
        'wages-overdue': () => ['WagesDue'],
    },
};
