// A number's current code. It changes by compare-and-swap, which holds no lock, so a burst of
// guesses cannot queue up behind one another.
import { GrpcStatus } from 'firebase-admin/firestore';
import { hashPhone, keyedHash } from '../hashes.js';

const LOST_THE_RACE = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS, GrpcStatus.ABORTED];

export const codeRef = (phone, server) => server.db.doc(`codes/${hashPhone(phone, server)}`);

export const hashCode = ({ phone, purpose, code }, server) =>
    keyedHash(['code', phone, purpose, code], server);

// Resolves to null if the document has changed since `snapshot` was read.
export const swap = ({ ref, updateTime }, changes) =>
    (updateTime ? ref.update(changes, { lastUpdateTime: updateTime }) : ref.create(changes)).catch((error) =>
        LOST_THE_RACE.includes(error.code) ? null : Promise.reject(error),
    );
