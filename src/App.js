// The app. Its entry point hands in the device and the backend, and may take a ref to the navigation.
import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { runTasks } from './background/runTasks.js';
import Providers from './components/shell/Providers.js';
import RootNavigator from './navigation/RootNavigator.js';

const App = ({ device, backend, navigationRef }) => {
    useEffect(() => {
        device.background.schedule(() => runTasks({ device, backend }));
    }, [device, backend]);

    return (
        <Providers device={device} backend={backend}>
            <StatusBar barStyle="dark-content" />
            <RootNavigator ref={navigationRef} />
        </Providers>
    );
};

export default App;
