// The two kinds of operator call, neither of which can pass the audit log by.
import { withoutLocks } from '../core/withoutLocks.js';
import { auditAction, auditLook } from './audit.js';

// `read` is async (input, server) => { shown, subjectId, details }.
export const lookingCall = (action, schema, read) => ({
    who: 'operator',
    input: schema,
    async run({ input, caller }, server) {
        const { shown, ...entry } = await read(input, server);
        await auditLook(caller, { action, ...entry }, server);
        return shown;
    },
});

// `act` is async (transaction, request, server) => the audit entry, or nothing when it changed nothing.
export const actingCall = (schema, act) => ({
    who: 'operator',
    input: schema,
    run: (request, server) =>
        withoutLocks(server.db, async (transaction) => {
            const entry = await act(transaction, request, server);
            if (entry) {
                auditAction(transaction, request.caller, entry, server);
            }
            return { changed: Boolean(entry) };
        }),
});
