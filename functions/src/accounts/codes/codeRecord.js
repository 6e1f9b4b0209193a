// A number's current code. It changes by compare-and-swap, which holds no lock, so a burst of
// guesses cannot queue up behind one another.
import { isClash } from '../../core/clashes.js';
import { hashPhone, keyedHash } from '../hashes.js';

export const codeRef = (phone, server) => server.db.doc(`codes/${hashPhone(phone, server)}`);

export const hashCode = ({ phone, purpose, code }, server) =>
    keyedHash(['code', phone, purpose, code], server);

// Resolves to null if the document has changed since `snapshot` was read.
export const swap = ({ ref, updateTime }, changes) =>
    (updateTime ? ref.update(changes, { lastUpdateTime: updateTime }) : ref.create(changes)).catch((error) =>
        isClash(error) ? null : Promise.reject(error),
    );
