// A payout's attempts. Each has a key and a payee, which are stored before the provider hears of them.
import { packed } from '../../../domain/packed.js';
import { payoutAccountOf } from '../../../domain/pay/payoutAccount.js';
import { isVerified } from '../../../domain/verified.js';

export const PAYEE_FIELDS = ['role', 'verifyStatus', 'legalName', 'phone', 'payoutAccount'];

// With no payee the attempt fails, and nothing is sent.
export const nextAttemptOf = ({ id, attempt }, profile) => ({
    status: 'pending',
    attempt: attempt + 1,
    key: `${id}N${attempt + 1}`,
    payee: isVerified(profile) ? { ...payoutAccountOf(profile), name: profile.legalName } : null,
    failure: null,
});

// `cause` is a payslip or an advance, whose id the payout shares.
export const newPayout = (cause, amountFen, profile, createdAt) => {
    const { id, employerId, workerId, workerName, companyName, runId = null, periodStart, periodEnd } = cause;
    return {
        employerId,
        workerId,
        workerName,
        companyName,
        runId,
        period: runId && { periodStart, periodEnd },
        amountFen,
        reference: null,
        outside: null,
        createdAt,
        paidAt: null,
        ...nextAttemptOf({ id, attempt: 0 }, profile),
    };
};

// The stored fields that a step can change.
export const storedProgressOf = ({
    id,
    justIssuedAt,
    employerId,
    workerId,
    runId,
    amountFen,
    status,
    key,
    ...rest
}) => ({
    status,
    key,
    ...packed(rest),
});

export const storedPayoutOf = (payout) => {
    const { employerId, workerId, runId, amountFen } = payout;
    return { employerId, workerId, runId, amountFen, ...storedProgressOf(payout) };
};
