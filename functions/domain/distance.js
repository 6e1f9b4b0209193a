// Great-circle distance between WGS-84 points.
export const EARTH_RADIUS_M = 6_371_008.8;

const radians = (degrees) => (degrees * Math.PI) / 180;
const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;

export const metresBetween = (from, to) => {
    const chord =
        haversine(to.lat - from.lat) +
        Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lng - from.lng);
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
};
