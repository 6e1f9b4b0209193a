// Registers the app with the phone, for either phone entry.
import { AppRegistry } from 'react-native';
import App from './App.js';
import { runTasks } from './background/runTasks.js';

export const registerApp = (outside) => {
    const Gongdao = () => <App {...outside} />;
    AppRegistry.registerComponent('Gongdao', () => Gongdao);
    outside.device.background.whenClosed(() => runTasks(outside));
};
