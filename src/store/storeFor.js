// The app's state. Each stored slice has a storage key of its own.
import { DATA_FORMAT } from '@gongdao/functions/domain/dataFormat.js';
import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { followSignal } from '../services/backend.service.js';
import { watchUser } from '../services/session.service.js';
import connectivity, { connectivityChanged } from './connectivity.js';
import lessonDownloads from './lessonDownloads.js';
import lessonProgress from './lessonProgress.js';
import lessonTransfers from './lessonTransfers.js';
import outbox from './outbox.js';
import preferences from './preferences.js';
import punchQueue from './punchQueue.js';
import { reads } from './reads.js';
import seenAlerts from './seenAlerts.js';
import session, { userChanged } from './session.js';
import storedCopies from './storedCopies.js';

const followBackend = ({ dispatch, getState }, { device, backend }) => {
    watchUser(backend, (uid) => {
        const { session: last, storedCopies: copies } = getState();
        if (!last.known || last.uid !== uid || copies.uid !== uid) {
            dispatch(userChanged(uid));
            device.files.clearDownloads().catch(device.reportError);
        }
    });
    if (!getState().connectivity.connected) {
        followSignal(backend, false);
    }
};

// Thunks get { device, backend } as their third argument.
const createStore = ({ device, backend }) => {
    // No time-out: after one, redux-persist would overwrite what a slow phone had not yet read.
    const stored = (key, reducer, options) =>
        persistReducer(
            {
                key,
                storage: device.storage,
                version: DATA_FORMAT,
                timeout: 0,
                writeFailHandler: device.reportError,
                ...options,
            },
            reducer,
        );

    const store = configureStore({
        reducer: {
            session: stored('session', session),
            preferences: stored('preferences', preferences),
            storedCopies: stored('storedCopies', storedCopies, { throttle: 100 }),
            seenAlerts: stored('seenAlerts', seenAlerts),
            connectivity,
            punchQueue,
            outbox: stored('outbox', outbox),
            reads: reads.reducer,
            lessonDownloads: stored('lessonDownloads', lessonDownloads),
            lessonProgress: stored('lessonProgress', lessonProgress, { blacklist: ['attempts'] }),
            lessonTransfers,
        },
        // Sources carry functions, and long lists make the immutability check slow.
        middleware: (usual) =>
            usual({
                thunk: { extraArgument: { device, backend } },
                serializableCheck: false,
                immutableCheck: false,
            }).concat(reads.middleware),
        devTools: false,
    });
    let persistor;
    let following;
    const restored = new Promise((resolve) => {
        persistor = persistStore(store, null, resolve);
    }).then(() =>
        device.connectivity.watch((connected) => {
            store.dispatch(connectivityChanged({ connected }));
            following?.then(() => followSignal(backend, connected));
        }),
    );
    // Until this is called, the store holds only what the phone has kept, and leaves the backend alone.
    const connect = () => (following ??= restored.then(() => followBackend(store, { device, backend })));
    return { store, persistor, connect };
};

const stores = new WeakMap();

// One store for a backend, so that the screens and a background task in the same process share it.
export const storeFor = ({ device, backend }) => {
    if (!stores.has(backend)) {
        stores.set(backend, createStore({ device, backend }));
    }
    return stores.get(backend);
};
