// Turns the areas into Cloud Functions. `getServer` is called on first use, since secrets are
// not there while a deploy lists the functions.
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { areas } from './areas.js';
import { runCall } from './core/call.js';
import { dataOf } from './core/documents.js';
import { toHttpsError } from './core/errors.js';
import { runUpkeep } from './core/upkeep.js';
import { serveFiles } from './files/serveFiles.js';

const USUAL = { memory: '512MiB', timeoutSeconds: 60 };
const LONG = { memory: '1GiB', timeoutSeconds: 540 };
const TRIGGERS = { created: onDocumentCreated, written: onDocumentWritten };

export const createFunctions = (getServer, shared) => {
    const callable = ({ calls, runtime }) =>
        onCall({ ...shared, ...USUAL, ...runtime }, async ({ data, auth, rawRequest }) => {
            const { action, input, requestId } = data ?? {};
            const request = { action, input, requestId, token: auth?.token, http: rawRequest };
            try {
                return await runCall(calls, request, getServer());
            } catch (error) {
                throw toHttpsError(error);
            }
        });

    const endpoint = (serve, runtime) =>
        onRequest({ ...shared, ...runtime }, (request, response) => serve(request, response, getServer()));

    const trigger = ({ on, document, run }) =>
        TRIGGERS[on]({ ...shared, ...LONG, document, retry: true }, ({ data, params }) => {
            const [before, after] = on === 'created' ? [null, data] : [data.before, data.after];
            return run({ before: dataOf(before), after: dataOf(after), params }, getServer());
        });

    const functionsOf = ([name, area]) => [
        ...(area.calls ? [[name, callable(area)]] : []),
        ...Object.entries(area.triggers ?? {}).map(([id, definition]) => [id, trigger(definition)]),
        ...Object.entries(area.endpoints ?? {}).map(([id, serve]) => [id, endpoint(serve, USUAL)]),
    ];

    return {
        ...Object.fromEntries(Object.entries(areas).flatMap(functionsOf)),
        files: endpoint(serveFiles, { ...LONG, cors: true }),
        upkeep: onSchedule({ ...shared, ...LONG, schedule: 'every 1 minutes' }, () => runUpkeep(getServer())),
    };
};
