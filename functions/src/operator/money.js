// The operator's part in money: bank transfers, stuck payouts and the results of reconciliation.
import { MINUTE_MS } from '../../domain/dates.js';
import { maskedAccountOf } from '../../domain/pay/payoutAccount.js';
import { refuse } from '../../domain/refusal.js';
import { findingsRequest, payoutsRequest, reconciliationsRequest } from '../../domain/schemas/operator.js';
import { bankTransferInput, paidOutsideInput, resumePayoutInput } from '../../domain/schemas/wallet.js';
import { readDoc, rowsOf } from '../core/documents.js';
import { creditBankTopUp, returnMoney } from '../wallet/bankTransfers.js';
import { closeAsPaidOutside } from '../wallet/payouts/paidOutside.js';
import { resumeStopped } from '../wallet/payouts/retry.js';
import { actingCall, lookingCall } from './operatorCalls.js';

const STUCK_AFTER_MS = 30 * MINUTE_MS;

const recording = (action, transfer) =>
    actingCall(bankTransferInput, async (transaction, { input }, server) => {
        const { employerId: subjectId, ...details } = input;
        return (await transfer(transaction, input, server)) && { action, subjectId, details };
    });

export const recordBankTopUp = recording('bank-top-up', creditBankTopUp);

export const recordReturn = recording('money-returned', returnMoney);

// `act` resolves to whether it changed anything.
const onPayout = (action, schema, act) =>
    actingCall(schema, async (transaction, request, server) => {
        const { input } = request;
        const payout =
            (await readDoc(transaction, server.db.doc(`payouts/${input.payoutId}`))) ?? refuse('not-found');
        return (
            (await act(transaction, { ...request, payout }, server)) && {
                action,
                subjectId: payout.workerId,
                otherIds: [payout.employerId],
                details: { ...input, amountFen: payout.amountFen },
            }
        );
    });

export const closePayout = onPayout(
    'paid-outside',
    paidOutsideInput,
    (transaction, { input, caller }, server) =>
        closeAsPaidOutside(transaction, { ...input, operatorId: caller.uid }, server),
);

// For an employer who stopped a payout, and then did not pay.
export const resumePayout = onPayout('payout-resumed', resumePayoutInput, (transaction, { payout }, server) =>
    resumeStopped(transaction, payout, 'operator', server),
);

// Sorted here, since an index on the time would cap the rate at which a run can write payouts.
export const findStuckPayouts = async ({ status, limit }, { db, clock }) =>
    rowsOf(await db.collection('payouts').where('status', '==', status).limit(limit).get())
        .filter(({ createdAt }) => status === 'failed' || clock.now() - createdAt >= STUCK_AFTER_MS)
        .sort((one, other) => one.createdAt - other.createdAt);

export const stuckPayouts = lookingCall('stuck-payouts', payoutsRequest, async (input, server) => {
    const payouts = await findStuckPayouts(input, server);
    return {
        shown: payouts.map((payout) => ({ ...payout, payee: payout.payee && maskedAccountOf(payout.payee) })),
        details: { payoutIds: payouts.map(({ id }) => id) },
    };
});

export const reconciliations = lookingCall(
    'reconciliations',
    reconciliationsRequest,
    async ({ limit }, { db }) => ({
        shown: rowsOf(await db.collection('reconciliations').orderBy('date', 'desc').limit(limit).get()),
    }),
);

export const findings = lookingCall('findings', findingsRequest, async ({ date, limit }, { db }) => ({
    shown: rowsOf(await db.collection(`reconciliations/${date}/findings`).limit(limit).get()),
    details: { date },
}));
