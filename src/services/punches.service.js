// Sends a punch, and keeps each user's punches on the phone under a storage key of their own.
import { serverCall } from './calls.service.js';

const FORMAT = 1;

const keyOf = (uid) => `punches ${uid}`;

export const sendPunch = serverCall('attendance.punch', { timeoutMs: 20_000 });

const punchesIn = (text) => {
    try {
        const { format, punches } = JSON.parse(text);
        return format === FORMAT && Array.isArray(punches) ? punches : null;
    } catch {
        return null;
    }
};

// What this version cannot read is set aside whole, so that it neither is lost nor stops today's punch.
export const readPunches = async (device, uid) => {
    const text = await device.storage.getItem(keyOf(uid));
    const punches = text === null ? [] : punchesIn(text);
    if (!punches) {
        await device.storage.setItem(`${keyOf(uid)} unread ${device.clock.now()}`, text);
        await device.storage.removeItem(keyOf(uid));
        device.reportError(new Error('Stored punches could not be read, and were set aside'));
    }
    return punches ?? [];
};

export const writePunches = ({ storage }, uid, punches) =>
    punches.length > 0
        ? storage.setItem(keyOf(uid), JSON.stringify({ format: FORMAT, punches }))
        : storage.removeItem(keyOf(uid));
