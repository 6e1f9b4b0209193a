// The crew records with which the worker can punch now or soon, with this phone's punches in them.
// One with a shift in progress comes first, then those in force today, the nearest hours first.
import { dateOfCheckIn, nextPunchType } from '@gongdao/functions/domain/attendance/punch.js';
import { nextTermsOf, termsOn } from '@gongdao/functions/domain/crew.js';
import { addDays, chinaDate } from '@gongdao/functions/domain/dates.js';
import { shiftOn } from '@gongdao/functions/domain/jobs/shiftHours.js';
import { useSelector } from 'react-redux';
import { employersOf, FOLLOWED_EMPLOYERS, followedEmployersOf } from '../services/crew.service.js';
import { selectPunches, withPunches } from '../store/punchQueue.js';
import { useAccount } from './useAccount.js';
import { useNow } from './useNow.js';
import { useValue } from './useValue.js';

const DAYS_TO_CHECK_OUT = 2;

// How long before or after today's hours it is.
const offShiftMs = (crew, now) => {
    const date = dateOfCheckIn(crew, now);
    const terms = termsOn(crew, date);
    const { startAt = now, endAt = now } = terms ? shiftOn(terms, date) : {};
    return Math.max(0, startAt - now, now - endAt);
};

// With many bookings ahead, today's employer may come after those who are always followed.
const useEmployersSince = (date) => {
    const { uid } = useAccount();
    const followed = useValue(followedEmployersOf(uid));
    const many = followed.value?.[FOLLOWED_EMPLOYERS - 1]?.lastDate >= date;
    const all = useValue(many && employersOf(uid));
    return many ? all : followed;
};

export const useCurrentEmployers = () => {
    const now = useNow();
    const read = useEmployersSince(addDays(chinaDate(now), -DAYS_TO_CHECK_OUT - 1));
    const punches = useSelector(selectPunches);

    // A shift left open on the last day can still be ended, and a last night's pay is seen in the morning.
    const isCurrent = (crew) =>
        nextTermsOf(crew, addDays(dateOfCheckIn(crew, now), crew.openShift ? -DAYS_TO_CHECK_OUT : 0)) ||
        (crew.lastOut && chinaDate(crew.lastOut.at) === chinaDate(now));
    const rank = (crew) =>
        nextPunchType(crew, now) === 'out' ? 0 : termsOn(crew, dateOfCheckIn(crew, now)) ? 1 : 2;
    const crews = (read.value ?? [])
        .map((crew) => withPunches(crew, punches))
        .filter(isCurrent)
        .sort((one, other) => rank(one) - rank(other) || offShiftMs(one, now) - offShiftMs(other, now));
    return { read, crews, punches, now };
};
