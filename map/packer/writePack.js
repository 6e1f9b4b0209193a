// Writes vector tiles as gzipped chunks in script files: a web view loads scripts from the app's
// bundle, where fetch and byte ranges may not work.
import fs from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { chunkNameOf } from '../page/chunkName.js';

const PAGE_FOLDER = path.join(import.meta.dirname, '../assets/map');

const script = (call, ...values) => `gongdaoTiles.${call}(${JSON.stringify(values).slice(1, -1)});\n`;

const chunkScript = (address, tiles) => {
    const spans = {};
    const parts = [];
    let end = 0;
    for (const { x, y, bytes } of tiles) {
        parts.push(bytes());
        spans[`${x}/${y}`] = [end, (end += parts.at(-1).length)];
    }
    return script('chunk', address, spans, gzipSync(Buffer.concat(parts), { level: 9 }).toString('base64'));
};

// A tile is { z, x, y, bytes() }, and a chunk holds `side` × `side` of them. The pack of this name
// is replaced only once the new one is whole.
export const writePack = ({ name, side, tiles, into = PAGE_FOLDER }) => {
    const chunks = {};
    tiles.forEach((tile) => (chunks[chunkNameOf(tile, side)] ??= []).push(tile));

    const [folder, draft] = [path.join(into, name), path.join(into, `${name}.next`)];
    fs.mkdirSync(draft, { recursive: true });
    let bytes = 0;
    try {
        for (const [chunk, its] of Object.entries(chunks)) {
            const text = chunkScript(`${name}/${chunk}`, its);
            fs.writeFileSync(path.join(draft, `${chunk}.js`), text);
            bytes += text.length;
        }
        fs.writeFileSync(path.join(draft, 'index.js'), script('pack', name, side, Object.keys(chunks)));
        fs.rmSync(folder, { recursive: true, force: true });
        fs.renameSync(draft, folder);
    } finally {
        fs.rmSync(draft, { recursive: true, force: true });
    }
    return `Packed ${tiles.length} tiles into ${(bytes / 1e6).toFixed(1)} MB in ${folder}`;
};
