// All that is held on the caller, as a zip of JSON files and their own pictures.
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { sumOf } from '../../../domain/numbers.js';
import { refuse } from '../../../domain/refusal.js';
import { exportRequest } from '../../../domain/schemas/account.js';
import { pagesOf } from '../../core/documents.js';
import { keepPart, readPart } from './exportParts.js';
import { FOLDERS, holdingsOf } from './holdings.js';

const ROWS_A_FILE = 1000;
// A function's reply cannot pass 32 MB.
const MOST_BYTES = 30 * 1024 * 1024;

const asJson = (value) =>
    Buffer.from(JSON.stringify(value, (key, part) => (key === 'idNumberHash' ? undefined : part), 2));

async function* filesOf({ uid, profile, employer }, { db, files }) {
    yield ['account.json', asJson({ profile, employer })];
    for (const { path, query } of await holdingsOf(profile, db)) {
        let page = 0;
        for await (const rows of pagesOf(query, ROWS_A_FILE)) {
            yield [`${path.split('/').at(-1)}-${++page}.json`, asJson(rows)];
        }
    }
    for (const folder of Object.keys(FOLDERS).filter((name) => FOLDERS[name].exported)) {
        for (const name of await files.list(`${folder}/${uid}`)) {
            yield [`${folder}/${name}`, await files.read(`${folder}/${uid}/${name}`)];
        }
    }
}

const newZip = () => {
    const chunks = [];
    const zip = new Zip((error, chunk) => {
        if (error) {
            throw error;
        }
        chunks.push(chunk);
    });
    return {
        hasRoomFor: (bytes) => sumOf([...chunks, bytes], ({ length }) => length) <= MOST_BYTES,
        add(name, bytes) {
            const entry = name.endsWith('.json') ? new ZipDeflate(name) : new ZipPassThrough(name);
            zip.add(entry);
            entry.push(bytes, true);
        },
        finish() {
            zip.end();
            return Buffer.concat(chunks);
        },
    };
};

// Resolves to the zip if one is enough. Otherwise it keeps them all, and says how many there are to fetch.
const pack = async (caller, server) => {
    let zip = newZip();
    let parts = 0;
    const keep = () => keepPart(caller.uid, ++parts, zip.finish(), server);
    for await (const [name, bytes] of filesOf(caller, server)) {
        if (!zip.hasRoomFor(bytes)) {
            await keep();
            zip = newZip();
        }
        zip.add(name, bytes);
    }
    if (parts === 0) {
        return zip.finish();
    }
    await keep();
    return refuse('data-in-parts', { parts });
};

export const exportData = {
    who: 'member',
    whileSuspended: true,
    input: exportRequest,
    run: async ({ input: { part }, caller }, server) => ({
        type: 'application/zip',
        body: await (part ? readPart(caller.uid, part, server) : pack(caller, server)),
    }),
};
