import { apply } from './apply.js';
import { closePastJobs } from './closeJobs.js';
import { hiringProfileWritten } from './hiringProfileWritten.js';
import { inviteToApply } from './inviteToApply.js';
import { jobWritten } from './jobWritten.js';
import { resumeMatching } from './matchRuns.js';
import { reject } from './reject.js';
import { suggestPeople } from './suggestPeople.js';
import { withdraw } from './withdraw.js';

export default {
    calls: { apply, withdraw, reject, suggestPeople, inviteToApply },
    triggers: { jobWritten, hiringProfileWritten },
    sweeps: [resumeMatching, closePastJobs],
};
