// Rebuilds the committed base pack and the city centres. docs/map.md says where the sources come from.
import fs from 'node:fs';
import path from 'node:path';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT from 'geojson-vt';
import { read as readShapefile } from 'shapefile';
import { readPlaces } from './packer/places.js';
import { writePack } from './packer/writePack.js';
import { ZOOMS } from './page/chunkName.js';

const [naturalEarth, packages] = process.argv.slice(2);
if (!packages) {
    console.error('Usage: npm run map:base -- NATURAL_EARTH_FOLDER PLACE_PACKAGES_FOLDER');
    process.exit(1);
}

const AREA = { west: 73, east: 135.5, north: 54, south: 15 };

// So that a far view of the area is not ringed with blanks.
const WHOLE_WORLD_TO_ZOOM = 3;

const SHAPEFILES = {
    sea: 'physical/ne_10m_ocean',
    lakes: 'physical/ne_10m_lakes',
    rivers: 'physical/ne_10m_rivers_lake_centerlines',
    urban: 'cultural/ne_10m_urban_areas',
    rail: 'cultural/ne_10m_railroads',
    roads: 'cultural/ne_10m_roads',
};

const feature = (geometry, properties) => ({ type: 'Feature', geometry, properties });

const sliced = (features) =>
    new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: ZOOMS.base.last, indexMaxZoom: 2 });

const layers = {};
for (const [layer, file] of Object.entries(SHAPEFILES)) {
    const { features } = await readShapefile(path.join(naturalEarth, `${file}.shp`));
    layers[layer] = sliced(
        features
            .filter(({ geometry, properties }) => geometry && !properties.featurecla?.startsWith('Ferry'))
            .map(({ geometry, properties }) =>
                feature(geometry, { firstZoom: Math.floor(properties.min_zoom ?? 7) }),
            ),
    );
}

const { places, centres } = readPlaces(packages);
layers.places = sliced(
    places.map(({ lat, lng, name, latin, firstZoom }) =>
        feature({ type: 'Point', coordinates: [lng, lat] }, { name, 'name:latin': latin, firstZoom }),
    ),
);

const column = (lng, z) => Math.floor(((lng + 180) / 360) * 2 ** z);
const row = (lat, z) =>
    Math.floor(((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** z);

const tileAt = (z, x, y) => {
    const filled = Object.entries(layers).flatMap(([layer, index]) => {
        const features = index.getTile(z, x, y)?.features.filter(({ tags }) => tags.firstZoom <= z) ?? [];
        return features.length > 0 ? [[layer, { features }]] : [];
    });
    return filled.length > 0
        ? [{ z, x, y, bytes: () => fromGeojsonVt(Object.fromEntries(filled), { version: 2 }) }]
        : [];
};

const tiles = [];
for (let z = ZOOMS.base.first; z <= ZOOMS.base.last; z++) {
    const { west, east, north, south } =
        z <= WHOLE_WORLD_TO_ZOOM ? { west: -180, east: 179, north: 85, south: -85 } : AREA;
    for (let x = column(west, z); x <= column(east, z); x++) {
        for (let y = row(north, z); y <= row(south, z); y++) {
            tiles.push(...tileAt(z, x, y));
        }
    }
}

console.log(writePack({ name: 'base', side: 16, tiles }));
fs.writeFileSync(
    path.join(import.meta.dirname, '../src/components/map/cityCentres.json'),
    JSON.stringify(centres),
);
console.log(`Placed ${Object.keys(centres).length} cities`);
