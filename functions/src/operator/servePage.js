// Serves the back office's page, which `npm run backoffice` builds. It holds no data of its own.
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('../../dist/backoffice', import.meta.url));

const POLICY = [
    "default-src 'none'",
    "script-src 'self'",
    // react-native-web writes its style sheet at run time.
    "style-src 'self' 'unsafe-inline'",
    "font-src 'self'",
    "img-src 'self' data:",
    "connect-src 'self' https://identitytoolkit.googleapis.com https://securetoken.googleapis.com",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
].join('; ');

export const servePage = (request, response) => {
    // An asset's name carries a hash of its content.
    const asset = /\/assets\/[\w.-]+$/.exec(request.path)?.[0];
    const headers = {
        'Cache-Control': asset ? 'public, max-age=31536000, immutable' : 'no-store',
        'Content-Security-Policy': POLICY,
        'Referrer-Policy': 'strict-origin',
        'X-Content-Type-Options': 'nosniff',
        'X-Robots-Tag': 'noindex',
    };
    response.sendFile(asset ?? 'index.html', { root, headers, cacheControl: false }, (error) => {
        if (error && !response.headersSent) {
            response.sendStatus(404);
        }
    });
};
