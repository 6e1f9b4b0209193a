// What a payslip or an advance shows of its payout.
import { maskedAccountOf } from '../../../domain/pay/payoutAccount.js';

export const payoutFieldsOf = ({
    status = null,
    reference = null,
    failure = null,
    paidAt = null,
    payee,
    outside,
}) => ({
    payoutStatus: status,
    payoutRef: reference,
    payoutFailure: failure,
    paidTo: payee && !outside ? maskedAccountOf(payee) : null,
    paidAt,
    paidOutside: Boolean(outside),
});
