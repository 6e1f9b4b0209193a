// A worker checks in or out. Only that worker's documents are written: the record, the crew record and
// the timesheet.
import { crewChangesOf, judgePunch, missedOutOf } from '../../domain/attendance/punch.js';
import { closedBy, newShift, outlasts } from '../../domain/attendance/shifts.js';
import { crewIdOf, termsOn } from '../../domain/crew.js';
import { addDays, chinaDate, monthOf } from '../../domain/dates.js';
import { packed } from '../../domain/packed.js';
import { refuse } from '../../domain/refusal.js';
import { punchSchema } from '../../domain/schemas/attendance.js';
import { idFrom } from '../core/documents.js';
import { callGatherer } from '../payroll/checkOut/callGatherer.js';
import { deviceKeyOf, sharesDevice } from './sharedDevice.js';
import { crewRef, monthOfSheet, sheetRef, workBookOf } from './workBook.js';

const recordOf = (crew, { id, site, shiftId, reasons, held, ...punch }, receivedAt) => ({
    employerId: crew.employerId,
    workerId: crew.workerId,
    employmentId: termsOn(crew, punch.date)?.employmentId ?? null,
    siteId: site.id,
    byServer: false,
    ...punch,
    ...packed({ site, shiftId, reasons, held, receivedAt }),
});

const replyOf = ({ id, type, at, date, shiftId, site, distanceM, status, reasons, held }) => ({
    id,
    type,
    at,
    date,
    shiftId,
    site,
    distanceM,
    status,
    reasons,
    held,
});

const closeShift = (book, out, sharedDevice) => {
    const shift = book.get('shifts', out.date, out.shiftId);
    book.put('shifts', closedBy(shift, out, { others: book.allShifts(), sharedDevice }));
};

// Each enters a punch in the book, and returns the punches to record.
const ENTER = {
    async in(book, punch) {
        const { openShift } = book.crew;
        const missed = openShift ? [{ ...missedOutOf(openShift), byServer: true }] : [];
        await book.turnTo([...missed, punch].map(({ date }) => date));
        missed.forEach((out) => closeShift(book, out, false));
        book.put('shifts', { ...newShift({ ...punch, inAt: punch.at }), id: punch.shiftId });
        return [...missed, punch];
    },

    // With no shift open, the employer has ended it already, and the punch changes no times.
    async out(book, punch, db) {
        if (book.crew.openShift) {
            const [sharedDevice] = await Promise.all([
                sharesDevice(db, book.crew, punch),
                book.turnTo([addDays(punch.date, -1), punch.date, chinaDate(punch.at)]),
            ]);
            closeShift(book, punch, sharedDevice);
        } else {
            await book.turnTo([punch.date]);
            const shift = book.get('shifts', punch.date, punch.shiftId);
            if (outlasts(punch, shift)) {
                book.put('shifts', { ...shift, beyondEntered: true });
            }
        }
        return [punch];
    },
};

export default {
    who: 'seeker',
    verified: true,
    input: punchSchema,
    firstReads({ input, uid }, { db, clock }) {
        const crewId = crewIdOf(input.employerId, uid);
        return [
            db.doc(`attendance/${idFrom(uid, input.id)}`),
            crewRef(db, crewId),
            db.doc(`sites/${input.siteId}`),
            // Nearly always the month that the punch belongs to.
            sheetRef(db, crewId, monthOf(chinaDate(Math.min(input.queuedAt ?? Infinity, clock.now())))),
        ];
    },
    async run({ input, transaction, refs, found: [first, crew, site, sheet], afterwards }, server) {
        const { db, clock } = server;
        const [recordRef, , siteRef, likelySheetRef] = refs;
        // The punch records the circle that judged it. Only a check-out looks at other shifts than its own.
        transaction.mayChange(siteRef, ...(input.type === 'in' ? [likelySheetRef] : []));
        if (first) {
            return replyOf(first);
        }
        if (!crew) {
            refuse('not-employed');
        }

        // Taken after the crew record is read, so that racing punches stay in order.
        const now = clock.now();
        const sites = site?.employerId === crew.employerId ? [site] : [];
        const punch = {
            ...judgePunch({ crew, sites, input: { ...input, id: recordRef.id }, now }),
            deviceKey: deviceKeyOf(input),
        };
        const book = workBookOf(transaction, db, crew, { [monthOfSheet(likelySheetRef)]: sheet });
        for (const made of await ENTER[punch.type](book, punch, db)) {
            transaction.create(db.doc(`attendance/${made.id}`), recordOf(crew, made, now));
        }
        book.changeCrew(crewChangesOf(crew, punch));
        book.save();
        if (book.madePayDue()) {
            afterwards(() => callGatherer(crew.employerId, server));
        }
        return replyOf(punch);
    },
};
