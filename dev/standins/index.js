// Local servers that stand in for a deployer's gateways.
import express from 'express';
import { keepingRawBody, listen } from '../world/http.js';
import { createSettableClock } from './clock.js';
import { startMailStandIn } from './mail.js';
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
    const [http, smtp] = await Promise.all([listen(app), startMailStandIn()]);
    return {
        gateways: { ...gateways, mail: smtp.mail },
        url: http.url,
        smtpPort: smtp.port,
        stop: () => [http, smtp].forEach(({ stop }) => stop()),
    };
};
