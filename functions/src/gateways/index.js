// The clients of the gateways that the settings name.
import { createPayoutGateway } from './payouts.js';
import { createSmsGateway } from './sms.js';

export const createGateways = (settings, clock) => {
    const timeoutMs = settings.GATEWAY_TIMEOUT_MS;
    return {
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
