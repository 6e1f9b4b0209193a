import '../../dev/server/stayLocal.js';
import { test } from 'node:test';
import { expect } from 'expect';
import express from 'express';
import { listen } from '../../dev/world/http.js';
import { createPayoutGateway } from '../../functions/src/gateways/payouts.js';

// Sends one transfer to a gateway that gives these replies in turn.
const transferTo = async (t, replies, timeoutMs = 60_000) => {
    const { url, stop } = await listen(express().use((request, response) => replies.shift()(response)));
    t.after(stop);
    return createPayoutGateway(
        { url, secret: 'secret', timeoutMs, perSecond: 100 },
        { now: () => 0 },
    ).transfer({ key: 'k' });
};

const json =
    (body, status = 200) =>
    (response) =>
        response.status(status).json({ key: 'k', ...body });

const UNCERTAIN = {
    'an error status that says "failed"': json({ status: 'failed' }, 500),
    'a refused signature': json({}, 401),
    'a page from a proxy': (response) => response.send('<html>'),
    'a failure of another key': json({ status: 'failed', key: 'other' }),
    'a payment with no reference': json({ status: 'paid' }),
    'a status that the contract lacks': json({ status: 'error' }),
    'a dropped connection': (response) => response.destroy(),
};

for (const [name, reply] of Object.entries(UNCERTAIN)) {
    test(`${name} leaves a transfer pending`, async (t) =>
        expect(await transferTo(t, [reply])).toMatchObject({ status: 'pending' }));
}

test('a time-out leaves a transfer pending', async (t) =>
    expect(await transferTo(t, [() => {}], 20)).toMatchObject({ status: 'pending' }));

test('a failure is certain even when its reason is missing or new to us', async (t) => {
    for (const failure of ['RISK_9', undefined]) {
        expect(await transferTo(t, [json({ status: 'failed', failure })])).toEqual({
            status: 'failed',
            failure: 'declined',
        });
    }
});

test('a transfer that met the rate limit is sent again', async (t) =>
    expect(await transferTo(t, [json({}, 429), json({ status: 'paid', reference: 'R' })])).toEqual({
        status: 'paid',
        reference: 'R',
    }));
