// The SMS gateway's client. Chinese carriers send approved templates only, so a text is a
// template's name and its values. A `key` makes a repeat harmless.
import { refuse } from '../../domain/refusal.js';
import { postSigned } from './signing.js';

export const createSmsGateway = (gateway, clock) => ({
    async send({ key, phone, template, language, params }) {
        const text = { key, phone, template, language, params };
        const response = await postSigned(gateway, 'send', text, clock.now()).catch(() => null);
        if (!response || response.status >= 300) {
            refuse('sms-failed');
        }
    },
});
