import { OF_BOSS, readByNobody, readByParties, WORKER } from '../people.js';

export default [
    readByParties('disputes/a', { status: 'open', statements: [], outcome: null }),
    {
        path: 'disputes/report',
        data: { employerId: null, workerId: 'worker', sides: { employer: 'boss', seeker: 'worker' } },
        get: WORKER,
        lists: [[{ 'sides.employer': OF_BOSS.employerId }, []]],
    },
    ...['disputes/report/evidence/copy', 'operators/operator', 'auditLog/a'].map(readByNobody),
];
