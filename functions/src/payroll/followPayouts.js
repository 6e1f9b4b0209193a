// Carries payouts' steps over to their payslips and their run's progress. The run is not read, so
// chunks do not wait for each other.
import { FieldValue } from 'firebase-admin/firestore';
import { sumOf } from '../../domain/numbers.js';
import { packed } from '../../domain/packed.js';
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
    const rise = (status, weightOf = () => 1) =>
        FieldValue.increment(
            sumOf(
                steps,
                ({ before, payout }) =>
                    (Number(payout.status === status) - Number(before.status === status)) * weightOf(payout),
            ),
        );
    transaction.update(runRefOf(runId, server), {
        status: 'paying',
        paidCount: rise('paid'),
        paidFen: rise('paid', ({ amountFen }) => amountFen),
        failedCount: rise('failed'),
    });
};
