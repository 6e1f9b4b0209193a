import { employer, evenSuspended, LAST, seeker, verifiedEmployer, verifiedSeeker } from '../audiences.js';

export default ({ employerId, workerId, date, runId, paidRun, payslipId, advanceId }) => ({
    'payroll.draft': verifiedEmployer({ periodStart: date, periodEnd: date, workerIds: [workerId] }),
    'payroll.editLine': verifiedEmployer({ runId, workerId, additions: [], deductions: [] }),
    'payroll.addToLines': verifiedEmployer({
        runId,
        list: 'additions',
        item: { kind: 'bonus', amountFen: 1, reason: '全勤奖' },
        workerIds: [workerId],
    }),
    'payroll.refreshLine': verifiedEmployer({ runId, workerId }),
    'payroll.refresh': verifiedEmployer({ runId }),
    'payroll.confirm': verifiedEmployer({ runId, revision: 1 }),
    'payroll.discard': verifiedEmployer({ runId }, { ...LAST, outsiders: 'nothing' }),
    'payroll.retry': verifiedEmployer({ runId: paidRun.id }),
    'wallet.topUp': verifiedEmployer(),
    'wallet.requestAdvance': verifiedSeeker({ employerId, amountFen: 1, reason: '急用' }),
    'wallet.cancelAdvance': seeker({ advanceId }),
    'wallet.decideAdvance': verifiedEmployer({ advanceId, verdict: 'approve' }),
    'wallet.retryAdvance': verifiedEmployer({ advanceId }),
    'wallet.writeOffAdvance': employer({ advanceId }),
    'wallet.changePayoutAccount': verifiedSeeker(),
    'wallet.resendPayouts': verifiedSeeker(),
    'wallet.stopPayout': verifiedEmployer({ payoutId: payslipId }),
    'wallet.resumePayout': verifiedEmployer({ payoutId: payslipId }),
    'download payslipPdf': evenSuspended({ payslipId, language: 'zh' }),
    'download wageLedger': employer(
        { runId: paidRun.id, language: 'zh' },
        { whileSuspended: true, outsiders: 'nothing-to-export' },
    ),
});
