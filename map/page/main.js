// The map page. The app sends it a scene, { language, words, movable, places, worker, near }, and it
// answers each tap with the { lat, lng } tapped.
import 'leaflet/dist/leaflet.css';
import './page.css';
import L from 'leaflet';
import { hue } from '../../src/theme/look.js';
import { createBackdrop } from './backdrop.js';
import { credits, hasStreets } from './ground.js';
import { boundsOf, marksOf } from './marks.js';

const CHINA = { lat: 33, lng: 110 };
const ZOOM = { country: 4, city: 10, district: 11, street: 15 };
const MARGIN = 34;
const AT_ONCE = { animate: false };

Object.entries(hue).forEach(([name, colour]) => document.body.style.setProperty(`--${name}`, colour));

const map = L.map('map', {
    zoomControl: false,
    attributionControl: false,
    minZoom: 3,
    maxZoom: 18,
    zoomSnap: 0.25,
    fadeAnimation: false,
});
const marks = L.layerGroup().addTo(map);
let scene;
let tapped;

const setUp = ({ language, words, movable }) => {
    L.control.attribution({ prefix: credits() }).addTo(map);
    L.control.scale({ imperial: false, maxWidth: 80 }).addTo(map);
    if (movable) {
        L.control.zoom({ zoomInTitle: words.zoomIn, zoomOutTitle: words.zoomOut }).addTo(map);
    }
    const updateBackdrop = createBackdrop(map, language);
    map.on('moveend', () => updateBackdrop(scene.places[0]));
};

const frame = () => {
    const [place] = scene.places;
    if (!place) {
        map.setView(scene.near ?? CHINA, scene.near ? ZOOM.city : ZOOM.country, AT_ONCE);
    } else if (place.radiusM) {
        // A pin at the edge needs room for itself and its name.
        const top = scene.places.length > 1 ? 60 : MARGIN;
        map.fitBounds(boundsOf(scene), {
            ...AT_ONCE,
            padding: [MARGIN, MARGIN],
            paddingTopLeft: [MARGIN, top],
        });
    } else {
        map.setView(place, hasStreets(map, place, ZOOM.street) ? ZOOM.street : ZOOM.district, AT_ONCE);
    }
};

// A map that the person can move stays where they put it, until something other than their own tap changes.
const keepsView = (last, { movable, places, near }) => {
    const same = (one, other) => JSON.stringify(one) === JSON.stringify(other);
    if (!last || !movable) {
        return false;
    }
    if (same(places, last.places)) {
        return places.length > 0 || same(near, last.near);
    }
    const [[place], [before]] = [places, last.places];
    return Boolean(place && tapped?.equals(place, 1e-5)) && (!before || before.radiusM === place.radiusM);
};

const show = (next) => {
    const last = scene;
    scene = next;
    if (!last) {
        setUp(scene);
    }
    if (!keepsView(last, scene)) {
        frame();
    }
    marks.clearLayers();
    marksOf(scene).forEach((mark) => marks.addLayer(mark));
};

map.on('resize', ({ oldSize }) => scene && (!scene.movable || oldSize.y === 0) && frame());
map.on('click', ({ latlng }) => {
    tapped = latlng.wrap();
    window.ReactNativeWebView.postMessage(JSON.stringify(tapped));
    // From far off a fingertip covers a county, so the map comes closer for a better tap.
    if (map.getZoom() < ZOOM.city) {
        map.setView(latlng, Math.min(map.getZoom() + 4, ZOOM.district), AT_ONCE);
    }
});

// Android's web view sends its message to the document and iOS's to the window; capturing hears both.
window.addEventListener('message', ({ data }) => show(JSON.parse(data)), true);
