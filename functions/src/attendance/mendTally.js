// The employer changes a tally that is not yet paid. A count of zero withdraws it.
import { mendTallySchema } from '../../domain/schemas/attendance.js';
import { decidingCall } from './deciding.js';
import { recount } from './recount.js';

export default decidingCall({
    input: mendTallySchema,
    partsOf: ({ workerId, date }) => [{ workerId, dates: [date] }],
    decide: ({ book, input: { date, tallyId, count }, decision }) =>
        recount(book, book.get('tallies', date, tallyId), count, decision),
});
