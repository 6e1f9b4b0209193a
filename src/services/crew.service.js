// Crew records: one for each employer and worker.
import { liveDoc, liveQuery } from './sources.service.js';

// A worker's employers, those with the latest work first.
export const employersOf = (workerId) =>
    liveQuery(
        'crew',
        { where: [['workerId', '==', workerId]], orderBy: [['lastDate', 'desc']], limit: 30 },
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
