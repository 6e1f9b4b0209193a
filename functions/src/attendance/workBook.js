// One worker's crew record and timesheets inside a transaction. Every change to attendance goes through
// here, so that the indexed fields, `unpaidMonths`, `lastWorkDate` and `payDue` always follow it.
import { FieldValue } from 'firebase-admin/firestore';
import {
    entriesOf,
    newTimesheet,
    storedTimesheetOf,
    storedWorkOf,
    withEntry,
} from '../../domain/attendance/timesheet.js';
import { storedCrewFields, timesheetIdOf } from '../../domain/crew.js';
import { addDays, laterOf, monthOf } from '../../domain/dates.js';
import { makesPayDue } from '../../domain/pay/checkOutPay.js';
import { refuse } from '../../domain/refusal.js';
import { readDocs } from '../core/documents.js';

const distinct = (items) => [...new Set(items)];

export const crewRef = (db, crewId) => db.doc(`crew/${crewId}`);

export const sheetRef = (db, crewId, month) => db.doc(`timesheets/${timesheetIdOf(crewId, month)}`);

export const monthOfSheet = ({ id }) => id.split('_').at(-1);

// The dates whose timesheets hold every shift that one on this date could touch.
export const datesAround = (date) => [addDays(date, -2), addDays(date, 2)];

// `read` is { month: its timesheet or null }, for those read together with the crew record.
export const workBookOf = (transaction, db, crew, read) => {
    const sheets = new Map();
    const crewChanges = {};
    const keep = (month, stored) =>
        sheets.set(month, {
            sheet: { ...newTimesheet(crew, month), ...stored },
            isNew: !stored,
            changed: false,
        });
    Object.entries(read).forEach(([month, stored]) => keep(month, stored));

    const sheetOn = (date) => sheets.get(monthOf(date)).sheet;
    const find = (kind, date, id) => entriesOf(sheetOn(date), kind, date).find((entry) => entry.id === id);

    const noteWorkOn = (date) => {
        const { unpaidMonths, lastWorkDate } = { ...crew, ...crewChanges };
        if (!unpaidMonths.includes(monthOf(date))) {
            crewChanges.unpaidMonths = [...unpaidMonths, monthOf(date)].sort();
        }
        crewChanges.lastWorkDate = laterOf(lastWorkDate ?? date, date);
    };

    const saveSheet = ({ sheet, isNew }) => {
        const ref = sheetRef(db, crew.id, sheet.month);
        const changedAt = FieldValue.serverTimestamp();
        if (isNew) {
            transaction.create(ref, { ...storedTimesheetOf(sheet), changedAt });
        } else {
            transaction.update(ref, { ...storedWorkOf(sheet), changedAt });
        }
    };

    return {
        crew,
        sheetOn,
        find,
        get: (kind, date, id) => find(kind, date, id) ?? refuse('not-found'),
        allShifts: () => [...sheets.values()].flatMap(({ sheet }) => entriesOf(sheet, 'shifts')),

        async turnTo(dates) {
            const months = distinct(dates.map(monthOf)).filter((month) => !sheets.has(month));
            const found = await readDocs(
                transaction,
                months.map((month) => sheetRef(db, crew.id, month)),
            );
            months.forEach((month, index) => keep(month, found[index]));
        },

        put(kind, entry) {
            const page = sheets.get(monthOf(entry.date));
            page.sheet[kind] = withEntry(page.sheet[kind], entry);
            page.changed = true;
            if (kind !== 'requests') {
                noteWorkOn(entry.date);
            }
            if (kind === 'shifts' && makesPayDue(crew, entry)) {
                crewChanges.payDue = true;
            }
        },

        madePayDue: () => Boolean(crewChanges.payDue),

        changeCrew: (changes) => Object.assign(crewChanges, changes),

        save() {
            [...sheets.values()].filter(({ changed }) => changed).forEach(saveSheet);
            if (Object.keys(crewChanges).length > 0) {
                transaction.update(crewRef(db, crew.id), storedCrewFields(crew, crewChanges));
            }
        },
    };
};

// Opens the books of several workers in one read. Each of `wanted` is { crewId, dates }.
export const openWorkBooks = async (transaction, db, wanted) => {
    const monthsOf = (dates) => distinct(dates.map(monthOf));
    const refs = wanted.flatMap(({ crewId, dates }) => [
        crewRef(db, crewId),
        ...monthsOf(dates).map((month) => sheetRef(db, crewId, month)),
    ]);
    const found = new Map((await readDocs(transaction, refs)).map((doc, index) => [refs[index].path, doc]));
    return wanted.map(({ crewId, dates }) => {
        const crew = found.get(crewRef(db, crewId).path) ?? refuse('not-found');
        const sheets = monthsOf(dates).map((month) => [month, found.get(sheetRef(db, crewId, month).path)]);
        return workBookOf(transaction, db, crew, Object.fromEntries(sheets));
    });
};
