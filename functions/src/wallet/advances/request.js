// A worker asks for an advance, or takes back a request that is not yet decided.
import { termsOn } from '../../../domain/crew.js';
import { chinaDate } from '../../../domain/dates.js';
import { refuse } from '../../../domain/refusal.js';
import { advanceInput, advanceRequestInput } from '../../../domain/schemas/wallet.js';
import { addAlert, dropAlert } from '../../alerts/addAlert.js';
import { readDocs } from '../../core/documents.js';
import { withoutLocks } from '../../core/withoutLocks.js';
import { payoutFieldsOf } from '../payouts/shown.js';
import { checkCap } from './cap.js';
import { changeAdvance, crewRefOf, readOwnAdvance, requestAlertOf } from './record.js';

export const newAdvance = (crew, { amountFen, reason }, now) => {
    const { employerId, workerId, workerName, companyName } = crew;
    return {
        employerId,
        workerId,
        workerName,
        companyName,
        // Unpaid work can be drawn on after its employment has ended.
        employmentId: (termsOn(crew, chinaDate(now)) ?? crew.terms.at(-1)).employmentId,
        amountFen,
        reason,
        status: 'requested',
        cancelled: false,
        createdAt: now,
        decidedAt: null,
        deductedFen: 0,
        writtenOffFen: 0,
        ...payoutFieldsOf({}),
        history: [{ event: 'requested', by: 'worker', amountFen, at: now }],
    };
};

export const requestAdvance = {
    who: 'seeker',
    verified: true,
    input: advanceRequestInput,
    run: ({ input, caller, newId }, server) =>
        withoutLocks(server.db, async (transaction) => {
            const ref = server.db.doc(`advances/${newId}`);
            const crewRef = crewRefOf({ employerId: input.employerId, workerId: caller.uid }, server);
            const [repeated, crew] = await readDocs(transaction, [ref, crewRef]);
            if (repeated) {
                return repeated;
            }
            if (crew?.workerId !== caller.uid) {
                refuse('not-found');
            }
            if (crew.openAdvanceId) {
                refuse('open-request');
            }
            await checkCap(transaction, crew, input.amountFen, server);

            const advance = newAdvance(crew, input, server.clock.now());
            transaction.create(ref, advance);
            transaction.update(crewRef, { openAdvanceId: newId });
            addAlert(transaction, requestAlertOf({ ...advance, id: newId }), server);
            return { ...advance, id: newId };
        }),
};

export const cancelAdvance = {
    who: 'seeker',
    input: advanceInput,
    run: (request, server) =>
        withoutLocks(server.db, async (transaction) => {
            const advance = await readOwnAdvance(transaction, request, server);
            if (advance.status !== 'requested') {
                return advance.cancelled ? advance : refuse('advance-decided');
            }
            transaction.update(crewRefOf(advance, server), { openAdvanceId: null });
            dropAlert(transaction, requestAlertOf(advance), server);
            const changes = { status: 'rejected', cancelled: true, decidedAt: server.clock.now() };
            return changeAdvance(transaction, advance, changes, { event: 'cancelled', by: 'worker' }, server);
        }),
};
