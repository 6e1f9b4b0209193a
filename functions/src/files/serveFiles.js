// The one HTTPS function for files: PUT /ACTION uploads and GET /ACTION downloads. Every request
// carries the caller's ID token, so no file has a lasting public address.
import { pipeline } from 'node:stream/promises';
import { refuse } from '../../domain/refusal.js';
import { areas } from '../areas.js';
import { runCall } from '../core/call.js';
import { toHttpsError } from '../core/errors.js';

const gathered = (kind) => Object.assign({}, ...Object.values(areas).map((area) => area[kind]));

const readInput = (json = '{}') => {
    try {
        return JSON.parse(json);
    } catch {
        return refuse('invalid');
    }
};

const callOf = async (http, { auth }) => ({
    action: http.path.split('/').at(-1),
    token: await auth
        .verifyIdToken(http.get('authorization')?.replace(/^Bearer /, '') ?? '')
        .catch(() => null),
    input: readInput(http.query.input),
    requestId: http.query.requestId,
    bytes: http.rawBody ?? Buffer.alloc(0),
    http,
});

const send = async ({ type, body }, response) => {
    response.type(type).set('Content-Disposition', 'attachment');
    return body.pipe ? pipeline(body, response) : response.end(body);
};

export const serveFiles = async (request, response, server) => {
    response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
    try {
        const call = await callOf(request, server);
        if (request.method === 'PUT') {
            response.json({ result: (await runCall(gathered('uploads'), call, server)) ?? null });
        } else {
            await send(await runCall(gathered('downloads'), call, server), response);
        }
    } catch (error) {
        // A phone that loses its signal mid-download is no fault of the server's.
        if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
            const refusal = toHttpsError(error);
            response.status(refusal.httpErrorCode.status).json({ error: refusal });
        }
    }
};
