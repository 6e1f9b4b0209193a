// One local server that stands in for a deployer's gateways.
import express from 'express';
import { keepingRawBody, listen } from '../world/http.js';
import { createSettableClock } from './clock.js';
import { createPayoutStandIn } from './payouts.js';
import { createSmsStandIn } from './sms.js';

export const startStandIns = async ({ dir, functionsUrl }) => {
    const context = { dir, functionsUrl, clock: createSettableClock(dir) };
    const gateways = {
        sms: createSmsStandIn(context),
        payouts: createPayoutStandIn(context),
    };
    const app = express().use(express.json(keepingRawBody));
    for (const [name, { router }] of Object.entries(gateways)) {
        app.use(`/${name}`, router);
    }
    return { gateways, ...(await listen(app)) };
};
