// The employer sets a shift's times, which approves it.
import { corrected } from '../../domain/attendance/decisions.js';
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
        if (input.answers) {
            answerRequest(book, input.answers, decision, { changed: true });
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
