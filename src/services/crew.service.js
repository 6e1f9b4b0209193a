// Crew records: one for each employer and worker.
import { headOf, liveDoc, liveQuery } from './sources.service.js';

const LATEST_EMPLOYERS = 30;
// How many of them the app follows from its start, whatever screen is open.
export const FOLLOWED_EMPLOYERS = 8;
const BY_NAME = ['workerName', 'asc'];

// A worker's employers, those with the latest work first.
export const employersOf = (workerId) =>
    liveQuery(
        'crew',
        { where: [['workerId', '==', workerId]], orderBy: [['lastDate', 'desc']], limit: LATEST_EMPLOYERS },
        { stored: 'always' },
    );

export const followedEmployersOf = (workerId) => headOf(employersOf(workerId), FOLLOWED_EMPLOYERS);

// A day worker can have more employers than `latest` holds, and an earlier one may still owe wages.
export const owingEmployersBeyond = (latest) =>
    latest.length >= FOLLOWED_EMPLOYERS &&
    liveQuery(
        'crew',
        {
            where: [
                ['workerId', '==', latest[0].workerId],
                // Monthly pay is earned with no timesheet.
                { anyOf: [[['unpaidMonths', '!=', []]], [['everMonthly', '==', true]]] },
            ],
            limit: LATEST_EMPLOYERS,
        },
        { stored: 'always' },
    );

export const crewRecord = (crewId) => liveDoc(`crew/${crewId}`);

// An employer's workers, with those who have left coming last.
export const workersOf = (employerId, { since, nameFilter } = {}) =>
    liveQuery(
        'crew',
        {
            where: [['employerId', '==', employerId], nameFilter, since && ['lastDate', '>=', since]],
            orderBy: [['lastDate', 'desc'], BY_NAME],
        },
        { stored: !nameFilter },
    );

// These two give more than is asked for, and their screens narrow the rows by the terms in force.
export const pieceWorkersOf = (employerId, date, nameFilter) =>
    liveQuery(
        'crew',
        {
            where: [['employerId', '==', employerId], nameFilter, ['lastPieceDate', '>=', date]],
            orderBy: [['lastPieceDate', 'desc'], BY_NAME],
        },
        { stored: !nameFilter },
    );

// Someone who is assigned to no site may punch at any.
const mayPunchAt = (siteId) => ({
    anyOf: [[['siteIds', 'array-contains', siteId]], [['siteIds', '==', []]]],
});

// A query takes one array filter, so a search by name leaves the site for the screen to apply.
export const workersByLastWork = (employerId, { date, siteId }, nameFilter) =>
    liveQuery(
        'crew',
        {
            where: [
                ['employerId', '==', employerId],
                nameFilter || (siteId && mayPunchAt(siteId)),
                ['lastDate', '>=', date],
                ['firstDate', '<=', date],
            ],
            orderBy: [
                ['lastWorkDate', 'asc'],
                ['lastDate', 'asc'],
                ['firstDate', 'asc'],
            ],
        },
        { stored: !nameFilter },
    );
