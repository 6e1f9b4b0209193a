// The employer approves or rejects shifts, many at once.
import { approved, rejected } from '../../domain/attendance/decisions.js';
import { standingOf } from '../../domain/attendance/standing.js';
import { reviewSchema } from '../../domain/schemas/attendance.js';
import { decideShift, decidingCall } from './deciding.js';
import { datesAround } from './workBook.js';

const VERDICTS = {
    approve: { change: approved, standing: 'ok', kind: 'shift-approved' },
    reject: { change: rejected, standing: 'rejected', kind: 'shift-rejected' },
};

export default decidingCall({
    input: reviewSchema,
    partsOf: ({ shifts }) => shifts.map((shift) => ({ ...shift, dates: datesAround(shift.date) })),
    decide({ book, part, input, decision }) {
        const { change, standing, kind } = VERDICTS[input.verdict];
        const before = decideShift(book, part, decision, (shift, among) => change(shift, decision, among));
        return (
            before && standingOf(before) !== standing && { kind, date: part.date, reason: decision.reason }
        );
    },
});
