// The one wrapper that every call, upload and download goes through. A definition is:
//   who             'anyone', 'signedIn', 'member' (either role), 'seeker', 'employer' or 'operator'
//   verified        true when the caller must be verified
//   whileSuspended  true when a suspended account may still call
//   input           the schema
//   run             async ({ input, caller, newId, address, bytes }, server) => reply
import { refuse } from '../../domain/refusal.js';
import { parseInput } from '../../domain/schemas/check.js';
import { documentId } from '../../domain/schemas/fields.js';
import { admitCaller } from './caller.js';
import { idFrom } from './documents.js';

// Google's front end appends the caller's address; whatever stands before it is the caller's own word.
const addressOf = (http) =>
    http.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? http.socket.remoteAddress;

export const runCall = async (definitions, { action, input, requestId, token, http, bytes }, server) => {
    const known = typeof action === 'string' && Object.hasOwn(definitions, action);
    const definition = known ? definitions[action] : refuse('not-found');
    const caller = await admitCaller(token, definition, server);
    return definition.run(
        {
            caller,
            input: parseInput(definition.input, input ?? {}),
            // The app repeats a request id when it never heard the answer, so this id makes a repeat harmless.
            newId: idFrom(caller.uid, action, parseInput(documentId, requestId)),
            address: addressOf(http),
            bytes,
        },
        server,
    );
};
