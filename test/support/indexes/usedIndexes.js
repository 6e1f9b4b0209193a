// The emulator answers a query that production would refuse for want of an index, but it can list the
// indexes that queries used. Each world notes its list as it ends, and the suite is judged on them all.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { indexesUsedIn } from '../../../dev/world/firestoreProject.js';
import { missingIndexes } from './missingIndexes.js';

const readJson = (file) => JSON.parse(fs.readFileSync(file));

const noteUsedIndexes = async ({ address: { projectId } }) => {
    const folder = process.env.USED_INDEXES_FOLDER;
    if (folder) {
        fs.writeFileSync(path.join(folder, projectId), JSON.stringify(await indexesUsedIn(projectId)));
    }
};

export const stopNotingIndexes = (world) => noteUsedIndexes(world).finally(world.stop);

// Resolves to whether the suite passed and lacked no index.
export const checkingIndexes = async (suite) => {
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'gongdao-indexes-'));
    process.env.USED_INDEXES_FOLDER = folder;
    const passed = await suite();
    const used = fs.readdirSync(folder).flatMap((name) => readJson(path.join(folder, name)));
    fs.rmSync(folder, { recursive: true });

    const missing = missingIndexes(used, readJson('firestore.indexes.json'));
    if (missing.length > 0) {
        console.error(
            '\nQueries need indexes that firestore.indexes.json lacks (docs/data-model.md#indexes):',
        );
        missing.forEach((index) => console.error(JSON.stringify(index)));
    }
    return passed && missing.length === 0;
};
