// A month's attendance: hours by worker and day, then each shift and each tally.
import { datesOfMonth, waitingOn, workIn } from '../../domain/attendance/days.js';
import { lengthOf, standingAt, timeWorkedIn } from '../../domain/attendance/shifts.js';
import { entriesOf } from '../../domain/attendance/timesheet.js';
import { chinaDate, chinaTime } from '../../domain/dates.js';
import { LIMITS } from '../../domain/limits.js';
import { attendanceSheetInput } from '../../domain/schemas/paper.js';
import { rowsToExport, spreadsheetOf } from './spreadsheet.js';
import { momentOf, WORDS } from './words/index.js';

// A workbook is made in memory, and has to open on a phone.
const MOST_LISTED = 60_000;

// A time on another day than the work date says which.
const timeOn = (date, instant) =>
    instant && (chinaDate(instant) === date ? chinaTime(instant) : momentOf(instant));

const summaryOf = (timesheet, dates, now) => {
    const { workerName } = timesheet;
    const shifts = entriesOf(timesheet, 'shifts');
    return {
        workerName,
        byDay: dates.map((date) => timeWorkedIn(shifts.filter((shift) => shift.date === date))),
        toReview: waitingOn(timesheet, now).length,
        ...workIn(timesheet),
        shifts: shifts.map((shift) => {
            const { date, siteName, inAt, outAt } = shift;
            return { workerName, date, siteName, inAt, outAt, standing: standingAt(shift, now) };
        }),
        tallies: entriesOf(timesheet, 'tallies').map(({ date, count }) => ({ workerName, date, count })),
    };
};

const sheetsOf = (workers, { month, dates }, { worker, status, total, attendance: words }) => {
    const name = { header: worker, of: (row) => row.workerName };
    const date = { header: words.date, of: (row) => row.date };
    const byDay = [
        name,
        { header: words.daysWorked, kind: 'count', width: 9, of: (row) => row.dates.length },
        { header: words.hours, kind: 'hours', width: 11, of: (row) => row.timeMs },
        {
            header: words.pieces,
            kind: 'count',
            width: 11,
            of: (row) => row.pieces,
        },
        { header: words.toReview, kind: 'count', width: 11, of: (row) => row.toReview },
        ...dates.map((day, index) => ({
            header: day.slice(5),
            kind: 'hours',
            width: 9,
            of: (row) => row.byDay[index] || null,
        })),
    ];
    const byShift = [
        name,
        date,
        { header: words.site, width: 24, of: (row) => row.siteName },
        { header: words.in, width: 17, of: (row) => timeOn(row.date, row.inAt) },
        { header: words.out, width: 17, of: (row) => timeOn(row.date, row.outAt) },
        { header: words.hours, kind: 'hours', width: 9, of: lengthOf },
        { header: status, width: 22, of: (row) => words.standings[row.standing] },
    ];
    const byTally = [name, date, { header: words.pieces, kind: 'count', of: (row) => row.count }];
    const listed = (kind, columns) => {
        const rows = workers.flatMap((row) => row[kind]);
        return rows.length > MOST_LISTED
            ? {
                  name: words[kind],
                  rows: [words.tooMany(MOST_LISTED)],
                  columns: [{ header: words[kind], width: 100, of: String }],
              }
            : rows.length > 0 && { name: words[kind], rows, columns };
    };
    return [
        { name: words.hoursByDay(month), rows: workers, columns: byDay, totalLabel: total },
        listed('shifts', byShift),
        listed('tallies', byTally),
    ].filter(Boolean);
};

export const attendanceSheet = {
    who: 'employer',
    whileSuspended: true,
    input: attendanceSheetInput,
    async run({ input: { month, language }, caller }, { db, clock }) {
        const dates = datesOfMonth(month);
        const timesheets = db
            .collection('timesheets')
            .where('employerId', '==', caller.uid)
            .where('month', '==', month);
        const workers = await rowsToExport(timesheets, {
            max: LIMITS.workersPerRun,
            slim: (timesheet) => summaryOf(timesheet, dates, clock.now()),
        });
        return spreadsheetOf(sheetsOf(workers, { month, dates }, WORDS[language]));
    },
};
