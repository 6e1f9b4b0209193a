// The clients of the gateways that the settings name.
import { createMailGateway } from './mail.js';
import { createPayoutGateway } from './payouts.js';
import { createSmsGateway } from './sms.js';

export const createGateways = (settings, clock) => {
    const timeoutMs = settings.GATEWAY_TIMEOUT_MS;
    return {
        mail: createMailGateway({
            host: settings.SMTP_HOST,
            port: settings.SMTP_PORT,
            security: settings.SMTP_SECURITY,
            user: settings.SMTP_USER,
            password: settings.SMTP_PASSWORD,
            from: settings.MAIL_FROM,
            timeoutMs,
        }),
        payouts: createPayoutGateway(
            {
                url: settings.PAYOUT_URL,
                secret: settings.PAYOUT_SECRET,
                perSecond: settings.PAYOUTS_PER_SECOND,
                timeoutMs,
            },
            clock,
        ),
        sms: createSmsGateway({ url: settings.SMS_URL, secret: settings.SMS_SECRET, timeoutMs }, clock),
    };
};
