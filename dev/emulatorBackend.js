// The app's backend, on the emulators at a world's `address`.
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { createBackend } from '../src/services/backend.service.js';
import { REGION } from './server/project.js';

export const createEmulatorBackend = (address, options) => {
    const { projectId, host, authPort, firestorePort, functionsPort } = address;
    const functionsUrl = `http://${host}:${functionsPort}/${projectId}/${REGION}`;
    const onStart = ({ auth, db }) => {
        connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
        connectFirestoreEmulator(db, host, firestorePort);
    };
    return createBackend(
        { projectId, apiKey: 'emulator', functionsUrl, supportPhone: '400-000-0000' },
        { ...options, onStart },
    );
};
