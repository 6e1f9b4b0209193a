// What the app has drawn on the map: pins, their circles, and the worker.
import L from 'leaflet';
import { hue } from '../../src/theme/look.js';

const MOST_NAMED = 12;
const STILL = { interactive: false, keyboard: false };

const PIN = L.divIcon({ className: 'pin', iconSize: [24, 30], iconAnchor: [12, 30] });

// Leaflet takes a string for HTML, so words go in as an element's text.
const label = (words, at, options) =>
    L.tooltip({ permanent: true, opacity: 1, ...options })
        .setLatLng(at)
        .setContent(Object.assign(document.createElement('span'), { textContent: words }));

const ring = (at, radius, color, look) =>
    L.circle(at, { ...STILL, radius, color, fillOpacity: 0.1, ...look });

// Each label stands on the side away from the other mark, so that neither hides the line between them.
const beside = (above, height) =>
    above ? { direction: 'top', offset: [0, -height] } : { direction: 'bottom', offset: [0, 6] };

const placeMarks = (place, named, worker) => [
    place.radiusM && ring(place, place.radiusM, hue.accent, { weight: 2, className: 'circle' }),
    L.marker(place, { ...STILL, icon: PIN }),
    named && place.name && label(place.name, place, beside(!(worker?.lat > place.lat), 26)),
];

const workerMarks = (worker, site) => {
    const color = hue[worker.tone];
    return [
        ring(worker, worker.accuracyM, color, { weight: 1, opacity: 0.4 }),
        L.polyline([site, worker], { ...STILL, color, weight: 2, dashArray: '2 6' }),
        L.circleMarker(worker, {
            ...STILL,
            pane: 'popupPane',
            radius: 8,
            color: hue.surface,
            fillColor: color,
            fillOpacity: 1,
        }),
        worker.label && label(worker.label, worker, beside(worker.lat > site.lat, 6)),
    ];
};

export const marksOf = ({ places, worker }) =>
    [
        ...places.map((place) => placeMarks(place, places.length <= MOST_NAMED, worker)),
        worker ? workerMarks(worker, places[0]) : [],
    ].map((marks) => L.layerGroup(marks.filter(Boolean)));

export const boundsOf = ({ places, worker }) =>
    places.reduce(
        (bounds, place) => bounds.extend(L.latLng(place).toBounds(2 * (place.radiusM ?? 0))),
        L.latLngBounds(worker ? [worker] : []),
    );
