// A coturn of the test's own, which listens and relays on loopback alone.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { HOST } from '../../../dev/server/project.js';
import { freePort } from '../../../dev/world/emulators.js';
import { eventually } from '../../support/outcomes.js';

export const hasCoturn = spawnSync('which', ['turnserver']).status === 0;

const configurationOf = ({ dir, port, secret }) => `
listening-ip=${HOST}
listening-port=${port}
relay-ip=${HOST}
relay-threads=1
allow-loopback-peers
denied-peer-ip=0.0.0.0-255.255.255.255
allowed-peer-ip=${HOST}
no-multicast-peers
no-cli
no-tls
no-dtls
no-tcp-relay
no-rfc5780
realm=gongdao.test
use-auth-secret
static-auth-secret=${secret}
userdb=${dir}/users
pidfile=${dir}/pid
log-file=stdout
`;

const knockOn = async (port) => {
    const socket = net.connect(port, HOST);
    await once(socket, 'connect');
    socket.destroy();
};

export const startRelay = async (secret) => {
    const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'gongdao-relay-'));
    const port = await freePort();
    const file = path.join(dir, 'turnserver.conf');
    fs.writeFileSync(file, configurationOf({ dir, port, secret }));
    const coturn = spawn('turnserver', ['-c', file], { stdio: 'ignore' });
    const ended = once(coturn, 'exit');
    const stop = async () => {
        coturn.kill('SIGKILL');
        await ended;
        fs.rmSync(dir, { recursive: true });
    };
    await eventually(() => knockOn(port)).catch(async (error) => {
        await stop();
        throw error;
    });
    return { url: `turn:${HOST}:${port}`, stop };
};
