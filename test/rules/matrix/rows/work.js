import { newCrewRecord } from '../../../../functions/domain/crew.js';
import { OF_BOSS, OF_BOTH, PARTIES, readByNobody, readByParties } from '../people.js';

const CIRCLE = { name: '宝安工地', lat: 22.5, lng: 113.9, radiusM: 100 };

const KEPT_BY_BOSS = { get: PARTIES, writer: 'boss', verified: true, create: true };

export default [
    readByNobody('contractTemplates/a'),
    readByParties('contracts/a', {
        status: 'sent',
        values: {},
        text: '合同',
        docHash: 'a',
        workerSignatureUrl: null,
        signedAt: null,
        lapsesAt: 1,
    }),
    readByParties('employments/a', { wageFen: 1, payType: 'daily', endDate: '2027-03-01', active: true }),
    {
        ...KEPT_BY_BOSS,
        path: 'sites/a',
        data: { ...OF_BOSS, ...CIRCLE, archived: false },
        lists: [[OF_BOSS, PARTIES]],
        edits: { name: '前海工地', lat: 22.6, lng: 114, radiusM: 50, archived: true },
        alongside: ({ name, lat, lng, radiusM, archived }) => ({
            'siteLists/boss': { sites: archived ? {} : { a: { name, lat, lng, radiusM } }, changedId: 'a' },
        }),
    },
    {
        ...KEPT_BY_BOSS,
        path: 'siteLists/boss',
        data: { sites: { a: CIRCLE }, changedId: 'a' },
        missing: PARTIES,
        edits: { sites: { a: { ...CIRCLE, radiusM: 50 } } },
        alongside: ({ sites }) => ({ 'sites/a': { ...OF_BOSS, ...sites.a, archived: false } }),
    },
    readByParties(
        'crew/boss_worker',
        newCrewRecord({ ...OF_BOTH, workerName: '王建国', companyName: '宏达建筑' }),
    ),
    {
        ...readByParties('timesheets/boss_worker_2027-03', {
            shifts: [],
            tallies: [],
            requests: [],
            reviewAt: null,
        }),
        missing: PARTIES,
    },
    readByParties('attendance/a', { type: 'in', at: 1, lat: 22.5, lng: 113.9, status: 'suspect' }),
];
