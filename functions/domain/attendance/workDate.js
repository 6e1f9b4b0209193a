// The date to which a shift's work belongs.
import { addDays, chinaDate, chinaTime, HOUR_MS } from '../dates.js';

export const NIGHT_ENDS = '04:00';
const LONGEST_BREAK_MS = 2 * HOUR_MS;

// A meal break over midnight starts no second day. `lastOut` is the { at, date } of the shift before.
export const workDateOf = (inAt, lastOut) => {
    const date = chinaDate(inAt);
    const resumed =
        lastOut &&
        inAt >= lastOut.at &&
        inAt - lastOut.at <= LONGEST_BREAK_MS &&
        chinaTime(inAt) < NIGHT_ENDS &&
        lastOut.date === addDays(date, -1);
    return resumed ? lastOut.date : date;
};
