// The clients of the gateways that the settings name.
import { createSmsGateway } from './sms.js';

export const createGateways = (settings, clock) => {
    const timeoutMs = settings.GATEWAY_TIMEOUT_MS;
    return {
        sms: createSmsGateway({ url: settings.SMS_URL, secret: settings.SMS_SECRET, timeoutMs }, clock),
    };
};
