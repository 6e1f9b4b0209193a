// The cap is checked at the request and again at approval.
import { chinaDate } from '../../../domain/dates.js';
import { figuresOf } from '../../../domain/pay/figures.js';
import { refuse } from '../../../domain/refusal.js';
import { readUnpaidTimesheets } from '../../payroll/workRecords.js';

// Resolves to the unpaid earnings that the advance is against.
export const checkCap = async (transaction, crew, amountFen, server) => {
    const [timesheets] = await readUnpaidTimesheets(transaction, [crew], server);
    const { capFen, earnings } = figuresOf(crew, timesheets, chinaDate(server.clock.now()));
    if (amountFen > capFen) {
        refuse('over-cap', { capFen, field: 'amountFen' });
    }
    return earnings;
};
