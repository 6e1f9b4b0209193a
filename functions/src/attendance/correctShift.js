// The employer sets a shift's times, which approves it.
import { corrected } from '../../domain/attendance/decisions.js';
import { entriesOf } from '../../domain/attendance/timesheet.js';
import { correctShiftSchema } from '../../domain/schemas/attendance.js';
import { answerRequest, decideShift, decidingCall } from './deciding.js';
import { datesAround } from './workBook.js';

export default decidingCall({
    input: correctShiftSchema,
    partsOf: ({ workerId, date, shiftId, answers }) => [
        { workerId, date, shiftId, dates: [...datesAround(date), answers?.date ?? date] },
    ],
    decide({ book, input, decision }) {
        const before = decideShift(book, input, decision, (shift, among) =>
            corrected(shift, input, decision, among),
        );
        const aboutIt = entriesOf(book.sheetOn(input.date), 'requests', input.date).filter(
            ({ shiftId }) => before && shiftId === input.shiftId,
        );
        for (const request of [...aboutIt, input.answers].filter(Boolean)) {
            answerRequest(book, request, decision, { changed: true });
        }
        return (
            before && {
                kind: 'shift-corrected',
                date: input.date,
                inAt: input.inAt ?? before.inAt,
                outAt: input.outAt,
            }
        );
    },
});
