// Who is signed in.
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { throwRefusal } from './calls.service.js';
import { liveDoc } from './sources.service.js';

export const watchUser = ({ auth }, onChange) =>
    onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));

// Resolves once the stored sign-in has been read, and earlier watchers have heard of it.
export const currentUid = (backend) =>
    new Promise((resolve) => {
        const stop = watchUser(backend, (uid) => {
            stop();
            resolve(uid);
        });
    });

export const startSession = ({ token }, { backend }) =>
    signInWithCustomToken(backend.auth, token).catch(throwRefusal);

export const endSession = (_, { backend }) => signOut(backend.auth);

export const ownProfile = (uid) => liveDoc(`profiles/${uid}`, { stored: 'always' });

export const ownCompany = (uid) => liveDoc(`employers/${uid}`, { stored: 'always' });
