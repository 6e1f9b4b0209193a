import { BOSS, OF_BOTH, readByEmployer, readByNobody, readByParties, SIGNED_IN } from '../people.js';

const PAY = { grossFen: 3, advanceDeductFen: 1, otherDeductFen: 1, netFen: 1 };

const underEmployer = (path, fields) => ({
    path: `employers/boss/${path}`,
    data: { ...OF_BOTH, ...fields },
    get: BOSS,
    missing: BOSS,
    lists: [[{}, BOSS]],
});

export default [
    { ...readByEmployer('payrollRuns/a', { status: 'draft', totalFen: 1, revision: 1 }), missing: SIGNED_IN },
    underEmployer('drafts/a/lines/worker', PAY),
    underEmployer('ledger/a', { kind: 'top-up', amountFen: 1 }),
    readByEmployer('topUps/a', { status: 'pending', amountFen: 1 }),
    readByParties('payslips/a', { ...PAY, payoutStatus: 'failed', payoutRef: null }),
    readByParties('advances/a', {
        status: 'requested',
        amountFen: 1,
        deductedFen: 0,
        writtenOffFen: 0,
        history: [],
    }),
    ...[
        'employers/boss/drafts/a',
        'employers/boss/drafts/a/parts/a',
        'payrollTurns/boss',
        'payouts/a',
        'payoutJobs/a',
        'bankTransfers/a',
        'reconciliations/2027-03-01',
        'reconciliations/2027-03-01/findings/boss',
    ].map(readByNobody),
];
