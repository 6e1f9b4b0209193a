import { chinaInstant } from '../../../../functions/domain/dates.js';
import { employer, seeker, verifiedEmployer, verifiedSeeker } from '../audiences.js';

export default ({
    employerId,
    workerId,
    site: { id: siteId, lat, lng },
    date,
    shiftId,
    tallyId,
    requestId,
}) => {
    const day = { workerId, date, reason: '核对过了' };
    const at = (time) => chinaInstant(date, time);
    return {
        'attendance.punch': verifiedSeeker(
            { id: 'punch', employerId, siteId, type: 'in', lat, lng, accuracyM: 10 },
            { outsiders: 'not-employed' },
        ),
        'attendance.askCorrection': seeker({ ...day, employerId, shiftId }),
        'attendance.review': verifiedEmployer({ verdict: 'approve', shifts: [{ ...day, shiftId }] }),
        'attendance.correctShift': verifiedEmployer({ ...day, shiftId, outAt: at('16:00') }),
        'attendance.addShift': verifiedEmployer({ workerId, siteId, inAt: at('05:00'), outAt: at('06:00') }),
        'attendance.replyToRequest': verifiedEmployer({ ...day, id: requestId }),
        'attendance.addTallies': verifiedEmployer({ date, tallies: [{ workerId, count: 1 }] }),
        'attendance.mendTally': verifiedEmployer({ ...day, tallyId, count: 90 }),
        'attendance.assignSites': verifiedEmployer({ workerId, siteIds: [siteId] }),
        'attendance.assignWorkers': verifiedEmployer({ siteId, workerIds: [workerId], assigned: true }),
        'download attendanceSheet': employer(null, { whileSuspended: true }),
    };
};
