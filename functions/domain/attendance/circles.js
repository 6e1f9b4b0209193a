// Where a worker may punch. The Check-in screen and the server ask the same questions.
import { metresBetween } from '../distance.js';

const circleOf = ({ id, name, lat, lng, radiusM }) => ({ id, name, lat, lng, radiusM });

export const mayPunchAt = ({ siteIds }, siteId) => siteIds.length === 0 || siteIds.includes(siteId);

// For a check-out, the circle that was checked into serves whatever has become of its site.
export const circlesFor = (crew, sites, type) => [
    ...(type === 'out' && crew.openShift ? [crew.openShift.site] : []),
    ...sites.filter((site) => !site.archived && mayPunchAt(crew, site.id)).map(circleOf),
];

// Returns { site, distanceM, inside }: a circle that holds the position, or else the one whose edge is
// the shortest walk away. Null when there is no circle.
export const placeAmong = (circles, position) => {
    const walkM = ({ site, distanceM }) => Math.max(0, distanceM - site.radiusM);
    const [best] = circles
        .map((site) => ({ site, distanceM: metresBetween(position, site) }))
        .sort((one, other) => walkM(one) - walkM(other) || one.distanceM - other.distanceM);
    return best ? { ...best, inside: best.distanceM <= best.site.radiusM } : null;
};
