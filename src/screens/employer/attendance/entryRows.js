// Turns many workers' timesheets into one list with a row for each entry that `pick` takes from a sheet.
import { crewIdOf } from '@gongdao/functions/domain/crew.js';

export const entryRows = (sheets, pick) =>
    sheets.flatMap((sheet) =>
        pick(sheet).map((entry) => ({
            id: `${sheet.id} ${entry.id}`,
            sheet,
            entry: { ...entry, crewId: crewIdOf(sheet.employerId, sheet.workerId) },
        })),
    );
