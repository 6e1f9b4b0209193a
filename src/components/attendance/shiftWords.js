// Shifts and days in words and tones.
import { chinaDate, chinaTime, daysBetween, HOUR_MS } from '@gongdao/functions/domain/dates.js';
import { dotted } from '../../utils/dotted.js';

export const STANDING_TONES = {
    ok: 'good',
    open: 'info',
    suspect: 'wait',
    held: 'wait',
    missed: 'wait',
    lapsed: 'wait',
    rejected: 'bad',
    evidence: 'quiet',
};

export const DAY_TONES = {
    paid: 'good',
    failed: 'bad',
    unpaid: 'info',
    review: 'wait',
    open: 'info',
    nothing: 'quiet',
};

export const hoursIn = (ms) => Math.round((10 * ms) / HOUR_MS) / 10;

// A time as seen from a work date: "17:00", "06:00 next day", or in full.
export const timeFrom = (date, at, { t, format }) =>
    [chinaTime(at), t('attendance.nextDay', { at })][daysBetween(date, chinaDate(at))] ?? format.moment(at);

export const spanOf = ({ date, inAt, outAt }, words) => {
    const [from, to] = [inAt, outAt !== inAt && outAt].map((at) => at && timeFrom(date, at, words));
    if (from && to) {
        return `${from} – ${to}`;
    }
    return words.t(from ? 'attendance.onlyFrom' : 'attendance.onlyTo', { time: from || to });
};

export const workWords = ({ timeMs, pieces }, { t, format }) =>
    dotted(timeMs > 0 && format.duration(timeMs), pieces > 0 && t('attendance.pieces', { count: pieces }));
