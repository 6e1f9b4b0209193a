// The employer answers a request for a correction in words, without entering any times.
import { answerRequestSchema } from '../../domain/schemas/attendance.js';
import { answerRequest, decidingCall } from './deciding.js';

export default decidingCall({
    input: answerRequestSchema,
    partsOf: ({ workerId, date }) => [{ workerId, dates: [date] }],
    decide: ({ book, input, decision }) =>
        answerRequest(book, input, decision, { changed: false }) && {
            kind: 'correction-answered',
            date: input.date,
            reason: input.reason,
        },
});
