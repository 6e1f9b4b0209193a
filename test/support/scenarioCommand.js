// Runs `npm run scenario` from a new folder that holds the given files, as a user standing there would.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const scenarioCommand = (files, args = Object.keys(files)) => {
    const cwd = fs.mkdtempSync(path.join(os.tmpdir(), 'scenarios-'));
    Object.entries(files).forEach(([name, content]) => fs.writeFileSync(path.join(cwd, name), content));
    const npm = ['--prefix', process.cwd(), 'run', '--silent', 'scenario', '--', ...args];
    const { status, stdout, stderr } = spawnSync('npm', npm, { cwd, encoding: 'utf8' });
    fs.rmSync(cwd, { recursive: true });
    return { status, output: stdout + stderr, lastLine: stdout.trim().split('\n').at(-1) };
};
