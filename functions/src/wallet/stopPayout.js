// An employer stops a failed payout before paying it by hand, so that no retry pays the worker a second
// time. The money stays held until the operator has seen proof, or the payout is resumed.
import { STOPPED } from '../../domain/pay/payoutAccount.js';
import { refuse } from '../../domain/refusal.js';
import { payoutInput } from '../../domain/schemas/wallet.js';
import { readOwnDoc } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { queueRunUpdate } from './payouts/queueJob.js';
import { resumeStopped } from './payouts/retry.js';
import { canStep, takeSteps } from './payouts/steps.js';

const onOwnPayout = (act) => ({
    who: 'employer',
    verified: true,
    input: payoutInput,
    run: ({ input, caller }, server) =>
        withoutLocks(server.db, async (transaction) => {
            const ref = server.db.doc(`payouts/${input.payoutId}`);
            await act(transaction, await readOwnDoc(transaction, ref, caller.uid, 'employerId'), server);
            return {};
        }),
});

export const stopPayout = onOwnPayout(async (transaction, payout, server) => {
    if (canStep(payout, 'stopped')) {
        const step = { payout, event: 'stopped', by: 'employer', changes: { failure: STOPPED } };
        await takeSteps(transaction, [step], server);
        queueRunUpdate(transaction, payout, server);
    } else if (payout.failure !== STOPPED) {
        refuse('payout-sent');
    }
});

export const resumePayout = onOwnPayout((transaction, payout, server) =>
    resumeStopped(transaction, payout, 'employer', server),
);
