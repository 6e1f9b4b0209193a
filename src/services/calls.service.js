// A service is (input, context) => Promise, where useAction supplies the context: { backend, device,
// uid, requestId }. It rejects with a Refusal; "unreachable" means that the outcome is unknown.
import { Refusal } from '@gongdao/functions/domain/refusal.js';
import { collection, doc, runTransaction } from 'firebase/firestore';
import { httpsCallableFromURL } from 'firebase/functions';

const REASONS = {
    'permission-denied': 'forbidden',
    unauthenticated: 'signed-out',
    'functions/unauthenticated': 'signed-out',
    'not-found': 'not-found',
};

export const asRefusal = (error) => {
    if (error.name !== 'FirebaseError') {
        return error;
    }
    const { reason = REASONS[error.code] ?? 'unreachable', ...details } = error.details ?? {};
    return Object.assign(new Refusal(reason, details), { cause: error });
};

export const throwRefusal = (error) => Promise.reject(asRefusal(error));

export const newRequestId = ({ db }) => doc(collection(db, 'requests')).id;

// serverCall('hiring.apply') is the service that makes that call.
export const serverCall = (name, { timeoutMs = 30_000 } = {}) => {
    const [area, action] = name.split('.');
    return async (input, { backend, requestId = newRequestId(backend) }) => {
        const url = `${backend.functionsUrl}/gongdao-${area}`;
        const send = httpsCallableFromURL(backend.functions, url, { timeout: timeoutMs });
        // Left to itself, the SDK sends the call unsigned when it cannot refresh the token.
        await backend.auth.authStateReady();
        await backend.auth.currentUser?.getIdToken().catch(throwRefusal);
        // Through JSON, because the SDK would send an absent field as null.
        const { data } = await send(JSON.parse(JSON.stringify({ action, input, requestId }))).catch(
            throwRefusal,
        );
        return data;
    };
};

// Client writes go through a transaction: a plain write never settles while the server is
// unreachable, and dies with the app. `write` gets the transaction and a path → reference function.
export const commitWrites = ({ db }, write) =>
    runTransaction(db, async (transaction) => write(transaction, (path) => doc(db, path)), {
        maxAttempts: 3,
    }).catch(throwRefusal);

export const changeDoc = (path, changes, { backend }) =>
    commitWrites(backend, (transaction, at) => void transaction.update(at(path), changes));
