// npm run scenario -- FILE... plays every scenario in the files. With --read it only shows how it reads them.
import os from 'node:os';
import pMap from 'p-map';
import { startEmulators } from '../../../dev/world/emulators.js';
import { readScenarios } from './readScenarios.js';

// A scenario mostly waits on the emulator, so more run at once than there are cores.
const AT_ONCE = Math.min(6, 2 * os.availableParallelism());

const given = process.argv.slice(2);
const files = given.filter((argument) => argument !== '--read');
const readOnly = files.length < given.length;
if (files.length === 0 || files.some((file) => file.startsWith('--'))) {
    console.error('Usage: npm run scenario -- [--read] FILE...');
    process.exit(2);
}

// npm moves to the project's root, and keeps where the user stood in INIT_CWD.
const folder = process.env.npm_lifecycle_event === 'scenario' ? process.env.INIT_CWD : '.';
const entries = files.flatMap((file) => readScenarios(file, folder));
const playable = entries.filter(({ scenario }) => scenario);

let failed = 0;
const report = (name, faults) => {
    failed += Number(faults.length > 0);
    console.log(`${faults.length > 0 ? '✖' : '✔'} ${name}`);
    faults.forEach((fault) => console.log(fault.replace(/^/gm, '    ')));
};

const playAll = async () => {
    const [emulators, { play }] = await Promise.all([startEmulators(), import('./play.js')]);
    try {
        await pMap(playable, async (entry) => report(entry.name, await play(entry)), {
            concurrency: AT_ONCE,
        });
    } finally {
        await emulators.stop();
    }
};

entries.filter(({ faults }) => faults).forEach(({ name, faults }) => report(name, faults));
if (readOnly) {
    for (const { scenario } of playable) {
        console.log(JSON.stringify(scenario, (key, value) => (key === 'label' ? undefined : value)));
    }
} else if (playable.length > 0) {
    await playAll();
}
const summary = `\n${entries.length - failed} ${readOnly ? 'read' : 'passed'}, ${failed} failed\n`;
// The client SDK keeps timers that would hold the process open.
process.stdout.write(summary, () => process.exit(failed === 0 ? 0 : 1));
