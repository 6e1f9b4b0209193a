// A project that holds every row. Its clients are the lite SDK's, whose requests can go side by side.
import '../../../dev/server/stayLocal.js';
import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import {
    connectFirestoreEmulator,
    doc,
    getFirestore,
    setLogLevel,
    writeBatch,
} from 'firebase/firestore/lite';
import { dropData, loadRules } from '../../../dev/world/firestoreProject.js';
import { EVERYONE, TOKENS } from './people.js';
import { rowAt, ROWS } from './rows.js';

setLogLevel('silent');

const like = (path, changes) => ({ ...rowAt(path).data, ...changes });

const OUTSIDERS = {
    'profiles/stranger': like('profiles/worker'),
    'profiles/rival': like('profiles/boss'),
    'employers/rival': like('employers/boss'),
    // Employing the same worker gives the rival nothing of the boss's.
    'crew/rival_worker': { employerId: 'rival', workerId: 'worker' },
    'profiles/unverified': like('profiles/boss', { verifyStatus: 'pending' }),
    'employers/unverified': like('employers/boss', { verifyStatus: 'pending' }),
};

// `documents` is { path: data, or null to delete }.
export const write = (db, documents) =>
    Object.entries(documents)
        .reduce(
            (batch, [path, data]) => (data ? batch.set(doc(db, path), data) : batch.delete(doc(db, path))),
            writeBatch(db),
        )
        .commit();

export const writeRow = (db, row, changes) => {
    const data = { ...row.data, ...changes };
    return write(db, { [row.path]: data, ...row.alongside?.(data) });
};

export const isAllowed = (request) =>
    request.then(
        () => true,
        (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
    );

export const startProject = async () => {
    const projectId = `demo-matrix-${randomUUID().slice(0, 8)}`;
    const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
    const connect = (mockUserToken) => {
        const db = getFirestore(initializeApp({ projectId }, randomUUID()));
        connectFirestoreEmulator(db, host, Number(port), { mockUserToken });
        return db;
    };
    // The emulator's token for going past the rules.
    const server = connect('owner');
    await loadRules(projectId);
    await write(server, {
        ...OUTSIDERS,
        ...Object.fromEntries(ROWS.filter(({ apart }) => !apart).map(({ path, data }) => [path, data])),
    });
    return {
        server,
        clients: Object.fromEntries(EVERYONE.map((name) => [name, connect(TOKENS[name])])),
        setRules: (rules) => loadRules(projectId, rules),
        stop: () => dropData(projectId),
    };
};
