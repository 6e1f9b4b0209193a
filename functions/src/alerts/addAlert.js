// Puts an alert in a user's inbox, in the transaction or batch that causes it.
import { MINUTE_MS } from '../../domain/dates.js';
import { idFrom } from '../core/documents.js';

const SMS_AFTER_MS = 15 * MINUTE_MS;

export const alertRefOf = (db, { to, kind, key }) => db.doc(`profiles/${to}/alerts/${idFrom(kind, key)}`);

// `key` names the event, so that a repeat makes no second alert. The app words `kind` and `params`
// in the reader's language. An `urgent` alert that stays unread also goes out by SMS. One that
// is `naming` a user is erased with that user's account.
export const addAlert = (writer, { to, kind, key, params = {}, urgent = false, naming }, { db, clock }) => {
    const createdAt = clock.now();
    writer.set(alertRefOf(db, { to, kind, key }), {
        kind,
        params,
        createdAt,
        read: false,
        ...(naming && { naming }),
        ...(urgent && { smsDueAt: createdAt + SMS_AFTER_MS }),
    });
};

// Takes back an alert that asks for something no longer wanted.
export const dropAlert = (writer, alert, { db }) => writer.delete(alertRefOf(db, alert));
