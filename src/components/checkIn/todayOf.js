// Where a worker's day stands with one employer: { state, tone, date, at }.
import { dateOfCheckIn, nextPunchType } from '@gongdao/functions/domain/attendance/punch.js';
import { nextTermsOf, termsOn } from '@gongdao/functions/domain/crew.js';
import { chinaDate } from '@gongdao/functions/domain/dates.js';

export const todayOf = (crew, now) => {
    const { openShift, lastOut } = crew;
    const date = dateOfCheckIn(crew, now);
    if (openShift) {
        const shift = { date: openShift.date, at: openShift.inAt };
        return nextPunchType(crew, now) === 'out'
            ? { state: 'working', tone: 'info', ...shift }
            : { state: 'lapsed', tone: 'wait', ...shift };
    }
    if (lastOut && (lastOut.date === date || chinaDate(lastOut.at) === date)) {
        return { state: 'done', tone: 'good', ...lastOut };
    }
    const next = !termsOn(crew, date) && nextTermsOf(crew, date);
    return { state: next ? 'early' : 'notYet', tone: 'quiet', date, startDate: next?.startDate };
};
