// The phone entry: the native device, and the Firebase project named in .env.
import Config from 'react-native-config';
import { backendSettings } from './src/config/backendSettings.js';
import { nativeDevice } from './src/device/index.js';
import { registerApp } from './src/registerApp.js';
import { createBackend } from './src/services/backend.service.js';
import { onPhone } from './src/services/phoneBackend.service.js';

registerApp({ device: nativeDevice, backend: createBackend(backendSettings(Config), onPhone(nativeDevice)) });
