// Changes a tally's count, and returns the worker's alert, or null for a repeat.
import { hasDecision, withDecision } from '../../domain/attendance/decisions.js';
import { refuse } from '../../domain/refusal.js';

export const recount = (book, tally, count, decision) => {
    if (hasDecision(tally, decision)) {
        return null;
    }
    if (tally.payslipId) {
        refuse('already-paid');
    }
    const change = { from: tally.count, to: count };
    book.put('tallies', withDecision({ ...tally, count }, { ...decision, ...change, kind: 'recount' }));
    return { kind: 'tally-mended', date: tally.date, ...change };
};
