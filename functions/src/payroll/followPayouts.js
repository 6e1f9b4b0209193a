// Carries payouts' steps over to their payslips and their run's progress. The run is not read, so
// chunks do not wait for each other.
import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { sumOf } from '../../domain/numbers.js';
import { payoutFieldsOf } from '../wallet/payouts/shown.js';
import { runRefOf } from './runRecords.js';

const changedFieldsOf = ({ before, payout }) => {
    const shown = payoutFieldsOf(before);
    return Object.fromEntries(
        Object.entries(payoutFieldsOf(payout)).filter(
            ([field, value]) => !isDeepStrictEqual(value, shown[field]),
        ),
    );
};

export const followRunPayouts = (transaction, runId, steps, server) => {
    steps.forEach((step) =>
        transaction.update(server.db.doc(`payslips/${step.payout.id}`), changedFieldsOf(step)),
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
