import {
    confirmInput,
    draftInput,
    editLineInput,
    lineInput,
    runInput,
    sharedItemInput,
} from '../../domain/schemas/payroll.js';
import { gatherPay, payWhenFunded, resumeGatherings } from './checkOut/gather.js';
import { confirmRun, resumeConfirms } from './confirming/confirmRun.js';
import { addToLines } from './drafts/addToLines.js';
import { editLine, refreshLine } from './drafts/changeLine.js';
import { discardRun, draftRun, refreshRun } from './drafts/draftRun.js';
import { clearScrappedDrafts } from './drafts/writeDraft.js';
import { recountWagesDue } from './record/recount.js';
import { retryRun } from './retryRun.js';

// Each action is a plain function of its input, an `employerId` and a `runId`, which the server can call too.
const byEmployer = (schema, act) => ({
    who: 'employer',
    verified: true,
    input: schema,
    run: ({ input, caller, newId }, server) =>
        act({ runId: newId, ...input, employerId: caller.uid }, server),
});

export default {
    calls: {
        draft: byEmployer(draftInput, draftRun),
        editLine: byEmployer(editLineInput, editLine),
        addToLines: byEmployer(sharedItemInput, addToLines),
        refreshLine: byEmployer(lineInput, refreshLine),
        refresh: byEmployer(runInput, refreshRun),
        discard: byEmployer(runInput, discardRun),
        confirm: byEmployer(confirmInput, confirmRun),
        retry: byEmployer(runInput, retryRun),
    },
    triggers: { gatherPay, payWhenFunded },
    sweeps: [resumeConfirms, resumeGatherings, clearScrappedDrafts, recountWagesDue],
    runtime: { memory: '1GiB', timeoutSeconds: 540 },
};
