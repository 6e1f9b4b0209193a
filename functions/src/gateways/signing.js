// Requests between the server and a gateway are signed with their shared secret, in both directions.
import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE_MS } from '../../domain/dates.js';

const FRESH_MS = 5 * MINUTE_MS;

const signatureOf = (secret, sentAt, action, body) =>
    createHmac('sha256', secret).update(`${sentAt}\n${action}\n`).update(body).digest();

export const postSigned = ({ url, secret, timeoutMs }, action, payload, now) => {
    const body = JSON.stringify(payload);
    return fetch(`${url.replace(/\/$/, '')}/${action}`, {
        method: 'POST',
        body,
        headers: {
            'Content-Type': 'application/json',
            'X-Gongdao-Time': String(now),
            'X-Gongdao-Signature': signatureOf(secret, now, action, body).toString('hex'),
        },
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
    });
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
