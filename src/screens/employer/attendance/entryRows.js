// Turns many workers' timesheets into one list with a row for each entry that `pick` takes from a sheet.
import { everythingOn } from '@gongdao/functions/domain/attendance/days.js';
import { markOf, marksOf } from '@gongdao/functions/domain/attendance/timesheet.js';
import { crewIdOf } from '@gongdao/functions/domain/crew.js';

export const entryRows = (sheets, pick) =>
    sheets.flatMap((sheet) =>
        pick(sheet).map((entry) => ({
            id: `${sheet.id} ${entry.id}`,
            sheet,
            entry: { ...entry, crewId: crewIdOf(sheet.employerId, sheet.workerId) },
        })),
    );

// The shifts and tallies that one day's view of the table shows.
export const rowsInView = (sheets, view) =>
    entryRows(sheets, (sheet) =>
        everythingOn(sheet, view.date).filter(
            (entry) => entry.kind !== 'requests' && marksOf(entry.kind, entry).includes(markOf(view)),
        ),
    );
