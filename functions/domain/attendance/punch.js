// Whether a punch is taken, and what it does to the crew record. The phone runs its queue through the
// same rules, to know what comes next while it is offline.
import { termsOn } from '../crew.js';
import { chinaDate } from '../dates.js';
import { LIMITS } from '../limits.js';
import { refuse } from '../refusal.js';
import { circlesFor, placeAmong } from './circles.js';
import { hasLapsed, suspicionOf } from './suspicion.js';
import { workDateOf } from './workDate.js';

// A lapsed shift still takes an `out`, but its worker has most likely come to start the next one.
export const nextPunchType = ({ openShift }, now) => (openShift && !hasLapsed(openShift, now) ? 'out' : 'in');

// An `in` first closes a shift that is still open, at that shift's own start.
export const dateOfCheckIn = ({ openShift, lastOut }, at) =>
    workDateOf(at, openShift ? { at: openShift.inAt, date: openShift.date } : lastOut);

const checkInsOn = ({ checkIns }, at) => (checkIns?.date === chinaDate(at) ? checkIns.count : 0);

// Where two apply, the earlier one is the answer.
const CHECKS = {
    employed: ({ crew, type, date }) => type === 'out' || termsOn(crew, date) || refuse('not-employed'),
    inside: ({ place }) =>
        place?.inside ||
        refuse('outside', place ? { distanceM: place.distanceM, radiusM: place.site.radiusM } : {}),
    inOrder: ({ crew, at }) => !crew.lastPunch || at >= crew.lastPunch.at || refuse('out-of-order'),
    notInYet: ({ crew, type, at, forgot }) =>
        type === 'out' || forgot || nextPunchType(crew, at) === 'in' || refuse('already-in'),
    inFirst: ({ crew, type }) => type === 'in' || crew.openShift || refuse('not-in'),
    withinLimit: ({ crew, type, at }) =>
        type === 'out' ||
        checkInsOn(crew, at) < LIMITS.checkInsPerDay ||
        refuse('too-many-check-ins', { max: LIMITS.checkInsPerDay }),
};

// A queued `out` for a shift that the employer has ended meanwhile is still taken, as evidence.
const asPunchFindsIt = (crew, { type, queuedAt }) =>
    type === 'out' && queuedAt !== undefined && crew.endedShift
        ? { ...crew, openShift: crew.endedShift }
        : crew;

// Returns the punch as it is to be recorded, or refuses. `input` is that of schemas/attendance.js.
export const judgePunch = ({ crew: stored, sites, input, now }) => {
    const { id, type, lat, lng, accuracyM, mocked, forgot, queuedAt = now } = input;
    const crew = asPunchFindsIt(stored, input);
    const at = Math.min(queuedAt, now);
    const date = type === 'in' ? dateOfCheckIn(crew, at) : crew.openShift?.date;
    const place = placeAmong(circlesFor(crew, sites, type), input);
    Object.values(CHECKS).forEach((check) => check({ crew, type, at, date, place, forgot }));

    const lapsed = type === 'out' && hasLapsed(crew.openShift, at);
    return {
        id,
        type,
        at,
        date,
        shiftId: type === 'in' ? id : crew.openShift.id,
        site: place.site,
        lat,
        lng,
        accuracyM,
        distanceM: place.distanceM,
        ...suspicionOf({ accuracyM, mocked, lapsed, lateMs: now - queuedAt }),
    };
};

// The fields of the crew record that a punch changes.
export const crewChangesOf = (crew, { type, at, date, shiftId, site, deviceKey = null }) => ({
    lastPunch: { type, at, deviceKey },
    ...(crew.endedShift && { endedShift: null }),
    ...(type === 'in'
        ? {
              openShift: { id: shiftId, date, inAt: at, site },
              checkIns: { date: chinaDate(at), count: checkInsOn(crew, at) + 1 },
          }
        : { openShift: null, lastOut: { at, date } }),
});

// The zero-length `out` with which the server closes a forgotten shift.
export const missedOutOf = ({ id, date, inAt, site }) => ({
    id: `${id}-missed`,
    type: 'out',
    at: inAt,
    date,
    shiftId: id,
    site,
    lat: null,
    lng: null,
    accuracyM: null,
    distanceM: null,
    status: 'suspect',
    reasons: ['missed-out'],
    held: false,
});
