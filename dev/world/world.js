// A world is one Gongdao server with its own data, files, clock and stand-ins.
import '../server/stayLocal.js';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import express from 'express';
import { areas } from '../../functions/src/areas.js';
import { runUpkeep } from '../../functions/src/core/upkeep.js';
import { VOLUME_MARK } from '../../functions/src/files/fileStore.js';
import { createDevServer } from '../server/devServer.js';
import { HOST, PROJECT_ID, REGION } from '../server/project.js';
import { startStandIns } from '../standins/index.js';
import { freePort, startEmulators } from './emulators.js';
import { dropData, loadRules } from './firestoreProject.js';
import { functionsRouter } from './hostFunctions.js';
import { hostTriggers } from './hostTriggers.js';
import { listen } from './http.js';

const portOf = (address) => Number(address.split(':').at(-1));

const prepare = async ({ projectId, functionsPort, keepIn, settings }) => {
    const dir = keepIn ?? fs.mkdtempSync(path.join(os.tmpdir(), 'gongdao-'));
    fs.mkdirSync(path.join(dir, 'files'), { recursive: true });
    fs.writeFileSync(path.join(dir, 'files', VOLUME_MARK), '');
    const functionsUrl = `http://${HOST}:${functionsPort}/${projectId}/${REGION}`;
    const standIns = await startStandIns({ dir, functionsUrl });
    const config = { projectId, dir, standInsUrl: standIns.url, smtpPort: standIns.smtpPort, settings };

    const cleanUps = [];
    const assemble = (server, stopFunctions) => ({
        ...standIns.gateways,
        config,
        server,
        db: server.db,
        clock: server.clock,
        functionsUrl,
        // What a client needs in order to connect.
        address: {
            projectId,
            host: HOST,
            authPort: portOf(process.env.FIREBASE_AUTH_EMULATOR_HOST),
            firestorePort: portOf(process.env.FIRESTORE_EMULATOR_HOST),
            functionsPort,
        },
        upkeep: () => runUpkeep(server),
        onStop: (cleanUp) => cleanUps.push(cleanUp),
        stop: () =>
            stopFunctions().finally(async () => {
                await Promise.all(cleanUps.map((cleanUp) => cleanUp()));
                standIns.stop();
                await server.db.terminate();
                if (!keepIn) {
                    fs.rmSync(dir, { recursive: true, force: true });
                }
            }),
    });
    return { config, assemble };
};

// An empty world, in this process, on Auth and Firestore emulators that are running already.
// With `triggers: false`, triggers run only when the caller runs them.
// With `dropsData: false`, its data stays in the emulator after it stops.
export const startWorld = async ({ settings, triggers = true, dropsData = true } = {}) => {
    const app = express();
    const http = await listen(app);
    const projectId = `${PROJECT_ID}-${randomBytes(4).toString('hex')}`;
    const { config, assemble } = await prepare({ projectId, functionsPort: http.port, settings });
    const server = createDevServer(config);
    const hosted = await hostTriggers(server, triggers ? areas : {});
    app.use(functionsRouter(server));
    const world = assemble(server, () => hosted.stop().finally(http.stop));
    await loadRules(projectId);
    world.onStop(() => dropsData && dropData(projectId));
    return { ...world, triggersDone: hosted.done };
};

// A world on emulators of its own, the Functions emulator among them.
export const startEmulatedWorld = async ({ ports = {}, keepIn, settings, onOutput } = {}) => {
    const functionsPort = ports.functions ?? (await freePort());
    const { config, assemble } = await prepare({ projectId: PROJECT_ID, functionsPort, keepIn, settings });
    const emulators = await startEmulators({
        ports: { ...ports, functions: functionsPort },
        keepIn: keepIn && path.join(keepIn, 'emulators'),
        environment: { GONGDAO_WORLD: JSON.stringify(config) },
        onOutput,
    });
    return assemble(createDevServer(config), emulators.stop);
};
