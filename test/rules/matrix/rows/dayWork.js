import { OF_BOSS, readByEmployer, WORKER } from '../people.js';

const CODE = { jobId: 'open', code: '123456789' };
const OF_WORKER = { seekerId: 'worker' };

export default [
    readByEmployer('crewCodes/open', CODE),
    {
        path: 'jobPasses/open_worker',
        data: { ...OF_BOSS, ...OF_WORKER, ...CODE },
        get: WORKER,
        lists: [[OF_WORKER, WORKER]],
    },
];
