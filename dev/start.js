// npm run dev: the emulators with sample data, and the app beside its panel. Ctrl-C saves the data and stops it all.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import express from 'express';
import { createServer } from 'vite';
import { panelApi } from './panel/panelApi.js';
import { makeSampleWeek } from './sample/sampleWeek.js';
import { DEV_PORTS, HOST } from './server/project.js';
import { freePort } from './world/emulators.js';
import { functionsRouter } from './world/hostFunctions.js';
import { listen } from './world/http.js';
import { startEmulatedWorld } from './world/world.js';

const UPKEEP_MS = 5000;
const DATA = path.resolve(process.env.DEV_DATA_IN ?? '.', '.dev-data');
// It holds an id, so that the pretend phones start afresh when the data does.
const SAMPLE_MADE = path.join(DATA, 'sample-made');

// The emulators save their data when they stop. Without that, the files and the provider's books match nothing.
const resuming = [SAMPLE_MADE, path.join(DATA, 'emulators')].every((part) => fs.existsSync(part));
if (!resuming) {
    fs.rmSync(DATA, { recursive: true, force: true });
}

const ports = {};
for (const [name, usual] of Object.entries(DEV_PORTS)) {
    ports[name] = await freePort(usual);
}

console.log('Starting the emulators…');
const showFaults = (text) => /"severity":"ERROR"|Error:/.test(text) && console.error(text);
const settings = { BACK_OFFICE_URL: `http://${HOST}:${ports.web}/office.html` };
const world = await startEmulatedWorld({ ports, settings, keepIn: DATA, onOutput: showFaults });
if (!resuming) {
    console.log('Making a week of sample data…');
    // The same handlers, in this process: the Functions emulator would take several times as long.
    const calls = await listen(express().use(functionsRouter(world.server)));
    await makeSampleWeek({ ...world, functionsUrl: calls.url + new URL(world.functionsUrl).pathname });
    calls.stop();
    fs.writeFileSync(SAMPLE_MADE, randomUUID());
}

const web = express().use('/panel', panelApi(world, fs.readFileSync(SAMPLE_MADE, 'utf8')));
const { url, server } = await listen(web, ports.web);
const vite = await createServer({
    configFile: 'dev/browser/vite.config.js',
    logLevel: 'error',
    server: { middlewareMode: true, hmr: { server } },
});
web.use(vite.middlewares);
console.log(`\nGongdao is running at ${url}\n`);

// The emulators run no schedules.
for (;;) {
    await pause(UPKEEP_MS);
    await world.upkeep().catch(console.error);
}
