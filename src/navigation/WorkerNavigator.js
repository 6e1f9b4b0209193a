// The worker's side: the tabs, with every other screen stacked over them.
import SiteKeeper from '../components/checkIn/SiteKeeper.js';
import WalletKeeper from '../components/money/WalletKeeper.js';
import { useProgressSender } from '../hooks/useProgressSender.js';
import RouteStack from './RouteStack.js';
import { routesFor } from './routes/index.js';
import WorkerTabsNavigator from './WorkerTabsNavigator.js';

const WorkerNavigator = () => {
    useProgressSender();
    return (
        <>
            <SiteKeeper />
            <RouteStack
                first="Tabs"
                routes={{ Tabs: { screen: () => WorkerTabsNavigator }, ...routesFor('worker', 'shared') }}
            />
            <WalletKeeper />
        </>
    );
};

export default WorkerNavigator;
