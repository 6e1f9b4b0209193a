// What lies under the marks: streets where they are packed; otherwise the base map from afar and,
// close up, a grid with a small locator map in the corner.
import L from 'leaflet';
import { gridOver } from './grid.js';
import { baseLayer, hasStreets, LAST_BASE_ZOOM, streetLayer, unlabelledLayer } from './ground.js';

const LOCATOR_ZOOM = 8;

// Returns the function that brings it up to date; `origin` is where the grid's lines cross.
export const createBackdrop = (map, language) => {
    const [base, streets] = [baseLayer(language), streetLayer(language)];
    const grid = L.featureGroup().addTo(map);
    const locator = L.map('locator', {
        zoomControl: false,
        attributionControl: false,
        keyboard: false,
        layers: [unlabelledLayer()],
    });

    return (origin = map.getCenter()) => {
        const onStreets = hasStreets(map, map.getCenter(), map.getZoom());
        const onGrid = !onStreets && Math.round(map.getZoom()) > LAST_BASE_ZOOM;
        map.removeLayer(onStreets ? base : streets).addLayer(onStreets ? streets : base);
        grid.clearLayers();
        locator.getContainer().classList.toggle('shown', onGrid);
        if (onGrid) {
            grid.addLayer(gridOver(map, origin)).bringToBack();
            locator.setView(origin, LOCATOR_ZOOM, { animate: false });
        }
    };
};
