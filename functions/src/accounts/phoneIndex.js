// Which account a number signs in to.
import { refuse } from '../../domain/refusal.js';
import { readDoc } from '../core/documents.js';
import { hashPhone } from './hashes.js';

export const phoneRef = (phone, server) => server.db.doc(`phones/${hashPhone(phone, server)}`);

// Reads and then writes, so it comes after the transaction's other reads.
export const moveNumber = async (transaction, profile, phone, server) => {
    const { db } = server;
    const holder = await readDoc(transaction, phoneRef(phone, server));
    // Signing in with the new number, without choosing a role, does not take it.
    if (
        holder &&
        holder.uid !== profile.id &&
        (await readDoc(transaction, db.doc(`profiles/${holder.uid}`)))
    ) {
        refuse('phone-taken', { field: 'phone' });
    }
    transaction.delete(phoneRef(profile.phone, server));
    transaction.set(phoneRef(phone, server), { uid: profile.id });
    transaction.update(db.doc(`profiles/${profile.id}`), { phone });
};
