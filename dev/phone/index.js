// The entry of a debug build: the native device, on the emulators of `npm run dev`.
import { nativeDevice } from '../../src/device/index.js';
import { registerApp } from '../../src/registerApp.js';
import { onPhone } from '../../src/services/phoneBackend.service.js';
import { createEmulatorBackend } from '../emulatorBackend.js';
import { DEV_PORTS, HOST, PROJECT_ID } from '../server/project.js';

const address = {
    projectId: PROJECT_ID,
    host: HOST,
    authPort: DEV_PORTS.auth,
    firestorePort: DEV_PORTS.firestore,
    functionsPort: DEV_PORTS.functions,
};

registerApp({ device: nativeDevice, backend: createEmulatorBackend(address, onPhone(nativeDevice)) });
