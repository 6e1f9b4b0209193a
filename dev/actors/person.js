// Someone who uses a world through the same calls and rules as the app. Sample data, scenarios,
// tests and benchmarks are all made by such people.
import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import pRetry from 'p-retry';
import { Refusal } from '../../functions/domain/refusal.js';
import { followSignal } from '../../src/services/backend.service.js';
import { fileAddress } from '../../src/services/files.service.js';
import { createEmulatorBackend } from '../emulatorBackend.js';

// The SDK logs each write that the rules deny, which tests do on purpose.
setLogLevel('silent');

const postJson = (url, body, headers) =>
    fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...headers },
        body: JSON.stringify(body),
    });

const resultOf = async (response, what) => {
    const { result, error } = await response.json();
    if (error?.details) {
        const { reason, ...details } = error.details;
        throw Object.assign(new Refusal(reason, details), {
            message: `${what}: ${JSON.stringify(error.details)}`,
        });
    }
    return error ? Promise.reject(new Error(`${what}: ${error.message}`)) : result;
};

// The emulator can garble a gRPC stream when a read starts during a commit. The SDK then calls itself
// offline, and would wait a minute to reconnect.
const reconnecting = (backend) => ({
    retries: 3,
    minTimeout: 0,
    async shouldRetry({ reason }) {
        if (reason === 'unreachable') {
            await followSignal(backend, false);
            await followSignal(backend, true);
        }
        return reason === 'unreachable';
    },
});

// Without an ID token, someone who has not signed in.
export const callerIn = (world, idToken) => {
    const signed = idToken ? { Authorization: `Bearer ${idToken}` } : {};
    return {
        // call('attendance.punch', input)
        async call(name, input, { requestId = randomUUID(), headers } = {}) {
            const [area, action] = name.split('.');
            const data = { action, input, requestId };
            return resultOf(
                await postJson(`${world.functionsUrl}/gongdao-${area}`, { data }, { ...signed, ...headers }),
                name,
            );
        },
        async upload(action, input, body, { requestId = randomUUID() } = {}) {
            const headers = { ...signed, 'Content-Type': 'application/octet-stream' };
            return resultOf(
                await fetch(fileAddress(world, action, input, requestId), { method: 'PUT', headers, body }),
                action,
            );
        },
        async download(action, input) {
            const response = await fetch(fileAddress(world, action, input, randomUUID()), {
                headers: signed,
            });
            return response.ok ? Buffer.from(await response.arrayBuffer()) : resultOf(response, action);
        },
    };
};

export const personWithToken = async (world, customToken) => {
    const { host, authPort } = world.address;
    const signIn = `http://${host}:${authPort}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`;
    const { idToken } = await (
        await postJson(signIn, { token: customToken, returnSecureToken: true })
    ).json();
    const uid = JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url')).sub;

    // The client SDK is heavy, so it starts only for those who read or write Firestore themselves.
    let connecting;
    const connect = async () => {
        const backend = createEmulatorBackend(world.address, {
            name: randomUUID(),
            persistence: inMemoryPersistence,
        });
        world.onStop(() => deleteApp(backend.auth.app));
        await signInWithCustomToken(backend.auth, customToken);
        return backend;
    };
    const backend = () => (connecting ??= connect());

    return {
        ...callerIn(world, idToken),
        uid,
        customToken,
        idToken,
        backend,
        // Runs one of the app's own services, as a button would.
        act: async (service, input) =>
            service(input, { backend: await backend(), uid, requestId: randomUUID() }),
        // Reads one of the app's own sources, as a screen would.
        async read(source, { limit = 200 } = {}) {
            const reader = { backend: await backend(), limit };
            return pRetry(() => (source.load ?? source.readOnce)(reader), reconnecting(reader.backend));
        },
    };
};
