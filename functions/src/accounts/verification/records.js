// Where a verification lives. `kind` is 'person' or 'company'.
import { maySubmit } from '../../../domain/identity/verification.js';
import { refuse } from '../../../domain/refusal.js';

const SUBJECTS = { person: 'profiles', company: 'employers' };

export const subjectRef = (db, uid, kind) => db.doc(`${SUBJECTS[kind]}/${uid}`);

export const submissionRef = (db, uid, kind) => db.doc(`verifications/${uid}_${kind}`);

// One ID verifies one account of each role.
export const idClaimRef = (db, { role, idNumberHash }) => db.doc(`idNumbers/${idNumberHash}_${role}`);

export const photoFolder = (uid) => `id-photos/${uid}`;

export const photoKey = (uid, slot) => `${photoFolder(uid)}/${slot}.jpg`;

export const checkMaySubmit = (subject) => maySubmit(subject) || refuse('verification-sent');
