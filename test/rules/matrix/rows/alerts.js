import { WORKER } from '../people.js';

export default [
    {
        path: 'profiles/worker/alerts/a',
        data: { kind: 'wages-paid', params: {}, createdAt: 1, read: false, smsDueAt: 2 },
        get: WORKER,
        missing: WORKER,
        lists: [[{}, WORKER]],
        writer: 'worker',
        edits: { read: true },
        whileSuspended: ['read'],
    },
];
