// The app's connection to its Firebase project.
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { disableNetwork, enableNetwork, initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

// Firebase starts when it is first used, which is after the first screen is drawn from its stored copy.
// Its parts start together, or Firestore would ask as nobody. `onStart` gets them before anyone else.
export const createBackend = (
    { projectId, apiKey, functionsUrl, supportPhone },
    { name, persistence, firestore = {}, onStart },
) => {
    let parts;
    const started = () => {
        if (!parts) {
            const app = initializeApp({ projectId, apiKey }, name);
            parts = {
                auth: initializeAuth(app, { persistence }),
                db: initializeFirestore(app, firestore),
                functions: getFunctions(app),
            };
            onStart?.(parts);
        }
        return parts;
    };
    return {
        get auth() {
            return started().auth;
        },
        get db() {
            return started().db;
        },
        get functions() {
            return started().functions;
        },
        functionsUrl,
        supportPhone,
    };
};

// On a phone Firestore does not watch the network, and would sit out its back-off after the signal returns.
export const followSignal = ({ db }, connected) => (connected ? enableNetwork(db) : disableNetwork(db));
