// After an employment has ended, the employer gives up what is still owed of an advance.
import { chinaDate } from '../../../domain/dates.js';
import { canWriteOff } from '../../../domain/pay/advances.js';
import { owedAfter } from '../../../domain/pay/net.js';
import { refuse } from '../../../domain/refusal.js';
import { writeOffInput } from '../../../domain/schemas/wallet.js';
import { readDoc } from '../../core/documents.js';
import { betweenConfirms } from '../../payroll/confirming/turns.js';
import { changeAdvance, crewRefOf, readOwnAdvance, tellWorker } from './record.js';

export const writeOffAdvance = {
    who: 'employer',
    input: writeOffInput,
    run: (request, server) =>
        betweenConfirms(request.caller.uid, server, async (transaction) => {
            const advance = await readOwnAdvance(transaction, request, server);
            const crewRef = crewRefOf(advance, server);
            const crew = await readDoc(transaction, crewRef);
            // The crew record knows of a deduction from the confirm on, the advance only once its payslip is issued.
            const amountFen = crew.owedAdvances.find(({ advanceId }) => advanceId === advance.id)?.amountFen;
            if (!amountFen) {
                return advance;
            }
            if (!canWriteOff(advance, crew, chinaDate(server.clock.now()))) {
                refuse('still-employed');
            }
            transaction.update(crewRef, {
                owedAdvances: owedAfter(crew.owedAdvances, [{ advanceId: advance.id, amountFen }]),
            });
            tellWorker(transaction, 'advance-written-off', { ...advance, amountFen }, server);
            const entry = { event: 'written-off', by: 'employer', amountFen, note: request.input.note };
            return changeAdvance(transaction, advance, { writtenOffFen: amountFen }, entry, server);
        }),
};
