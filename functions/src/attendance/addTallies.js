// The employer enters one day's piece counts for a crew.
import { checkRoomFor } from '../../domain/attendance/room.js';
import { termsOn } from '../../domain/crew.js';
import { chinaDate } from '../../domain/dates.js';
import { refuse } from '../../domain/refusal.js';
import { talliesSchema } from '../../domain/schemas/attendance.js';
import { decidingCall } from './deciding.js';

export default decidingCall({
    input: talliesSchema,
    partsOf: ({ date, tallies }) => tallies.map((tally, index) => ({ ...tally, index, dates: [date] })),
    decide({ book, part: { count, index }, input: { date }, decision }) {
        const id = `${decision.id}-${index}`;
        if (book.find('tallies', date, id)) {
            return null;
        }
        if (date > chinaDate(decision.at)) {
            refuse('day-not-come', { field: 'date' });
        }
        if (termsOn(book.crew, date)?.payType !== 'piece') {
            refuse('not-piece-work', { workerName: book.crew.workerName });
        }
        checkRoomFor('tallies', book.sheetOn(date), date);
        book.put('tallies', { id, date, count, payslipId: null, createdAt: decision.at });
        return { kind: 'tally-entered', date, pieces: count };
    },
});
