// Carries a payout's step over to its advance.
import { payoutFieldsOf } from '../payouts/shown.js';
import { changeAdvance, crewRefOf } from './record.js';

export const followAdvancePayout = (transaction, advance, { event, by, payout }, server) => {
    const { status, failure } = payout;
    changeAdvance(
        transaction,
        advance,
        payoutFieldsOf(payout),
        { event, by, ...(failure && { failure }) },
        server,
    );
    // A request is open until its money has arrived.
    if (status === 'paid') {
        transaction.update(crewRefOf(advance, server), { openAdvanceId: null });
    }
};
