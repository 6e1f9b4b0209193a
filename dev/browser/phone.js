// The browser entry: the app, with a browser's versions of the device and a backend on the emulators.
// Its address is phone.html?name=WHICH_PHONE&world=JSON.
import { browserLocalPersistence } from 'firebase/auth';
import { createRef } from 'react';
import { createRoot } from 'react-dom/client';
import '../../backoffice/page.css';
import App from '../../src/App.js';
import { runTasks } from '../../src/background/runTasks.js';
import { endSession, startSession } from '../../src/services/session.service.js';
import { createEmulatorBackend } from '../emulatorBackend.js';
import { wake } from './device/background.js';
import { browserDevice } from './device/index.js';
import { tapNotification } from './device/notifications.js';
import { handset } from './handset.js';

const world = JSON.parse(new URLSearchParams(location.search).get('world'));
const backend = createEmulatorBackend(world, { name: handset.name, persistence: browserLocalPersistence });
const navigationRef = createRef();

// The panel and the tests hold the phone by this handle.
window.handset = {
    ...handset,
    navigationRef,
    wake,
    tapNotification,
    uid: () => backend.auth.currentUser?.uid,
    signOut: () => endSession(null, { backend }),
    signIn: async (token) => void (await startSession({ token }, { backend })),
};

browserDevice.background.whenClosed(() => runTasks({ device: browserDevice, backend }));
if (!handset.get().closed) {
    createRoot(document.getElementById('root')).render(
        <App device={browserDevice} backend={backend} navigationRef={navigationRef} />,
    );
}
