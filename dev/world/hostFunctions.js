// Mounts the server's own handlers in this process. The Functions emulator starts a process for
// each function and each concurrent request, which is too heavy for race tests and benchmarks.
import '../server/stayLocal.js';
import express from 'express';
import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { PROJECT_ID, REGION } from '../server/project.js';
import { keepingRawBody } from './http.js';

// The callable wrapper checks tokens with the default app.
initializeApp({ projectId: PROJECT_ID });

export const functionsRouter = (server) => {
    const router = express.Router();
    router.use(express.json(keepingRawBody), express.raw({ ...keepingRawBody, type: () => true }));
    const { upkeep, ...functions } = createFunctions(() => server, { region: REGION });
    for (const [name, handler] of Object.entries(functions)) {
        router.use(`/:project/${REGION}/gongdao-${name}`, (request, response) => handler(request, response));
    }
    return router;
};
