// Who knocks. Every document of the matrix belongs to `boss`, to `worker` or to both.
export const BOSS = ['boss'];
export const WORKER = ['worker'];
export const PARTIES = ['boss', 'worker'];

// Each name's token. An old one is from before its owner was signed out everywhere.
export const TOKENS = {
    ...Object.fromEntries(
        [...PARTIES, 'stranger', 'unverified', 'rival'].map((sub) => [sub, { sub, sessionEpoch: 1 }]),
    ),
    ...Object.fromEntries(PARTIES.map((sub) => [`${sub}’s old token`, { sub, sessionEpoch: 0 }])),
    operator: { sub: 'operator', operator: true },
};

export const SIGNED_IN = Object.keys(TOKENS);

export const EVERYONE = [...SIGNED_IN, 'signed out'];

export const OF_BOSS = { employerId: 'boss' };
export const OF_BOTH = { employerId: 'boss', workerId: 'worker' };

// Rows of the usual kinds, which no client writes.
export const readByNobody = (path) => ({ path, data: { ...OF_BOTH, seekerId: 'worker', uid: 'worker' } });

export const readByEmployer = (path, fields) => ({
    path,
    data: { ...OF_BOSS, ...fields },
    get: BOSS,
    lists: [[OF_BOSS, BOSS]],
});

export const readByParties = (path, fields, workerField = 'workerId') => ({
    path,
    data: { ...OF_BOSS, [workerField]: 'worker', ...fields },
    get: PARTIES,
    lists: [
        [OF_BOSS, BOSS],
        [{ [workerField]: 'worker' }, WORKER],
    ],
});
