// Pays one date to some workers, as an ordinary run that is drafted and confirmed at once.
import { judgeDays } from '../../../domain/pay/checkOutPay.js';
import { Refusal } from '../../../domain/refusal.js';
import { rowsOf } from '../../core/documents.js';
import { confirmRun } from '../confirming/confirmRun.js';
import { discardRun, draftRun } from '../drafts/draftRun.js';
import { CHUNK_SIZE } from '../longWork.js';
import { orderFor } from './sortDays.js';

const discard = (target, server) =>
    discardRun(target, server).catch((error) => error.reason === 'run-confirmed' || Promise.reject(error));

// Resolves to false if the run was refused, as when the employer has just paid the same work.
export const payDay = async ({ employerId, date, workerIds }, server) => {
    const target = { employerId, runId: server.db.collection('payrollRuns').doc().id };
    // Judged again on the very records that the draft is made from.
    const selects = ({ crew, timesheets }) =>
        judgeDays(crew, timesheets).some((day) => day.date === date && !day.reason);
    const { revision } = await draftRun({ ...target, ...orderFor(date), workerIds, selects }, server);
    try {
        await confirmRun({ ...target, revision }, server);
        return true;
    } catch (error) {
        if (!(error instanceof Refusal)) {
            throw error;
        }
        await discard(target, server);
        return false;
    }
};

// What a gatherer that died had drafted.
export const discardLeftDrafts = async (employerId, server) => {
    const left = server.db
        .collection('payrollRuns')
        .where('employerId', '==', employerId)
        .where('status', '==', 'draft')
        .where('automatic', '==', true);
    for (const { id: runId } of rowsOf(await left.select().limit(CHUNK_SIZE).get())) {
        await discard({ employerId, runId }, server);
    }
};
