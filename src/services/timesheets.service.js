// Timesheets, punches, and the calls that change them.
import { LONGEST_SHIFT_MS } from '@gongdao/functions/domain/attendance/suspicion.js';
import { markOf } from '@gongdao/functions/domain/attendance/timesheet.js';
import { chunksOf } from '@gongdao/functions/domain/chunks.js';
import { timesheetIdOf } from '@gongdao/functions/domain/crew.js';
import { addDays, chinaDate, monthOf } from '@gongdao/functions/domain/dates.js';
import { MOST_AT_ONCE } from '@gongdao/functions/domain/schemas/attendance.js';
import { serverCall } from './calls.service.js';
import { countOf, fetched, liveDoc, liveQuery } from './sources.service.js';

// Null for a month with no work.
export const timesheetOf = (crewId, month) => liveDoc(`timesheets/${timesheetIdOf(crewId, month)}`);

// `crews` are crew records of one employer, no more than an `in` filter takes.
export const timesheetsOf = (crews, month) =>
    liveQuery(
        'timesheets',
        {
            where: [
                ['workerId', 'in', crews.map(({ workerId }) => workerId)],
                ['employerId', '==', crews[0].employerId],
                ['month', '==', month],
            ],
            limit: crews.length,
        },
        { stored: false },
    );

export const punchesOn = ({ employerId, workerId }, date) =>
    liveQuery('attendance', {
        where: [
            ['employerId', '==', employerId],
            ['workerId', '==', workerId],
            ['date', '==', date],
        ],
        limit: 40,
    });

// A query takes one array filter, so a search by name leaves the mark for the screen to apply.
const tableShape = (employerId, { date, month = monthOf(date), siteId, flag }, nameFilter) => ({
    where: [
        ['employerId', '==', employerId],
        ['month', '==', month],
        nameFilter || ['marks', 'array-contains', markOf({ date, siteId, flag })],
    ],
    orderBy: [['workerName', 'asc']],
});

// `view` is { month, siteId } or { date, siteId, flag }, where `flag` is 'open' (still in) or 'odd'.
export const timesheetsIn = (employerId, view, nameFilter) =>
    liveQuery('timesheets', tableShape(employerId, view, nameFilter), { stored: !nameFilter });

// Today's table also holds those who are still on last night's shift, which is dated yesterday.
export const lastNightOf = ({ date, siteId, flag }, now) =>
    date === chinaDate(now) && flag !== 'odd' && { date: addDays(date, -1), siteId, flag: 'open' };

const stillInShape = (employerId, { date, siteId }, now) => ({
    where: [
        ['employerId', '==', employerId],
        ['openMarks', 'array-contains', markOf({ date, siteId })],
        ['openSince', '>=', now - LONGEST_SHIFT_MS],
    ],
    orderBy: [['openSince', 'asc']],
});

// The timesheets whose shift of that date is open, and had not lapsed by `now`.
export const timesheetsStillIn = (employerId, view, now) =>
    liveQuery('timesheets', stillInShape(employerId, view, now), {
        key: `timesheets still in ${employerId} ${view.date} ${view.siteId}`,
    });

// A count is read again and again on a screen that stays open all day, so each read asks the clock.
export const workerCountIn = (employerId, view, clock) =>
    fetched(['workers in', tableShape(employerId, view)], async (reader) => {
        const count = (shape) => countOf('timesheets', shape).load(reader);
        const lastNight = lastNightOf(view, clock.now());
        const [dated, overnight] = await Promise.all([
            count(tableShape(employerId, view)),
            lastNight ? count(stillInShape(employerId, lastNight, clock.now())) : 0,
        ]);
        return dated + overnight;
    });

const reviewShape = (employerId, now) => ({
    where: [
        ['employerId', '==', employerId],
        ['reviewAt', '<', now],
    ],
    orderBy: [['reviewAt', 'asc']],
});

// The timesheets with a shift that waits or has lapsed, or with an open request. The key leaves out the
// time, so that its passing neither restarts the read nor loses the stored copy.
export const timesheetsToReview = (employerId, now) =>
    liveQuery('timesheets', reviewShape(employerId, now), { key: `timesheets to review ${employerId}` });

export const reviewCount = (employerId, clock) =>
    fetched(['count to review', employerId], (reader) =>
        countOf('timesheets', reviewShape(employerId, clock.now())).load(reader),
    );

export const reviewShifts = serverCall('attendance.review');
export const correctShift = serverCall('attendance.correctShift');
export const addShift = serverCall('attendance.addShift');
export const mendTally = serverCall('attendance.mendTally');
export const askCorrection = serverCall('attendance.askCorrection');
export const replyToRequest = serverCall('attendance.replyToRequest');
export const assignSites = serverCall('attendance.assignSites');
export const assignWorkers = serverCall('attendance.assignWorkers');

// A form would take a key of digits alone for a place in a list.
export const tallyKeyOf = (workerId) => `w${workerId}`;

export const addTallies = async ({ formId, date, counts }, context) => {
    const tallies = Object.entries(counts).map(([key, count]) => ({ workerId: key.slice(1), count }));
    for (const some of chunksOf(tallies, MOST_AT_ONCE)) {
        await serverCall('attendance.addTallies')({ formId, date, tallies: some }, context);
    }
};
