// The app's connection to its Firebase project.
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { disableNetwork, enableNetwork, initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export const createBackend = (
    { projectId, apiKey, functionsUrl, supportPhone },
    { name, persistence, firestore = {} },
) => {
    const app = initializeApp({ projectId, apiKey }, name);
    return {
        auth: initializeAuth(app, { persistence }),
        db: initializeFirestore(app, firestore),
        functions: getFunctions(app),
        functionsUrl,
        supportPhone,
    };
};

// On a phone Firestore does not watch the network, and would sit out its back-off after the signal returns.
export const followSignal = ({ db }, connected) => (connected ? enableNetwork(db) : disableNetwork(db));
