// The employer changes a tally that is not yet paid. A count of zero withdraws it.
import { hasDecision, withDecision } from '../../domain/attendance/decisions.js';
import { refuse } from '../../domain/refusal.js';
import { mendTallySchema } from '../../domain/schemas/attendance.js';
import { decidingCall } from './deciding.js';

export default decidingCall({
    input: mendTallySchema,
    partsOf: ({ workerId, date }) => [{ workerId, dates: [date] }],
    decide({ book, input: { date, tallyId, count }, decision }) {
        const tally = book.get('tallies', date, tallyId);
        if (hasDecision(tally, decision)) {
            return null;
        }
        if (tally.payslipId) {
            refuse('already-paid');
        }
        const change = { from: tally.count, to: count };
        book.put('tallies', withDecision({ ...tally, count }, { ...decision, ...change, kind: 'recount' }));
        return { kind: 'tally-mended', date, ...change };
    },
});
