// How the tiles are drawn: the base pack, and over it any street pack in OpenMapTiles' layers.
import {
    CenteredTextSymbolizer,
    exp,
    leafletLayer,
    LineLabelSymbolizer,
    LineSymbolizer,
    PolygonSymbolizer,
} from 'protomaps-leaflet';
import { hue } from '../../src/theme/look.js';
import { ZOOMS } from './chunkName.js';
import { archiveOf, covers, isPacked } from './packs.js';

// The base pack's lines can be a kilometre off, so closer than this they would mislead.
export const LAST_BASE_ZOOM = 13;

const INK = { water: '#C5DCF2', urban: '#E7E6E3', building: '#D9D8D5', rail: '#A9B0BD', highway: '#EDC98B' };

const area = (dataLayer, fill) => ({ dataLayer, symbolizer: new PolygonSymbolizer({ fill }) });

const line = (dataLayer, look, filter) => ({ dataLayer, filter, symbolizer: new LineSymbolizer(look) });

const ofClass =
    (pattern) =>
    (zoom, { props }) =>
        pattern.test(props.class);

const widening = (far, near) =>
    exp(1.5, [
        [11, far],
        [18, near],
    ]);

const RAIL = { color: INK.rail, width: 1 };

const BASE_RULES = [
    area('urban', INK.urban),
    area('sea', INK.water),
    area('lakes', INK.water),
    line('rivers', { color: INK.water, width: widening(1.5, 14) }),
    line('rail', RAIL),
    { ...line('roads', { color: INK.highway, width: widening(1.6, 16) }), minzoom: 6 },
];

const STREET_RULES = [
    area('water', INK.water),
    line('waterway', { color: INK.water, width: widening(1, 8) }),
    area('building', INK.building),
    line('transportation', RAIL, ofClass(/^rail$/)),
    line(
        'transportation',
        { color: hue.surface, width: widening(0.5, 12) },
        ofClass(/^(secondary|tertiary|minor|service|track)$/),
    ),
    line(
        'transportation',
        { color: INK.highway, width: widening(1.6, 18) },
        ofClass(/^(motorway|trunk|primary)$/),
    ),
];

const lettering = (language, size, weight = 400) => ({
    labelProps: language === 'zh' ? ['name:zh', 'name', 'name:latin'] : ['name:en', 'name:latin', 'name'],
    font: `${weight} ${size}px sans-serif`,
    fill: hue.secondary,
    stroke: hue.surface,
    width: 1.5,
});

const isCity = (zoom, { props }) => props.firstZoom <= 5;

const layerOf = (name, rules) =>
    leafletLayer({
        url: archiveOf(name),
        maxDataZoom: ZOOMS[name].last,
        noWrap: true,
        attribution: '',
        ...rules,
    });

export const unlabelledLayer = () => layerOf('base', { paintRules: BASE_RULES });

export const baseLayer = (language) =>
    layerOf('base', {
        maxZoom: LAST_BASE_ZOOM,
        paintRules: BASE_RULES,
        labelRules: [
            { filter: isCity, symbolizer: new CenteredTextSymbolizer(lettering(language, 13, 600)) },
            {
                filter: (...seen) => !isCity(...seen),
                symbolizer: new CenteredTextSymbolizer(lettering(language, 12)),
            },
        ].map((rule) => ({ ...rule, dataLayer: 'places' })),
    });

export const streetLayer = (language) =>
    layerOf('streets', {
        paintRules: STREET_RULES,
        labelRules: [
            { dataLayer: 'place', symbolizer: new CenteredTextSymbolizer(lettering(language, 13, 600)) },
            {
                dataLayer: 'transportation_name',
                symbolizer: new LineLabelSymbolizer(lettering(language, 12)),
            },
        ],
    });

// The renderer draws each tile one zoom closer than its own.
export const hasStreets = (map, place, zoom) => {
    const z = Math.min(Math.round(zoom) - 1, ZOOMS.streets.last);
    const { x, y } = map.project(place, z).divideBy(256).floor();
    return covers('streets', { z, x, y });
};

export const credits = () =>
    [
        'Natural Earth',
        'GeoNames (CC BY)',
        isPacked('streets') && '© OpenMapTiles © OpenStreetMap contributors',
    ]
        .filter(Boolean)
        .join(' · ');
