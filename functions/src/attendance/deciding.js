// What the employer's decisions have in common.
import { hasDecision } from '../../domain/attendance/decisions.js';
import { isShiftPaid } from '../../domain/attendance/paid.js';
import { isUnanswered } from '../../domain/attendance/timesheet.js';
import { crewIdOf } from '../../domain/crew.js';
import { refuse } from '../../domain/refusal.js';
import { addAlert } from '../alerts/addAlert.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { callGatherer } from '../payroll/checkOut/callGatherer.js';
import { openWorkBooks } from './workBook.js';

const checkUnpaid = (book, { date, shiftId }, decision) => {
    const shift = book.get('shifts', date, shiftId);
    if (!hasDecision(shift, decision) && isShiftPaid(book.crew, book.sheetOn(date), shift)) {
        refuse('already-paid');
    }
};

// Makes a call that changes the books of one or more workers, all or none.
//   partsOf  input => [{ workerId, dates, ... }], where `dates` name the timesheets needed. A part
//            with a `date` and `shiftId` names a shift, which must not be paid
//   decide   ({ book, part, input, decision }) => the worker's alert as { kind, date, ... }, if any
//   prepare  async ({ input, caller }, server) => more for `decide`, read before the transaction
export const decidingCall = ({ input: schema, partsOf, decide, prepare = () => ({}) }) => ({
    who: 'employer',
    verified: true,
    input: schema,
    async run({ input, caller, newId }, server) {
        const { db, clock } = server;
        const prepared = await prepare({ input, caller }, server);
        const parts = partsOf(input);
        const workerIds = [...new Set(parts.map(({ workerId }) => workerId))];
        const partsFor = (workerId) => parts.filter((part) => part.workerId === workerId);
        const wanted = workerIds.map((workerId) => ({
            crewId: crewIdOf(caller.uid, workerId),
            dates: partsFor(workerId).flatMap(({ dates }) => dates),
        }));

        const payIsDue = await withoutLocks(db, async (transaction) => {
            const books = await openWorkBooks(transaction, db, wanted);
            const decision = { id: newId, at: clock.now(), reason: input.reason || null };
            for (const book of books) {
                const { id: crewId, workerId, companyName } = book.crew;
                const own = partsFor(workerId);
                own.filter(({ shiftId }) => shiftId).forEach((part) => checkUnpaid(book, part, decision));
                const [news] = own
                    .map((part) => decide({ ...prepared, book, part, input, decision }))
                    .filter(Boolean);
                book.save();
                if (news) {
                    const { kind, ...facts } = news;
                    const params = { ...facts, crewId, companyName };
                    addAlert(transaction, { to: workerId, kind, key: newId, params }, server);
                }
            }
            return books.some((book) => book.madePayDue());
        });
        if (payIsDue) {
            await callGatherer(caller.uid, server);
        }
        return { id: newId };
    },
});

// `change` is (shift, { others }) => the decided shift. Returns the shift as it was, or null for a repeat.
export const decideShift = (book, { date, shiftId }, decision, change) => {
    const shift = book.get('shifts', date, shiftId);
    if (hasDecision(shift, decision)) {
        return null;
    }
    enterShift(book, change(shift, { others: book.allShifts() }));
    return shift;
};

export const enterShift = (book, shift) => {
    const { openShift, lastOut } = book.crew;
    book.put('shifts', shift);
    if (openShift?.id === shift.id) {
        book.changeCrew({ openShift: null, endedShift: openShift });
    }
    if (!lastOut || shift.outAt > lastOut.at) {
        book.changeCrew({ lastOut: { at: shift.outAt, date: shift.date } });
    }
};

// Returns whether the request was still open.
export const answerRequest = (book, { id, date }, { at, reason }, { changed }) => {
    const request = book.get('requests', date, id);
    if (isUnanswered(request)) {
        book.put('requests', { ...request, answer: { at, reason, changed } });
    }
    return isUnanswered(request);
};
