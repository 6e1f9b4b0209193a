// Day work: jobs by date, bookings, crew codes and the work record.
import { answerOf, fetched, liveQuery } from './sources.service.js';
import { serverCall } from './calls.service.js';
import { asFeedRows, listedIn } from './feed.service.js';

const MOST_SHOWN = 20;

// The flexible jobs that have a shift on a date from a time on, the shortest first.
export const jobsOn = (seeker, city, date, from = '00:00') =>
    fetched(
        ['jobsOn', city, date, from, seeker.city, seeker.trades, seeker.prefersFlexible],
        async ({ backend, limit }) => {
            const read = (query) => query.readOnce({ backend });
            const where = [
                ...listedIn(city),
                ['lastDate', '>=', date],
                ['firstDate', '<=', date],
                ['shiftStart', '>=', from],
            ];
            const orderBy = [
                ['lastDate', 'asc'],
                ['firstDate', 'asc'],
                ['shiftStart', 'asc'],
            ];
            return asFeedRows(await read(liveQuery('jobs', { where, orderBy, limit })), seeker, read);
        },
        { excerptsOf: 'jobs' },
    );

export const bookJob = serverCall('dayWork.book', { timeoutMs: 60_000 });

export const cancelBooking = serverCall('dayWork.cancelBooking');

export const bookingsOf = (workerId) =>
    liveQuery('employments', {
        where: [
            ['workerId', '==', workerId],
            ['booked', '==', true],
            ['active', '==', true],
        ],
        limit: MOST_SHOWN,
    });

// These two are lists of one or none, since the rules do not say whether a document is missing.
const ownForJob = (path, owner) => (uid, jobId) =>
    liveQuery(path, {
        where: [
            [owner, '==', uid],
            ['jobId', '==', jobId],
        ],
        limit: 1,
    });

export const crewCodeFor = ownForJob('crewCodes', 'employerId');

export const passFor = ownForJob('jobPasses', 'seekerId');

export const passesOf = (seekerId) =>
    liveQuery('jobPasses', {
        where: [['seekerId', '==', seekerId]],
        orderBy: [['createdAt', 'desc']],
        limit: MOST_SHOWN,
    });

export const makeCrewCode = serverCall('dayWork.makeCode');

export const stopCrewCode = serverCall('dayWork.stopCode');

export const shareCrewCode = ({ message }, { device }) => device.shareText(message);

export const enterCrewCode = serverCall('dayWork.enterCode');

export const inviteBack = serverCall('dayWork.inviteBack', { timeoutMs: 60_000 });

export const ownWorkRecord = () => answerOf('dayWork.ownRecord', {});

export const showWorkRecord = serverCall('dayWork.showRecord');
