import { BOSS, OF_BOSS, readByNobody } from '../people.js';

export default [
    { path: 'wagesDue/boss', data: { ...OF_BOSS, paydays: [], resumeAt: 1 }, get: BOSS, missing: BOSS },
    ...['payGatherings/boss', 'holdReturns/a'].map(readByNobody),
];
