// Mail, by SMTP. It is plain text, so a company's name cannot become markup.
import { error as logError } from 'firebase-functions/logger';
import { refuse } from '../../domain/refusal.js';

export const createMailGateway = ({ host, port, security, user, password, from, timeoutMs }) => ({
    async send({ to, subject, text }) {
        // Loaded on first use, to keep it out of every other function's cold start.
        const { createTransport } = await import('nodemailer');
        const transport = createTransport({
            host,
            port,
            secure: security === 'tls',
            requireTLS: security === 'starttls',
            auth: { user, pass: password },
            connectionTimeout: timeoutMs,
            greetingTimeout: timeoutMs,
            socketTimeout: timeoutMs,
        });
        await transport.sendMail({ from, to, subject, text }).catch(({ message }) => {
            logError('A mail was not sent.', { cause: message });
            refuse('mail-failed');
        });
    },
});
