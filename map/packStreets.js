// Adds a deployer's street tiles to the map: npm run map:streets -- FOLDER, where FOLDER holds
// ZOOM/X/Y.pbf as tilemaker writes them.
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { gunzipSync } from 'node:zlib';
import { writePack } from './packer/writePack.js';
import { ZOOMS } from './page/chunkName.js';

const { values, positionals } = parseArgs({ allowPositionals: true, options: { into: { type: 'string' } } });
const [folder = ''] = positionals;
const { first, last } = ZOOMS.streets;

const unzipped = (bytes) => (bytes[0] === 0x1f && bytes[1] === 0x8b ? gunzipSync(bytes) : bytes);

const isFolder = fs.statSync(folder, { throwIfNoEntry: false })?.isDirectory();
const tiles = (isFolder ? fs.readdirSync(folder, { recursive: true }) : []).flatMap((file) => {
    const [, z, x, y] = (/^(\d+)[\\/](\d+)[\\/](\d+)\.(?:pbf|mvt)$/.exec(file) ?? []).map(Number);
    const bytes = () => unzipped(fs.readFileSync(path.join(folder, file)));
    return z >= first && z <= last ? [{ z, x, y, bytes }] : [];
});

if (!tiles.some(({ z }) => z === last)) {
    console.error(
        `Name a folder that holds tiles as ZOOM/X/Y.pbf, for zooms ${first} to ${last}. Nothing was changed.`,
    );
    process.exit(1);
}
console.log(writePack({ name: 'streets', side: 4, tiles, into: values.into }));
