// The peer connection's configuration, for a party to an open interview. TURN credentials are in
// coturn's shared-secret form: the name carries their expiry, and the password is its HMAC.
import { createHmac } from 'node:crypto';
import { HOUR_MS } from '../../domain/dates.js';
import { interviewSchema } from '../../domain/schemas/talk.js';
import { checkStillOpen } from '../../domain/talk/interviews.js';
import { interviewRef, readAsParty } from './records.js';

const CREDENTIALS_LAST_MS = HOUR_MS;

export const iceServers = {
    who: 'member',
    input: interviewSchema,
    async run({ input, caller }, server) {
        const { db, clock, settings } = server;
        checkStillOpen(await readAsParty(db, interviewRef(input.interviewId, server), caller), clock.now());
        const username = `${Math.floor((clock.now() + CREDENTIALS_LAST_MS) / 1000)}:${caller.uid}`;
        const credential = createHmac('sha1', settings.TURN_SECRET).update(username).digest('base64');
        return {
            iceServers: settings.ICE_URLS.map((urls) =>
                urls.startsWith('turn') ? { urls, username, credential } : { urls },
            ),
            iceTransportPolicy: settings.ICE_POLICY,
        };
    },
};
