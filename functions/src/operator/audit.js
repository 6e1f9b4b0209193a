// The log of every look and action of an operator. An entry is { action, subjectId, details }, with
// the `otherIds` of any further accounts in whose own log it belongs.
const entryOf = (
    { uid, email = null },
    { action, subjectId = null, otherIds = [], details = {} },
    clock,
) => ({
    operatorId: uid,
    operatorEmail: email,
    action,
    subjectId,
    accountIds: [subjectId, ...otherIds].filter(Boolean),
    details,
    at: clock.now(),
});

// In the transaction or batch that makes the change, so that there is never one without the other.
export const auditAction = (writer, operator, entry, { db, clock }) =>
    writer.create(db.collection('auditLog').doc(), { kind: 'action', ...entryOf(operator, entry, clock) });

// Await it before answering, so that nothing is seen unlogged.
export const auditLook = (operator, entry, { db, clock }) =>
    db.collection('auditLog').add({ kind: 'look', ...entryOf(operator, entry, clock) });
