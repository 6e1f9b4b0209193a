// Reads tiles out of the packs that lie beside the page.
import { gunzipSync, strToU8 } from 'fflate';
import { chunkNameOf } from './chunkName.js';

const MOST_CHUNKS_KEPT = 24;

const packs = {};
const chunks = new Map();
const awaited = new Map();

// What the packs' scripts call.
window.gongdaoTiles = {
    pack: (name, side, names) => (packs[name] = { side, names: new Set(names) }),
    chunk(address, spans, zipped) {
        awaited.get(address)?.({ spans, bytes: gunzipSync(strToU8(atob(zipped), true)) });
        awaited.delete(address);
    },
};

const loadChunk = (address) =>
    new Promise((resolve, reject) => {
        awaited.set(address, resolve);
        const script = Object.assign(document.createElement('script'), {
            src: `${address}.js`,
            onload: () => script.remove(),
            onerror: () => reject(new Error(`The map lacks ${address}`)),
        });
        document.head.append(script);
    });

const chunkAt = (address) => {
    const chunk = chunks.get(address) ?? loadChunk(address);
    chunks.delete(address);
    chunks.set(address, chunk);
    if (chunks.size > MOST_CHUNKS_KEPT) {
        chunks.delete(chunks.keys().next().value);
    }
    return chunk;
};

export const isPacked = (name) => packs[name].names.size > 0;

export const covers = (name, tile) => packs[name].names.has(chunkNameOf(tile, packs[name].side));

// The part of a PMTiles archive that the renderer uses.
export const archiveOf = (name) => ({
    async getZxy(z, x, y) {
        if (!covers(name, { z, x, y })) {
            return undefined;
        }
        const { spans, bytes } = await chunkAt(`${name}/${chunkNameOf({ z, x, y }, packs[name].side)}`);
        const span = spans[`${x}/${y}`];
        return span && { data: bytes.slice(...span).buffer };
    },
});
