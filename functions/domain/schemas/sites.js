// An attendance site: a named circle. firestore.rules holds a client's write to the same bounds.
import { LIMITS } from '../limits.js';
import { refuse } from '../refusal.js';
import { line, readWith, v } from './fields.js';

// 0,0 is what a phone without a fix reports.
export const isPin = (place) =>
    Number.isFinite(place?.lat) &&
    Number.isFinite(place.lng) &&
    Math.abs(place.lat) <= 90 &&
    Math.abs(place.lng) <= 180 &&
    (place.lat !== 0 || place.lng !== 0);

export const pin = readWith(v.optional(v.unknown(), null), (place) =>
    isPin(place) ? { lat: place.lat, lng: place.lng } : refuse('pin-missing'),
);

const isRadius = (metres) =>
    Number.isInteger(metres) && metres >= LIMITS.minRadiusM && metres <= LIMITS.maxRadiusM;

const radiusM = readWith(v.optional(v.unknown(), null), (metres) =>
    isRadius(metres) ? metres : refuse('radius-range', { min: LIMITS.minRadiusM, max: LIMITS.maxRadiusM }),
);

export const siteInput = v.object({ name: line(LIMITS.nameChars), pin, radiusM });
