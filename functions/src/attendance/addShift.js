// The employer enters a shift that has no punches.
import { added } from '../../domain/attendance/decisions.js';
import { isDatePaid } from '../../domain/pay/unpaid.js';
import { checkRoomFor } from '../../domain/attendance/room.js';
import { termsOn } from '../../domain/crew.js';
import { chinaDate } from '../../domain/dates.js';
import { refuse } from '../../domain/refusal.js';
import { addShiftSchema } from '../../domain/schemas/attendance.js';
import { readOwnDoc } from '../core/documents.js';
import { answerRequest, decidingCall, enterShift } from './deciding.js';
import { datesAround } from './workBook.js';

const CHECKS = {
    employed: (crew, sheet, date) => termsOn(crew, date) || refuse('not-employed'),
    unpaid: (crew, sheet, date) => !isDatePaid(crew, sheet, date) || refuse('already-paid'),
    room: (crew, sheet, date) => checkRoomFor('shifts', sheet, date),
};

export default decidingCall({
    input: addShiftSchema,
    prepare: async ({ input: { siteId }, caller }, { db }) => ({
        site: siteId && (await readOwnDoc(db, db.doc(`sites/${siteId}`), caller.uid, 'employerId')),
    }),
    partsOf({ workerId, inAt, answers }) {
        const date = chinaDate(inAt);
        return [{ workerId, dates: [...datesAround(date), answers?.date ?? date] }];
    },
    decide({ book, site, input: { inAt, outAt, answers }, decision }) {
        const others = book.allShifts();
        if (others.some(({ id }) => id === decision.id)) {
            return null;
        }
        const shift = added({ id: decision.id, site, inAt, outAt }, decision, { others });
        Object.values(CHECKS).forEach((check) => check(book.crew, book.sheetOn(shift.date), shift.date));
        enterShift(book, shift);
        if (answers) {
            answerRequest(book, answers, decision, { changed: true });
        }
        return { kind: 'shift-added', date: shift.date, inAt, outAt };
    },
});
