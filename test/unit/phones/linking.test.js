import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import { test } from 'node:test';
import { parseEnv, promisify } from 'node:util';
import { expect } from 'expect';
import { backendSettings } from '../../../src/config/backendSettings.js';

const runTool = (script, ...args) =>
    promisify(execFile)(process.execPath, [`node_modules/react-native/${script}`, ...args]);

const manifestIn = (folder) => JSON.parse(fs.readFileSync(`${folder}/package.json`));

const NATIVE = Object.keys(manifestIn('.').dependencies).filter((name) =>
    fs.existsSync(`node_modules/${name}/android/build.gradle`),
);

test('autolinking finds both projects, and every native library for both', async () => {
    const { project, dependencies } = JSON.parse((await runTool('cli.js', 'config')).stdout);
    const linked = Object.values(dependencies).filter(
        ({ platforms: { android, ios } }) => android?.packageInstance && ios?.podspecPath,
    );
    expect(project).toMatchObject({
        android: { packageName: 'com.gongdao' },
        ios: { xcodeProject: { name: expect.stringMatching(/^Gongdao/) } },
    });
    expect(linked.map(({ name }) => name)).toEqual(NATIVE);
});

test('codegen writes both platforms’ bindings for every library that has a spec', async (t) => {
    const folder = fs.mkdtempSync(`${os.tmpdir()}/gongdao-codegen-`);
    t.after(() => fs.rmSync(folder, { recursive: true }));
    await runTool('scripts/generate-codegen-artifacts.js', '-p', '.', '-t', 'all', '-o', folder);
    const written = fs.readdirSync(folder, { recursive: true });
    const specs = NATIVE.flatMap((name) => manifestIn(`node_modules/${name}`).codegenConfig?.name ?? []);
    const lacking = (platform) =>
        specs.filter((spec) => !written.some((file) => file.includes(platform) && file.includes(spec)));
    expect(specs).toContain('NotifeeSpec');
    expect({ android: lacking('android'), ios: lacking('ios') }).toEqual({ android: [], ios: [] });
});

test('the example settings are complete, and a missing or cleartext one is named', () => {
    const example = parseEnv(fs.readFileSync('.env.example', 'utf8'));
    expect(backendSettings(example).projectId).toBe('your-project');
    expect(() => backendSettings({ ...example, FIREBASE_API_KEY: '' })).toThrow('FIREBASE_API_KEY');
    expect(() => backendSettings({ ...example, FUNCTIONS_URL: 'http://functions.invalid' })).toThrow(
        'https://',
    );
});
