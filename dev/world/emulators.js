// Starts the Firebase emulators on loopback, and points this process and its children at them.
import '../server/stayLocal.js';
import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { HOST, PROJECT_ID } from '../server/project.js';

const ROOT = path.resolve(import.meta.dirname, '../..');

// Below the range that the system gives to outgoing connections, which could take a port before the CLI binds it,
// and above 10080, which browsers refuse.
export const freePort = (...wanted) =>
    getPort({
        host: HOST,
        port: [...wanted, ...Array.from({ length: 20 }, () => randomInt(10_100, 32_000))],
    });

const writeConfig = async (file, ports) => {
    const config = JSON.parse(fs.readFileSync(path.join(ROOT, 'firebase.dev.json')));
    for (const name of ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks']) {
        config.emulators[name] = { host: HOST, port: ports[name] ?? (await freePort()) };
    }
    config.emulators.firestore.websocketPort = await freePort();
    fs.writeFileSync(file, JSON.stringify(config));
    return config.emulators;
};

// Keeps the CLI off the network, and apart from any other copy that is running.
const privateEnvironment = (home, longRun) => {
    fs.mkdirSync(path.join(home, 'configstore'));
    const preferences = JSON.stringify({ motd: { fetched: Date.now() } });
    fs.writeFileSync(path.join(home, 'configstore/firebase-tools.json'), preferences);
    return {
        XDG_CONFIG_HOME: home,
        TMPDIR: home,
        // In a short run, Java's optimising compiler takes more time than it saves.
        JAVA_TOOL_OPTIONS: `-XX:TieredStopAtLevel=${longRun ? 4 : 1} ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,
        NO_UPDATE_NOTIFIER: '1',
        npm_config_offline: 'true',
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    };
};

const untilReady = (cli, onOutput) =>
    new Promise((resolve, reject) => {
        let output = '';
        for (const stream of [cli.stdout, cli.stderr]) {
            stream.setEncoding('utf8').on('data', (text) => {
                onOutput?.(text);
                output = (output + text).slice(-4000);
                if (output.includes('Failed to load function definition')) {
                    reject(new Error(output));
                } else if (output.includes('All emulators ready')) {
                    resolve();
                }
            });
        }
        cli.on('error', () => reject(new Error('The Firebase CLI is not on PATH; see the README.')));
        cli.on('exit', () => reject(new Error(`The emulators did not start:\n${output}`)));
    });

// The Functions emulator starts too when `ports.functions` is given. `keepIn` is a folder for the data.
export const startEmulators = async ({ ports = {}, keepIn, longRun, environment, onOutput } = {}) => {
    const home = fs.mkdtempSync(path.join(os.tmpdir(), 'emulators-'));
    const configFile = path.join(ROOT, `.${path.basename(home)}.json`);
    const { auth, firestore } = await writeConfig(configFile, ports);
    const cli = spawn(
        'firebase',
        [
            ...['emulators:start', '--project', PROJECT_ID, '--config', configFile],
            ...['--only', ports.functions ? 'auth,firestore,functions' : 'auth,firestore'],
            ...(keepIn ? ['--export-on-exit', keepIn] : []),
            ...(keepIn && fs.existsSync(keepIn) ? ['--import', keepIn] : []),
        ],
        // Detached, so that Ctrl-C reaches it once, from us: a second signal would cut its export short.
        {
            cwd: home,
            detached: true,
            env: { ...process.env, ...privateEnvironment(home, longRun), ...environment },
        },
    );
    const closed = new Promise((resolve) => cli.on('close', resolve));
    const interrupt = () => {
        fs.rmSync(configFile, { force: true });
        return cli.killed || cli.kill('SIGINT');
    };
    const { FIREBASE_AUTH_EMULATOR_HOST = '', FIRESTORE_EMULATOR_HOST = '' } = process.env;
    const stop = async () => {
        interrupt();
        await closed;
        Object.assign(process.env, { FIREBASE_AUTH_EMULATOR_HOST, FIRESTORE_EMULATOR_HOST });
        fs.rmSync(home, { recursive: true, force: true });
    };
    process.once('exit', interrupt);
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.on(signal, () => stop().then(() => process.exit(128 + os.constants.signals[signal])));
    }

    await untilReady(cli, onOutput);
    process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${auth.port}`;
    process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${firestore.port}`;
    return { stop };
};

// Emulators that the environment names, as under `firebase emulators:exec`, are used as they are.
export const withEmulators = async (work) => {
    if (process.env.FIRESTORE_EMULATOR_HOST && process.env.FIREBASE_AUTH_EMULATOR_HOST) {
        return work();
    }
    const emulators = await startEmulators({ longRun: true });
    try {
        return await work();
    } finally {
        await emulators.stop();
    }
};
