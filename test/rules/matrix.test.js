// Every collection × operation × person. matrix/rows.js says how to add a row.
import fs from 'node:fs';
import { test } from 'node:test';
import { expect } from 'expect';
import { readRules } from '../../dev/world/firestoreProject.js';
import { chunksOf } from '../../functions/domain/chunks.js';
import { faultsOf } from './matrix/faultsOf.js';
import { startProject } from './matrix/project.js';
import { collectionOf, ROWS } from './matrix/rows.js';

const LANES = 3;

const collectionsIn = (text, pathPattern) =>
    [...text.matchAll(pathPattern)].flatMap(([, path]) =>
        path.split('/').filter((part, index) => index % 2 === 0 && /^\w+$/.test(part)),
    );

test('every collection in the rules, or that the server uses, has a row', () => {
    const serverCode = fs
        .readdirSync('functions/src', { recursive: true })
        .filter((name) => name.endsWith('.js'))
        .map((name) => fs.readFileSync(`functions/src/${name}`, 'utf8'))
        .join('\n');
    const used = new Set([
        ...collectionsIn(readRules(), /match \/(?!databases)(\S+)/g),
        ...collectionsIn(serverCode, /\.(?:doc|collection|collectionGroup)\(\s*[`'](\w[^`']*)/g),
        ...collectionsIn(serverCode, /\.collection\(`[^`]*\/(\w+)`/g),
    ]);
    const covered = ROWS.map(collectionOf);
    expect({
        withoutRow: [...used].filter((name) => !covered.includes(name)),
        notInUse: covered.filter((name) => !used.has(name)),
    }).toEqual({ withoutRow: [], notInUse: [] });
    // A wildcard would open collections that have no name here.
    expect(readRules()).not.toMatch(/match (\/\w+\/\{\w+\})*\/\{|=\*\*/);
});

// Rows lean on one another, so those that are tried side by side need a project each.
test('each row', { concurrency: LANES }, async (t) => {
    const tryInTurn = async (rows) => {
        const project = await startProject();
        for (const row of rows) {
            await t.test(row.path, async () => expect(await faultsOf(row, project)).toEqual([]));
        }
        await project.stop();
    };
    await Promise.all(chunksOf(ROWS, Math.ceil(ROWS.length / LANES)).map(tryInTurn));
});
