// A worker asks the employer to look at a day again, and may say what its times should be.
import { checkRoomFor } from '../../domain/attendance/room.js';
import { crewIdOf } from '../../domain/crew.js';
import { addDays, chinaDate } from '../../domain/dates.js';
import { refuse } from '../../domain/refusal.js';
import { askCorrectionSchema } from '../../domain/schemas/attendance.js';
import { addAlert } from '../alerts/addAlert.js';
import { openWorkBooks } from './workBook.js';

// A punch just outside an employment is refused, and that too is worth asking about.
const MARGIN_DAYS = 31;

const isNearEmployment = ({ terms }, date) =>
    terms.some(
        ({ startDate, endDate }) =>
            addDays(startDate, -MARGIN_DAYS) <= date && date <= addDays(endDate, MARGIN_DAYS),
    );

export default {
    who: 'seeker',
    input: askCorrectionSchema,
    run: ({ input, caller, newId: id }, server) =>
        server.db.runTransaction(async (transaction) => {
            const { employerId, date, reason, shiftId = null, inAt = null, outAt = null } = input;
            const crewId = crewIdOf(employerId, caller.uid);
            const [book] = await openWorkBooks(transaction, server.db, [{ crewId, dates: [date] }]);
            if (book.find('requests', date, id)) {
                return { id };
            }
            const createdAt = server.clock.now();
            if (date > chinaDate(createdAt)) {
                refuse('day-not-come');
            }
            if (!isNearEmployment(book.crew, date)) {
                refuse('not-employed');
            }
            if (shiftId && !book.find('shifts', date, shiftId)) {
                refuse('not-found');
            }
            checkRoomFor('requests', book.sheetOn(date), date);

            book.put('requests', { id, date, shiftId, inAt, outAt, reason, createdAt, answer: null });
            book.save();
            const params = { crewId, workerName: book.crew.workerName, date, reason };
            addAlert(transaction, { to: employerId, kind: 'correction-asked', key: id, params }, server);
            return { id };
        }),
};
