// Renders a component inside the app's providers, on a device that lives in memory.
import { act, render } from '@testing-library/react-native';
import { inMemoryPersistence } from 'firebase/auth';
import { createEmulatorBackend } from '../../../dev/emulatorBackend.js';
import Providers from '../../../src/components/shell/Providers.js';
import { storeFor } from '../../../src/store/storeFor.js';
import { stopReading } from './stopReading.js';

// Nothing listens here: these tests hand in their own sources and services.
const NOWHERE = {
    projectId: 'demo-screens',
    host: '127.0.0.1',
    authPort: 9,
    firestorePort: 9,
    functionsPort: 9,
};

let backends = 0;
const stores = [];

afterAll(() => Promise.all(stores.map(stopReading)));

export const renderInApp = async (element, { disk = new Map(), ...abilities } = {}) => {
    let reportSignal;
    const device = {
        locale: 'en',
        clock: { now: () => Date.parse('2027-03-01T08:00+08:00') },
        reportError: jest.fn(),
        files: { clearDownloads: async () => {} },
        connectivity: { watch: (onChange) => (reportSignal = onChange) },
        storage: {
            getItem: async (key) => disk.get(key) ?? null,
            setItem: async (key, value) => void disk.set(key, value),
            removeItem: async (key) => void disk.delete(key),
        },
        ...abilities,
    };
    const backend = createEmulatorBackend(NOWHERE, {
        name: `test-${++backends}`,
        persistence: inMemoryPersistence,
    });
    const { store, persistor, connect } = storeFor({ device, backend });
    stores.push({ store, persistor });
    await connect();
    await backend.auth.authStateReady();
    render(
        <Providers device={device} backend={backend}>
            {element}
        </Providers>,
    );
    await act(async () => {});
    return {
        device,
        disk,
        store,
        persistor,
        setSignal: (connected) => act(async () => reportSignal(connected)),
    };
};
