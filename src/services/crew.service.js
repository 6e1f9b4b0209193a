// Crew records: one for each employer and worker.
import { liveDoc, liveQuery } from './sources.service.js';

const LATEST_EMPLOYERS = 30;

// A worker's employers, those with the latest work first.
export const employersOf = (workerId) =>
    liveQuery(
        'crew',
        { where: [['workerId', '==', workerId]], orderBy: [['lastDate', 'desc']], limit: LATEST_EMPLOYERS },
        { stored: 'always' },
    );

// A day worker can have more employers than `latest` holds, and an earlier one may still owe wages.
export const owingEmployersBeyond = (latest) =>
    latest.length === LATEST_EMPLOYERS &&
    liveQuery(
        'crew',
        {
            where: [
                ['workerId', '==', latest[0].workerId],
                ['unpaidMonths', '!=', []],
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
            orderBy: [['lastDate', 'desc']],
        },
        { stored: !nameFilter },
    );

// These two give more than is asked for, and their screens narrow the rows by the terms in force.
export const pieceWorkersOf = (employerId, date, nameFilter) =>
    liveQuery(
        'crew',
        {
            where: [['employerId', '==', employerId], nameFilter, ['lastPieceDate', '>=', date]],
            orderBy: [['lastPieceDate', 'desc']],
        },
        { stored: !nameFilter },
    );

export const workersByLastWork = (employerId, date, nameFilter) =>
    liveQuery(
        'crew',
        {
            where: [['employerId', '==', employerId], nameFilter, ['lastDate', '>=', date]],
            orderBy: [
                ['lastWorkDate', 'asc'],
                ['lastDate', 'asc'],
            ],
        },
        { stored: !nameFilter },
    );
