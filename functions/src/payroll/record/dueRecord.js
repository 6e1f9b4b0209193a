// An employer's wages due, as last counted, and when they are to be counted again.
import { HOUR_MS } from '../../../domain/dates.js';
import { readDoc } from '../../core/documents.js';

export const dueRefOf = (employerId, { db }) => db.doc(`wagesDue/${employerId}`);

export const startCounting = (transaction, employerId, server) => {
    const now = server.clock.now();
    const blank = {
        employerId,
        paydays: [],
        countedAt: now,
        remindedOn: null,
        outdated: false,
        lastTurn: null,
    };
    transaction.set(dueRefOf(employerId, server), { ...blank, resumeAt: now + HOUR_MS });
};

// For the commit that ends a confirm, even a refused one: a count may have seen its claims. Pay at
// check-out makes many runs, so one that pays nothing that was counted can wait an hour.
export const askForRecount = async (transaction, turn, { automatic, paydays = {} }, server) => {
    const ref = dueRefOf(turn.employerId, server);
    const due = await readDoc(transaction, ref);
    if (due) {
        const canWait = automatic && !due.paydays.some(({ payday }) => paydays[payday]);
        const resumeAt = Math.min(due.resumeAt, server.clock.now() + (canWait ? HOUR_MS : 0));
        transaction.update(ref, { resumeAt, outdated: due.outdated || !canWait, lastTurn: turn.token });
    }
};
