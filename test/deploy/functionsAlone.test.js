// Does what a deploy does, short of Google: prepares functions/, installs a copy of it alone, and loads
// the production entry. Nothing here reaches a database or a gateway.
import '../../dev/server/stayLocal.js';
import { execSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { parseEnv } from 'node:util';
import { expect } from 'expect';
import express from 'express';
import { PROJECT_ID } from '../../dev/server/project.js';
import { listen } from '../../dev/world/http.js';
import { SECRET_NAMES } from '../../functions/src/settings.js';
import { readPdf, unspaced } from '../support/paper.js';
import { foundIn } from '../support/sourceText.js';

const readJson = (...parts) => JSON.parse(fs.readFileSync(path.join(...parts)));
const exampleIn = (folder) => parseEnv(fs.readFileSync(path.join(folder, '.env.example'), 'utf8'));

const { source, predeploy } = readJson('firebase.json').functions;
const copy = fs.mkdtempSync(path.join(os.tmpdir(), 'gongdao-deploy-'));
predeploy.forEach((step) => execSync(step, { stdio: 'pipe', env: { ...process.env, ...exampleIn('.') } }));
fs.cpSync(source, copy, {
    recursive: true,
    filter: (file) => !/^(node_modules|\.env.*)$/.test(path.basename(file)),
});
execSync('npm ci --prefix . --omit=dev --prefer-offline --no-audit', { cwd: copy });

Object.assign(process.env, exampleIn(source), {
    ...Object.fromEntries(SECRET_NAMES.map((name) => [name, randomBytes(16).toString('hex')])),
    GCLOUD_PROJECT: PROJECT_ID,
});
const load = (file) => import(pathToFileURL(path.join(copy, file)));
const { gongdao } = await load('index.js');
const { url, stop } = await listen(
    express()
        .use(express.json())
        .use('/:name', (request, response) => gongdao[request.params.name](request, response)),
);
after(() => {
    stop();
    fs.rmSync(copy, { recursive: true });
});

test('the lockfile holds the tested versions, nothing of the app’s, and no registry', () => {
    const packagesIn = (folder) =>
        Object.entries(readJson(folder, 'package-lock.json').packages).filter(([place]) => place);
    const tested = new Set(packagesIn('.').map(([, { integrity }]) => integrity));
    const isStray = ([place, { integrity, resolved }]) =>
        !integrity || !tested.has(integrity) || resolved || place.includes('react');
    expect(packagesIn(copy).filter(isStray)).toEqual([]);
});

test('every package loads, also those that the server puts off', () => {
    const names = Object.keys(readJson(copy, 'package.json').dependencies);
    const used = foundIn([copy], /\b(?:from |import\()'([^.'][^']*)'/g).filter((file) =>
        names.some((name) => file.startsWith(name)),
    );
    fs.writeFileSync(path.join(copy, 'everything.js'), used.map((file) => `import '${file}';`).join('\n'));
    expect(used).toContain('sharp');
    return load('everything.js');
});

test('a call starts the server on its settings, and is answered', async () => {
    const reply = await fetch(`${url}/payroll`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ data: { action: 'draft', input: {}, requestId: randomUUID() } }),
    });
    expect((await reply.json()).error.details).toEqual({ reason: 'signed-out' });
});

test('the back office is served, with its script', async () => {
    const page = await (await fetch(`${url}/backoffice`)).text();
    const script = await fetch(`${url}/backoffice${/\/assets\/[\w.-]+\.js/.exec(page)[0]}`);
    expect(await script.text()).toContain(exampleIn('.').FUNCTIONS_URL);
});

test('a contract’s template prints in Chinese', async () => {
    const { WORDINGS, shippedTemplate } = await load('src/contracts/templates/index.js');
    const { pdfOf } = await load('src/paper/pdf.js');
    const { name, bodyWithVars } = shippedTemplate({
        kind: Object.keys(WORDINGS.zh.kinds)[0],
        language: 'zh',
    });
    const opening = bodyWithVars.slice(0, 200);
    const { body } = await pdfOf({ title: name, language: 'zh', blocks: [{ text: opening }] });
    expect((await readPdf(body)).text).toContain(unspaced(name + opening));
});
