// All that is held on the caller, as a zip of JSON files and their own pictures.
import { Zip, ZipDeflate } from 'fflate';
import { refuse } from '../../../domain/refusal.js';
import { v } from '../../../domain/schemas/fields.js';
import { pagesOf } from '../../core/documents.js';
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

export const exportData = {
    who: 'member',
    whileSuspended: true,
    input: v.object({}),
    async run({ caller }, server) {
        const chunks = [];
        let size = 0;
        const zip = new Zip((error, chunk) => {
            if (error) {
                throw error;
            }
            chunks.push(chunk);
            size += chunk.length;
        });
        for await (const [name, bytes] of filesOf(caller, server)) {
            const entry = new ZipDeflate(name);
            zip.add(entry);
            entry.push(bytes, true);
            if (size > MOST_BYTES) {
                refuse('data-too-large');
            }
        }
        zip.end();
        return { type: 'application/zip', body: Buffer.concat(chunks) };
    },
};
