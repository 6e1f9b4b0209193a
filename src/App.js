// The app. Its entry point hands in the device and the backend.
import { StatusBar } from 'react-native';
import Providers from './components/shell/Providers.js';
import RootNavigator from './navigation/RootNavigator.js';

const App = ({ device, backend }) => (
    <Providers device={device} backend={backend}>
        <StatusBar barStyle="dark-content" />
        <RootNavigator />
    </Providers>
);

export default App;
