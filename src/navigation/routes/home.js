import DashboardScreen from '../../screens/employer/dashboard/DashboardScreen.js';
import WorkScreen from '../../screens/worker/WorkScreen.js';

export default {
    tabs: {
        Work: {
            screen: () => WorkScreen,
            title: 'home.workTab',
            icon: 'clock',
            options: { headerShown: false },
        },
    },
    employer: { Dashboard: { screen: () => DashboardScreen } },
};
