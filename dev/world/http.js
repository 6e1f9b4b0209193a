// Serves an Express app on loopback.
import { once } from 'node:events';
import { HOST } from '../server/project.js';

// Cloud Functions keeps a request's bytes as `rawBody`, and takes at most 32 MB.
export const keepingRawBody = {
    limit: '32mb',
    verify: (request, response, bytes) => {
        request.rawBody = bytes;
    },
};

export const listen = async (app, port = 0) => {
    const server = app.listen(port, HOST);
    // Closing idle connections would race with a busy client that reuses one.
    server.keepAliveTimeout = 0;
    await once(server, 'listening');
    return {
        server,
        port: server.address().port,
        url: `http://${HOST}:${server.address().port}`,
        stop: () => {
            server.close();
            server.closeAllConnections();
        },
    };
};
