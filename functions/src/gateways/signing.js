// Requests between the server and a gateway are signed with their shared secret, in both directions.
import { createHmac, timingSafeEqual } from 'node:crypto';
import { Pool } from 'undici';
import { MINUTE_MS } from '../../domain/dates.js';

const FRESH_MS = 5 * MINUTE_MS;

// Not undici's Agent, which under load can fall to opening a connection for each request (nodejs/undici#5022).
const pools = new Map();
const poolFor = (origin) => pools.get(origin) ?? pools.set(origin, new Pool(origin)).get(origin);

const signatureOf = (secret, sentAt, action, body) =>
    createHmac('sha256', secret).update(`${sentAt}\n${action}\n`).update(body).digest();

// Resolves to the reply's { status, text }, and follows no redirect. A run makes thousands of these, and
// `fetch` takes several times the processor time for each.
export const postSigned = async ({ url, secret, timeoutMs }, action, payload, now) => {
    const body = JSON.stringify(payload);
    const { origin, pathname, search } = new URL(`${url.replace(/\/$/, '')}/${action}`);
    const reply = await poolFor(origin).request({
        path: pathname + search,
        method: 'POST',
        body,
        headers: {
            'Content-Type': 'application/json',
            'X-Gongdao-Time': String(now),
            'X-Gongdao-Signature': signatureOf(secret, now, action, body).toString('hex'),
        },
        headersTimeout: timeoutMs,
        bodyTimeout: timeoutMs,
    });
    return { status: reply.statusCode, text: await reply.body.text() };
};

export const isSigned = (request, secret, now) => {
    const sentAt = Number(request.get('X-Gongdao-Time'));
    const given = Buffer.from(request.get('X-Gongdao-Signature') ?? '', 'hex');
    const expected = signatureOf(secret, sentAt, request.path.split('/').at(-1), request.rawBody ?? '');
    return (
        Math.abs(now - sentAt) <= FRESH_MS &&
        given.length === expected.length &&
        timingSafeEqual(given, expected)
    );
};
