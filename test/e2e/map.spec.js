// The map page by itself, loaded from files as a phone loads it.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { expect, test } from '@playwright/test';
import GeoJSONVT from 'geojson-vt';
import { PNG } from 'pngjs';
import { SHENZHEN } from '../../dev/actors/places.js';

// The suite's own copy, since `npm run dev` builds the page afresh while another test runs it.
const BUILT_MAP = 'dist/browser/map';
const [WATER, URBAN, BUILDING] = ['c5dcf2', 'e7e6e3', 'd9d8d5'];

test.use({ viewport: { width: 360, height: 260 }, offline: true });

const show = async (page, folder, place) => {
    await page.goto(pathToFileURL(`${folder}/index.html`).href);
    const scene = JSON.stringify({ language: 'zh', places: [place] });
    await page.evaluate((data) => document.dispatchEvent(new MessageEvent('message', { data })), scene);
};

const colourAt = (page, x, y) =>
    expect.poll(async () => {
        const { data } = PNG.sync.read(await page.screenshot({ clip: { x, y, width: 1, height: 1 } }));
        return data.toString('hex', 0, 3);
    });

test('the bundled tiles draw the coast, with their credits', async ({ page }) => {
    await show(page, BUILT_MAP, SHENZHEN);
    await colourAt(page, 40, 180).toBe(WATER);
    await colourAt(page, 240, 30).toBe(URBAN);
    await expect(page.locator('.leaflet-control-attribution')).toHaveText('Natural Earth · GeoNames (CC BY)');
});

test('one command adds street tiles, and a folder without any changes nothing', async ({ page }, {
    outputDir,
}) => {
    const [input, folder] = [`${outputDir}/tiles`, `${outputDir}/map`];
    const corners = [
        [-1, -1],
        [1, -1],
        [1, 1],
        [-1, 1],
        [-1, -1],
    ];
    const building = {
        type: 'Polygon',
        coordinates: [
            corners.map(([east, north]) => [SHENZHEN.lng + east / 500, SHENZHEN.lat + north / 500]),
        ],
    };
    const index = new GeoJSONVT(building, { indexMaxZoom: 14, indexMaxPoints: 0 });
    for (const { z, x, y } of index.tileCoords) {
        fs.mkdirSync(`${input}/${z}/${x}`, { recursive: true });
        fs.writeFileSync(
            `${input}/${z}/${x}/${y}.pbf`,
            gzipSync(fromGeojsonVt({ building: index.getTile(z, x, y) ?? { features: [] } })),
        );
    }
    fs.cpSync(BUILT_MAP, folder, { recursive: true });

    const pack = (from) => spawnSync('npm', ['run', 'map:streets', '--', from, `--into=${folder}`]).status;
    expect([pack(input), pack(`${outputDir}/missing`)]).toEqual([0, 1]);

    await show(page, folder, { ...SHENZHEN, radiusM: 100 });
    await colourAt(page, 40, 100).toBe(BUILDING);
    await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
});
