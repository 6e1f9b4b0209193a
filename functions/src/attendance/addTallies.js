// The employer enters one day's piece counts for a crew. Saving the same form again adds nothing, and
// mends a count that differs.
import { checkRoomFor } from '../../domain/attendance/room.js';
import { tallyIdOf } from '../../domain/attendance/timesheet.js';
import { termsOn } from '../../domain/crew.js';
import { chinaDate } from '../../domain/dates.js';
import { refuse } from '../../domain/refusal.js';
import { talliesSchema } from '../../domain/schemas/attendance.js';
import { decidingCall } from './deciding.js';
import { recount } from './recount.js';

export default decidingCall({
    input: talliesSchema,
    partsOf: ({ date, tallies }) => tallies.map((tally) => ({ ...tally, dates: [date] })),
    decide({ book, part: { count }, input: { date, formId }, decision }) {
        const id = tallyIdOf(formId ?? decision.id, date);
        const first = book.find('tallies', date, id);
        if (first) {
            return first.count !== count && recount(book, first, count, decision);
        }
        if (date > chinaDate(decision.at)) {
            refuse('day-not-come', { field: 'date' });
        }
        if (termsOn(book.crew, date)?.payType !== 'piece') {
            refuse('not-piece-work', { workerName: book.crew.workerName });
        }
        checkRoomFor('tallies', book.sheetOn(date), date);
        book.put('tallies', { id, date, count, createdAt: decision.at });
        return { kind: 'tally-entered', date, pieces: count };
    },
});
