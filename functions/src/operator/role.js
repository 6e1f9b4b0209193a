// Granting and revoking the operator role. No call does either; only scripts/operator.js.
import { randomUUID } from 'node:crypto';
import { idFrom, readDoc, rowsOf } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { auditAction } from './audit.js';

const ADMINISTRATOR = { uid: 'administrator' };
const MOST_OPERATORS = 200;

export const operatorRef = (db, email) => db.doc(`operators/operator-${idFrom(email)}`);

export const listOperators = async ({ db }) =>
    rowsOf(await db.collection('operators').limit(MOST_OPERATORS).get());

// The Auth user has no address or password, so Firebase itself offers no way to sign in as it.
export const grantOperator = async ({ email, language }, server) => {
    const { db, auth, clock } = server;
    const ref = operatorRef(db, email);
    await auth
        .createUser({ uid: ref.id })
        .catch((error) => error.code === 'auth/uid-already-exists' || Promise.reject(error));
    await auth.setCustomUserClaims(ref.id, { operator: true });
    return withoutLocks(db, async (transaction) => {
        const held = await readDoc(transaction, ref);
        if (held) {
            transaction.update(ref, { language });
            return held;
        }
        // A new id for each grant, so that a token from before a revocation never works again.
        const grant = {
            email,
            language,
            grantId: randomUUID(),
            grantedAt: clock.now(),
            passcode: null,
            mailed: {},
        };
        transaction.create(ref, grant);
        auditAction(transaction, ADMINISTRATOR, { action: 'role-granted', details: { email } }, server);
        return { ...grant, id: ref.id };
    });
};

// Resolves to false for an address that does not have the role.
export const revokeOperator = async (email, server) => {
    const { db, auth } = server;
    const ref = operatorRef(db, email);
    if (!(await readDoc(db, ref))) {
        return false;
    }
    const batch = db.batch().delete(ref);
    auditAction(batch, ADMINISTRATOR, { action: 'role-revoked', details: { email } }, server);
    await batch.commit();
    await auth.deleteUser(ref.id);
    return true;
};
