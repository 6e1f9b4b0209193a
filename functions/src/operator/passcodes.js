// An operator signs in with a passcode that is mailed to them. At 64 bits it cannot be guessed, so
// wrong tries need no limit, and a stranger has no way to lock an operator out.
import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '../../domain/dates.js';
import { refuse } from '../../domain/refusal.js';
import { passcodeAttempt, passcodeRequest } from '../../domain/schemas/operator.js';
import { swap } from '../accounts/codes/codeRecord.js';
import { takeFromAddressLimit } from '../accounts/codes/hourlyLimits.js';
import { keyedHash } from '../accounts/hashes.js';
import { readDoc } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { auditAction } from './audit.js';
import { mailOperator } from './mail/mailOperator.js';
import { operatorRef } from './role.js';

const LIFE_MINUTES = 10;
const SESSION_MS = 12 * HOUR_MS;

// It follows from the stored seed and the server's key, so the database alone does not give it away.
const passcodeOf = ({ seed }, server) => keyedHash(['passcode', seed], server).slice(0, 16).toUpperCase();

export const operatorToken = ({ id, grantId }, endsAt, { auth }) =>
    auth.createCustomToken(id, { grantId, endsAt });

export const sendPasscode = {
    who: 'anyone',
    input: passcodeRequest,
    async run({ input, address }, server) {
        // Not the whole service's limit, or a flood of codes would shut the operators out too.
        await takeFromAddressLimit(address, server);
        const now = server.clock.now();
        const snapshot = await operatorRef(server.db, input.email).get();
        const last = snapshot.data()?.passcode;
        // A passcode that still works is sent again, never replaced.
        const unspent = last && !last.spentBy && now < last.expiresAt;
        if (!snapshot.exists || (unspent && now - last.sentAt < MINUTE_MS)) {
            return {};
        }
        const fresh = { seed: randomUUID(), expiresAt: now + LIFE_MINUTES * MINUTE_MS, spentBy: null };
        const passcode = { ...(unspent ? last : fresh), sentAt: now };
        const written = await swap(snapshot, { passcode });
        if (written) {
            const facts = {
                passcode: passcodeOf(passcode, server).match(/.{4}/g).join('-'),
                minutes: Math.ceil((passcode.expiresAt - now) / MINUTE_MS),
            };
            await mailOperator(snapshot.data(), 'passcode', facts, server).catch(async (error) => {
                await swap({ ref: snapshot.ref, updateTime: written.writeTime }, { passcode: last });
                throw error;
            });
        }
        return {};
    },
};

export const signIn = {
    who: 'anyone',
    input: passcodeAttempt,
    async run({ input: { email, passcode: typed }, newId }, server) {
        const { db, clock } = server;
        const ref = operatorRef(db, email);
        // Hashes are compared, so that the time that it takes tells nothing.
        const isTyped = (passcode) =>
            keyedHash([typed], server) === keyedHash([passcodeOf(passcode, server)], server);
        const operator = await withoutLocks(db, async (transaction) => {
            const grant = await readDoc(transaction, ref);
            const passcode = grant?.passcode;
            const usable =
                passcode && clock.now() < passcode.expiresAt && (passcode.spentBy ?? newId) === newId;
            if (!usable || !isTyped(passcode)) {
                refuse('passcode-wrong', { field: 'passcode' });
            }
            transaction.update(ref, { 'passcode.spentBy': newId });
            auditAction(transaction, { uid: ref.id, email }, { action: 'signed-in' }, server);
            return grant;
        });
        return { token: await operatorToken(operator, clock.now() + SESSION_MS, server) };
    },
};
