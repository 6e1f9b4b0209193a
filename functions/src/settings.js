// The server's settings, from its environment. A missing or malformed one is named at start-up.
import * as v from 'valibot';
import { CODE } from '../domain/identity/code.js';

const secret = v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters'));
const given = v.pipe(v.string(), v.minLength(1));
const httpsUrl = v.pipe(
    v.string(),
    v.trim(),
    v.check((url) => url.startsWith('https://') && URL.canParse(url), 'must be an https:// address'),
);
const number = (usual, ...checks) =>
    v.optional(v.pipe(v.unknown(), v.transform(Number), v.finite('must be a number'), ...checks), usual);
const limit = (usual) => number(usual, v.minValue(0, 'must be zero or more'));
const iceUrls = v.pipe(
    v.string(),
    v.transform((list) => list.split(',').map((url) => url.trim())),
    v.array(
        v.pipe(v.string(), v.regex(/^(stun|turn)s?:[^\s/]+$/, 'must list addresses such as turn:HOST:3478')),
    ),
);

const PLAIN = {
    CODE_GAP_SECONDS: limit(CODE.gapSeconds),
    CODES_PER_NUMBER_DAY: limit(CODE.perDay),
    CODES_PER_ADDRESS_HOUR: limit(600),
    CODES_PER_HOUR: limit(20_000),
    ICE_URLS: iceUrls,
    ICE_POLICY: v.optional(v.picklist(['all', 'relay'], 'must be all or relay'), 'all'),
    STORAGE_PATH: v.pipe(v.string(), v.startsWith('/', 'must be an absolute path')),
    BACK_OFFICE_URL: httpsUrl,
    SMTP_HOST: given,
    SMTP_PORT: number(465, v.minValue(1, 'must be a port'), v.maxValue(65_535, 'must be a port')),
    SMTP_SECURITY: v.optional(v.picklist(['tls', 'starttls'], 'must be tls or starttls'), 'tls'),
    SMTP_USER: given,
    MAIL_FROM: given,
    SMS_URL: httpsUrl,
    PAYOUT_URL: httpsUrl,
    PAYOUTS_PER_SECOND: number(50, v.minValue(1, 'must be 1 or more')),
    GATEWAY_TIMEOUT_MS: number(15_000, v.gtValue(0, 'must be above zero')),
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
    const schema = v.object({ ...PLAIN, ...SECRETS });
    const { output, issues } = v.safeParse(schema, environment, { abortPipeEarly: true });
    if (issues) {
        const faults = issues.map(({ path: [{ key: name }], message }) =>
            environment[name] ? `${name} ${message}` : `${name} is missing`,
        );
        throw new Error(`Check the server's settings (docs/deploying.md): ${faults.join('; ')}.`);
    }
    return output;
};
