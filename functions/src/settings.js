// The server's settings, from its environment. A missing or malformed one is named at start-up.
import * as z from 'zod/mini';
import { CODE } from '../domain/identity/code.js';

const secret = z.string().check(z.minLength(32, 'must have at least 32 characters'));
const given = z.string().check(z.minLength(1));
const httpsUrl = z.url({ protocol: /^https$/, error: 'must be an https:// address' });
const limit = (usual) => z._default(z.coerce.number().check(z.gte(0, 'must be zero or more')), usual);
const iceUrls = z.pipe(
    z.pipe(
        z.string(),
        z.transform((list) => list.split(',').map((url) => url.trim())),
    ),
    z.array(
        z.string().check(z.regex(/^(stun|turn)s?:[^\s/]+$/, 'must list addresses such as turn:HOST:3478')),
    ),
);

const PLAIN = {
    CODE_GAP_SECONDS: limit(CODE.gapSeconds),
    CODES_PER_NUMBER_DAY: limit(CODE.perDay),
    CODES_PER_ADDRESS_HOUR: limit(600),
    CODES_PER_HOUR: limit(20_000),
    ICE_URLS: iceUrls,
    ICE_POLICY: z._default(z.enum(['all', 'relay'], 'must be all or relay'), 'all'),
    STORAGE_PATH: z.string().check(z.startsWith('/', 'must be an absolute path')),
    BACK_OFFICE_URL: httpsUrl,
    SMTP_HOST: given,
    SMTP_PORT: z._default(
        z.coerce.number().check(z.gte(1, 'must be a port'), z.lte(65_535, 'must be a port')),
        465,
    ),
    SMTP_SECURITY: z._default(z.enum(['tls', 'starttls'], 'must be tls or starttls'), 'tls'),
    SMTP_USER: given,
    MAIL_FROM: given,
    SMS_URL: httpsUrl,
    PAYOUT_URL: httpsUrl,
    PAYOUTS_PER_SECOND: z._default(z.coerce.number().check(z.gte(1, 'must be 1 or more')), 50),
    GATEWAY_TIMEOUT_MS: z._default(z.coerce.number().check(z.positive('must be above zero')), 15_000),
};

const SECRETS = {
    HASH_KEY: secret,
    TURN_SECRET: secret,
    SMTP_PASSWORD: given,
    SMS_SECRET: secret,
    PAYOUT_SECRET: secret,
};

export const SECRET_NAMES = Object.keys(SECRETS);

export const readSettings = (environment) => {
    const { data, error } = z.object({ ...PLAIN, ...SECRETS }).safeParse({ ...environment });
    if (error) {
        const faults = error.issues.map(({ path: [name], message }) =>
            environment[name] ? `${name} ${message}` : `${name} is missing`,
        );
        throw new Error(`Check the server's settings (docs/deploying.md): ${faults.join('; ')}.`);
    }
    return data;
};
