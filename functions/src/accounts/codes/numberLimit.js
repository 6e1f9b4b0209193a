// A number gets one code a minute and ten in any 24 hours.
import { DAY_MS } from '../../../domain/dates.js';
import { refuse } from '../../../domain/refusal.js';

// Returns the times of the sends that still count.
export const checkNumberLimit = (sentTimes, now, settings) => {
    const recent = sentTimes.filter((sentAt) => now - sentAt < DAY_MS);
    if (recent.length >= settings.CODES_PER_NUMBER_DAY) {
        refuse('codes-used-up', { againAt: recent[0] + DAY_MS });
    }
    const waitMs = settings.CODE_GAP_SECONDS * 1000 - Math.abs(now - (recent.at(-1) ?? 0));
    return waitMs > 0 ? refuse('code-too-soon', { seconds: Math.ceil(waitMs / 1000) }) : recent;
};
