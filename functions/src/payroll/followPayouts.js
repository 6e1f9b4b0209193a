// Carries payouts' steps over to their payslips and their run's progress. The run is not read, so
// chunks do not wait for each other.
import { FieldValue } from 'firebase-admin/firestore';
import { sumOf } from '../../domain/numbers.js';
import { packed } from '../../domain/packed.js';
import { STOPPED } from '../../domain/pay/payoutAccount.js';
import { payoutFieldsOf } from '../wallet/payouts/shown.js';
import { runRefOf } from './runRecords.js';

export const payslipFieldsFor = (payout) => {
    const { payoutStatus, payoutRef, ...details } = payoutFieldsOf(payout);
    return { payoutStatus, payoutRef, ...packed(details, 'Payout') };
};

export const followRunPayouts = (transaction, runId, steps, server) => {
    steps.forEach(({ payout }) =>
        transaction.update(server.db.doc(`payslips/${payout.id}`), payslipFieldsFor(payout)),
    );
    const rise = (weightOf) =>
        FieldValue.increment(sumOf(steps, ({ before, payout }) => weightOf(payout) - weightOf(before)));
    transaction.update(runRefOf(runId, server), {
        ...(steps.some(({ before, payout }) => before.status !== payout.status) && { status: 'paying' }),
        paidCount: rise(({ status }) => Number(status === 'paid')),
        paidFen: rise(({ status, amountFen }) => (status === 'paid' ? amountFen : 0)),
        failedCount: rise(({ status }) => Number(status === 'failed')),
        stoppedCount: rise(({ failure }) => Number(failure === STOPPED)),
    });
};
