// What stands above the check-in button: why it is disabled and the remedy, or a warning that lets the punch go on.
import { dateOfCheckIn } from '@gongdao/functions/domain/attendance/punch.js';
import { WORST_ACCURACY_M } from '@gongdao/functions/domain/attendance/suspicion.js';
import { nextTermsOf, termsOn } from '@gongdao/functions/domain/crew.js';

const stop = (words, more) => ({ words, tone: 'wait', blocks: true, ...more });
const warn = (words, more) => ({ words, tone: 'wait', ...more });

const SITES_MISSING = { ready: 'checkIn.advice.noSite', loading: 'common.loading' };

const goesByShifts = (terms) => ['hourly', 'daily'].includes(terms?.payType);

// The first that applies is shown.
const ADVICE = {
    notEmployed({ crew, now, type }) {
        const date = dateOfCheckIn(crew, now);
        const next = nextTermsOf(crew, date);
        const words = next ? 'checkIn.advice.notStarted' : 'checkIn.advice.ended';
        return type === 'in' && !termsOn(crew, date) && stop(words, { values: next, tone: 'info' });
    },
    noSite: ({ circles, sitesState }) =>
        circles.length === 0 && stop(SITES_MISSING[sitesState] ?? 'checkIn.advice.sitesNotSaved'),
    noPosition: ({ fault, approximate }) =>
        fault && stop(`refusals.${fault}`, { settings: approximate || fault === 'location-denied' }),
    locating: ({ place }) => !place && stop('checkIn.advice.locating', { tone: 'info' }),
    approximate: ({ approximate, place }) =>
        approximate && warn('checkIn.advice.approximate', { settings: true, blocks: !place.inside }),
    outside: ({ place: { inside, distanceM, site } }) =>
        !inside &&
        stop('checkIn.advice.outside', { values: { walkM: Math.max(1, distanceM - site.radiusM) } }),
    leavesShiftOpen: ({ crew, type }) =>
        type === 'in' &&
        crew.openShift &&
        warn(
            goesByShifts(termsOn(crew, crew.openShift.date))
                ? 'checkIn.advice.forgot'
                : 'checkIn.advice.unended',
        ),
    mocked: ({ position }) => position.mocked && warn('checkIn.advice.mocked'),
    rough: ({ position }) => position.accuracyM > WORST_ACCURACY_M && warn('checkIn.advice.rough'),
    offline: ({ online }) => !online && warn('checkIn.advice.offline', { tone: 'info' }),
};

// Returns { words, values, tone, blocks, settings }, or null.
export const adviceFor = (facts) =>
    Object.values(ADVICE).reduce((found, advise) => found || advise(facts) || null, null);
