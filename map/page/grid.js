// A grid of 50 m squares, or 250 m ones from further off, for judging distance where there are no streets.
import L from 'leaflet';
import { hue } from '../../src/theme/look.js';

const METRES_PER_DEGREE = 111_195;
const LOOK = { color: hue.outline, opacity: 0.25, weight: 1, interactive: false };

const steps = (origin, step, from, to) => {
    const first = Math.ceil((from - origin) / step);
    return Array.from(
        { length: Math.ceil((to - from) / step) },
        (_, index) => origin + (first + index) * step,
    );
};

export const gridOver = (map, origin) => {
    const tall = (map.getZoom() >= 15.5 ? 50 : 250) / METRES_PER_DEGREE;
    const wide = tall / Math.cos((origin.lat * Math.PI) / 180);
    const view = map.getBounds().pad(1);
    const [south, north, west, east] = [view.getSouth(), view.getNorth(), view.getWest(), view.getEast()];
    return L.polyline(
        [
            ...steps(origin.lat, tall, south, north).map((lat) => [west, east].map((lng) => [lat, lng])),
            ...steps(origin.lng, wide, west, east).map((lng) => [south, north].map((lat) => [lat, lng])),
        ],
        LOOK,
    );
};
