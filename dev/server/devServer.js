// What the functions are handed in development: the emulators, the stand-ins and a clock that can be set.
import './stayLocal.js';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFileStore } from '../../functions/src/files/fileStore.js';
import { createGateways } from '../../functions/src/gateways/index.js';
import { createSettableClock } from '../standins/clock.js';
import { PROJECT_ID } from './project.js';
import { devSettings } from './settings.js';

export const createDevServer = (config) => {
    const settings = devSettings(config);
    const clock = createSettableClock(config.dir);
    return {
        // The Auth emulator signs every client in to one project; Firestore keeps each world's apart.
        auth: getAuth(initializeApp({ projectId: PROJECT_ID }, `auth of ${config.dir}`)),
        db: getFirestore(initializeApp({ projectId: config.projectId }, config.dir)),
        files: createFileStore(settings.STORAGE_PATH),
        settings,
        clock,
        ...createGateways(settings, clock),
    };
};
