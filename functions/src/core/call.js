// The one wrapper that every call, upload and download goes through. A definition is:
//   who             'anyone', 'signedIn', 'member' (either role), 'seeker', 'employer' or 'operator'
//   verified        true when the caller must be verified
//   whileSuspended  true when a suspended account may still call
//   input           the schema
//   run             async ({ input, caller, newId, address, bytes }, server) => reply
//   firstReads      for a member's call that must be quick: ({ input, uid }, server) => `refs`, which are
//                   read together with the profile. `run` then runs in that `transaction` (see
//                   withoutLocks.js), with what was `found`, and may leave one task for `afterwards`
import { refuse } from '../../domain/refusal.js';
import { checkInput, parseInput } from '../../domain/schemas/check.js';
import { documentId } from '../../domain/schemas/fields.js';
import { admitCaller } from './caller.js';
import { idFrom, readDocs } from './documents.js';
import { sharedReaderOf } from './sharedReads.js';
import { withoutLocks } from './withoutLocks.js';

// Google's front end appends the caller's address; whatever stands before it is the caller's own word.
const addressOf = (http) =>
    http.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? http.socket.remoteAddress ?? 'local socket';

export const runCall = async (definitions, { action, input, requestId, token, http, bytes }, server) => {
    const known = typeof action === 'string' && Object.hasOwn(definitions, action);
    const definition = known ? definitions[action] : refuse('not-found');
    const runAs = (caller, parsed, more) =>
        definition.run(
            {
                caller,
                input: parsed,
                // The app repeats a request id when it never heard the answer, so this id makes a repeat harmless.
                newId: idFrom(caller.uid, action, parseInput(documentId, requestId)),
                address: addressOf(http),
                bytes,
                ...more,
            },
            server,
        );

    // Without a token or sound input there is nothing to read, and the usual way finds the refusal.
    const sound = token && definition.firstReads && checkInput(definition.input, input ?? {}).value;
    if (!sound) {
        return runAs(await admitCaller(token, definition, server), parseInput(definition.input, input ?? {}));
    }
    const refs = definition.firstReads({ input: sound, uid: token.uid }, server);
    let task;
    const afterwards = (left) => (task = left);
    const attempt = async (transaction) => {
        let found;
        const caller = await admitCaller(token, definition, server, async (callerRefs) => {
            found = await readDocs(transaction, [...callerRefs, ...refs]);
            transaction.mayChange(...callerRefs);
            return found.splice(0, callerRefs.length);
        });
        return runAs(caller, sound, { transaction, refs, found, afterwards });
    };
    const reply = await withoutLocks(server.db, attempt, sharedReaderOf(server.db));
    await task?.();
    return reply;
};
