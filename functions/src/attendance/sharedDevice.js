// Whether one phone punched for several of an employer's workers on a work date.
import { idFrom } from '../core/documents.js';

// It differs for each employer, so that two of them cannot compare phones. "unknown" is what the
// phone's library gives when it has no id.
export const deviceKeyOf = ({ employerId, deviceId }) =>
    deviceId && deviceId !== 'unknown' ? idFrom(employerId, deviceId) : null;

// Asked at check-out, when everyone who used the phone that morning is on record. It is a plain query,
// outside the punch's transaction, since no pay rests on the answer.
export const sharesDevice = async (db, { employerId, workerId, lastPunch }, { date, deviceKey }) => {
    const keys = [...new Set([lastPunch.deviceKey, deviceKey])].filter(Boolean);
    if (keys.length === 0) {
        return false;
    }
    const others = await db
        .collection('attendance')
        .where('employerId', '==', employerId)
        .where('deviceKey', 'in', keys)
        .where('date', '==', date)
        .where('workerId', '!=', workerId)
        .limit(1)
        .get();
    return !others.empty;
};
