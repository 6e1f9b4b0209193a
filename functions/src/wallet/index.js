import { decideAdvance } from './advances/decide.js';
import { cancelAdvance, requestAdvance } from './advances/request.js';
import { retryAdvance } from './advances/retry.js';
import { writeOffAdvance } from './advances/writeOff.js';
import { changePayoutAccount } from './changePayoutAccount.js';
import { holdWages } from './jobHolds/holdWages.js';
import { returnEndedHolds, returnHeldWages } from './jobHolds/returnWages.js';
import { resumePayoutJobs, runPayoutJob } from './payouts/runJob.js';
import { reconcileDaily } from './reconciliation/daily.js';
import { resendPayouts } from './resendPayouts.js';
import { resumePayout, stopPayout } from './stopPayout.js';
import { payoutCallback, topUp } from './topUp.js';

export default {
    calls: {
        topUp,
        requestAdvance,
        cancelAdvance,
        decideAdvance,
        retryAdvance,
        writeOffAdvance,
        changePayoutAccount,
        resendPayouts,
        stopPayout,
        resumePayout,
        holdWages,
        returnHeldWages,
    },
    endpoints: { payoutCallback },
    triggers: {
        payOut: {
            on: 'created',
            document: 'payoutJobs/{jobId}',
            run: ({ after }, server) => runPayoutJob(after, server),
        },
    },
    sweeps: [resumePayoutJobs, returnEndedHolds, reconcileDaily],
};
