// A position fit to punch with, and the consent that comes before any is read.
import { refuse } from '@gongdao/functions/domain/refusal.js';
import { isPin } from '@gongdao/functions/domain/schemas/sites.js';
import { changeProfile } from './account.service.js';

const PATIENCE_MS = 8000;

const mayLocate = (permission) => permission === 'granted' || permission === 'approximate';

// iOS marks a position that it cannot vouch for with a negative accuracy.
export const isFix = (found) => isPin(found) && Number.isFinite(found.accuracyM) && found.accuracyM >= 0;

// Always a new reading, under today's permission. Indoors a precise one times out, and gets one coarser try.
export const freshPosition = async (device) => {
    const permission = await device.permissions.check('location');
    if (!mayLocate(permission)) {
        refuse('location-denied');
    }
    let found;
    for (const precise of permission === 'granted' ? [true, false] : [false]) {
        found = await device.position.read({ precise, timeoutMs: PATIENCE_MS });
        if (isFix(found)) {
            return found;
        }
    }
    if (found?.fault === 'denied') {
        refuse('location-denied');
    }
    return found?.fault === 'unavailable' ? refuse('location-off') : refuse('location-not-found');
};

export const askForPosition = async (_, { device }) => {
    await device.permissions.request('location');
    return freshPosition(device);
};

export const saveLocationConsent = ({ at }, context) => changeProfile({ locationConsentAt: at }, context);
