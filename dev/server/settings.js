// The server's settings in development, where the gateways are the stand-ins.
import path from 'node:path';
import { DEV_PORTS, HOST } from './project.js';

export const DEV_SECRET = 'not-a-secret-and-only-for-development';

export const devSettings = ({ dir, standInsUrl, smtpPort, settings }) => ({
    // Sample data and tests sign in hundreds of people, often while the clock stands still.
    CODE_GAP_SECONDS: 0,
    CODES_PER_NUMBER_DAY: 1000,
    CODES_PER_ADDRESS_HOUR: 1_000_000,
    CODES_PER_HOUR: 1_000_000,
    STORAGE_PATH: path.join(dir, 'files'),
    GATEWAY_TIMEOUT_MS: 15_000,
    HASH_KEY: DEV_SECRET,
    // Two phones on one computer need no server between them.
    ICE_URLS: [],
    ICE_POLICY: 'all',
    TURN_SECRET: DEV_SECRET,
    BACK_OFFICE_URL: `http://${HOST}:${DEV_PORTS.web}/office.html`,
    SMTP_HOST: HOST,
    SMTP_PORT: smtpPort,
    SMTP_SECURITY: 'none',
    SMTP_USER: 'gongdao',
    SMTP_PASSWORD: DEV_SECRET,
    MAIL_FROM: 'Gongdao <gongdao@example.com>',
    SMS_URL: `${standInsUrl}/sms`,
    SMS_SECRET: DEV_SECRET,
    PAYOUT_URL: `${standInsUrl}/payouts`,
    PAYOUT_SECRET: DEV_SECRET,
    PAYOUTS_PER_SECOND: 100_000,
    ...settings,
});
