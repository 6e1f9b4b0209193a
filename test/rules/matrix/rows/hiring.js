import { serverTimestamp } from 'firebase/firestore/lite';
import { USUAL_JOB } from '../../../../dev/actors/hiring.js';
import { BOSS, OF_BOSS, readByNobody, readByParties, SIGNED_IN } from '../people.js';

const IN_FEED = { status: 'open', takenDown: false, unlisted: false };

const job = (id, fields, row) => ({
    path: `jobs/${id}`,
    data: {
        ...USUAL_JOB,
        ...OF_BOSS,
        ...IN_FEED,
        companyName: '宏达建筑',
        firstDate: null,
        lastDate: null,
        hiredCount: 0,
        offeredCount: 0,
        createdAt: serverTimestamp(),
        ...fields,
    },
    get: BOSS,
    missing: SIGNED_IN,
    writer: 'boss',
    ...row,
});

export default [
    job(
        'open',
        {},
        {
            get: SIGNED_IN,
            lists: [
                [IN_FEED, SIGNED_IN],
                [OF_BOSS, BOSS],
                ...[{ status: 'draft' }, { takenDown: true }, { unlisted: true }].map((hidden) => [
                    { ...IN_FEED, ...hidden },
                    [],
                ]),
            ],
            verified: true,
            create: true,
            forgeries: [
                { hiredCount: 1 },
                { offeredCount: 1 },
                { freedFrom: [] },
                { takenDown: true },
                { takedownReason: '' },
                { titleTerms: [] },
                { createdAt: new Date(0) },
                { companyName: '富士康' },
            ],
            edits: { title: '夜班分拣员', status: 'closed' },
            alsoOwn: Object.keys(USUAL_JOB),
        },
    ),
    job(
        'draft',
        { status: 'draft' },
        { create: true, delete: true, edits: { status: 'open' }, alsoOwn: Object.keys(USUAL_JOB) },
    ),
    job('down', { status: 'closed', takenDown: true, takedownReason: '收押金', titleTerms: [] }),
    readByParties(
        'applications/open_worker',
        { jobId: 'open', status: 'applied', vacancy: 'open', contractId: null },
        'seekerId',
    ),
    ...['jobInvitations/open_worker', 'profiles/worker/counters/matchAlerts', 'matchRuns/a'].map(
        readByNobody,
    ),
];
