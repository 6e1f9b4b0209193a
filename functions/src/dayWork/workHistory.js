// Counts a worker's record from the history kept under their profile and what has changed since,
// because a day labourer has a timesheet and an employment for nearly every day worked.
import { Timestamp } from 'firebase-admin/firestore';
import { crewIdOf } from '../../domain/crew.js';
import { chinaDate, MINUTE_MS } from '../../domain/dates.js';
import { historyWith, NO_HISTORY, workRecordOf } from '../../domain/dayWork/workRecord.js';
import { packed } from '../../domain/packed.js';
import { sheetRef } from '../attendance/workBook.js';
import { dataOf, pagesOf, readDocs } from '../core/documents.js';

const PAGE_ROWS = 200;
// A document holds 1 MiB, which is some twenty years of a new employer each day.
const MOST_KEPT_CHARS = 1_000_000;

const allOf = async (query) => {
    const rows = [];
    for await (const page of pagesOf(query, PAGE_ROWS)) {
        rows.push(...page);
    }
    return rows;
};

// Paying a shift leaves `changedAt` alone, so the timesheets that it could change are read by their ids.
const changedTimesheets = async (workerId, kept, db) => {
    const all = db.collection('timesheets').where('workerId', '==', workerId);
    if (!kept) {
        return allOf(all);
    }
    const refs = kept.unsettled
        .map((key) => key.split(' '))
        .map(([employerId, month]) => sheetRef(db, crewIdOf(employerId, workerId), month));
    // A change is stamped a little before it can be read.
    const changed = all.where('changedAt', '>', Timestamp.fromMillis(kept.readAt - MINUTE_MS));
    return (await Promise.all([readDocs(db, refs), allOf(changed)])).flat();
};

// A contract with past dates can add to what is finished, or take from it. Then all are read again.
const finishedEmployments = async (workerId, kept, today, db) => {
    const all = db
        .collection('employments')
        .where('workerId', '==', workerId)
        .where('ending', '==', null)
        .where('endDate', '<', today);
    if (kept) {
        const [employments, total] = await Promise.all([
            allOf(all.where('endDate', '>=', kept.countedOn)),
            all.count().get(),
        ]);
        if (kept.finished.length + employments.length === total.data().count) {
            return { finished: kept.finished, employments };
        }
    }
    return { finished: [], employments: await allOf(all) };
};

export const countRecord = async (workerId, { db, clock }) => {
    const today = chinaDate(clock.now());
    const snapshot = await db.doc(`profiles/${workerId}/counters/workHistory`).get();
    const kept = dataOf(snapshot);
    const [timesheets, { finished, employments }] = await Promise.all([
        changedTimesheets(workerId, kept, db),
        finishedEmployments(workerId, kept, today, db),
    ]);
    const history = historyWith({ ...(kept ?? NO_HISTORY), finished }, { timesheets, employments }, today);
    const stored = packed({ ...history, countedOn: today, readAt: snapshot.readTime.toMillis() });
    if (timesheets.length + employments.length > 0 && stored.packed.length <= MOST_KEPT_CHARS) {
        await snapshot.ref.set(stored);
    }
    return workRecordOf(history);
};
