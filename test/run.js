// Runs one suite, or all: node test/run.js SUITE [WORD...] [--option=value...]
// A word picks files by name, and options go to the suite's own runner.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { withEmulators } from '../dev/world/emulators.js';
import { checkingIndexes } from './support/indexes/usedIndexes.js';

const [chosen, ...rest] = process.argv.slice(2);
const options = rest.filter((argument) => argument.startsWith('-'));
const words = rest.filter((argument) => !argument.startsWith('-'));

// Asked for by name, the gallery takes every picture.
if (words.includes('gallery')) {
    process.env.E2E_GALLERY ??= '.';
}

const run = async (command, ...args) =>
    (await once(spawn(command, args, { stdio: 'inherit' }), 'exit'))[0] === 0;

const onFiles = (suite, ending, nodeArguments) => () => {
    const files = fs
        .readdirSync(`test/${suite}`, { recursive: true })
        .filter(
            (name) =>
                name.endsWith(ending) && (words.length === 0 || words.some((word) => name.includes(word))),
        )
        .map((name) => `test/${suite}/${name}`);
    if (files.length === 0) {
        console.error(`No file in test/${suite} matches "${words.join(' ')}".`);
        return false;
    }
    return run('node', ...nodeArguments, ...options, ...files);
};

const nodeTests = (suite) =>
    onFiles(suite, '.test.js', [
        '--test',
        '--test-reporter=spec',
        '--test-concurrency=3',
        '--test-timeout=300000',
    ]);

const SUITES = {
    lint: { start: () => run('npm', 'run', 'lint') },
    unit: { start: nodeTests('unit') },
    screens: { start: () => run('npx', 'jest', ...rest) },
    rules: { start: nodeTests('rules'), emulators: true },
    server: { start: nodeTests('server'), emulators: true },
    scenarios: { start: onFiles('scenarios', '.yaml', ['test/scenarios/runner/main.js']) },
    // Playwright would match a word against the folders above the project too.
    e2e: {
        start: () =>
            run(
                'npx',
                'playwright',
                'test',
                '--config=test/e2e',
                ...words.map((word) => `${word}[^/]*$`),
                ...options,
            ),
        emulators: true,
    },
};

const failed = [];
const names = chosen === 'all' ? Object.keys(SUITES) : [chosen];
const runSuites = async () => {
    for (const name of names) {
        const { start, emulators } = SUITES[name];
        const began = performance.now();
        if (!(await checkingIndexes(emulators ? () => withEmulators(start) : start))) {
            failed.push(name);
        }
        console.log(
            `\n${name} ${failed.includes(name) ? 'FAILED' : 'passed'} in ${Math.round((performance.now() - began) / 1000)} s\n`,
        );
    }
};
// One set of emulators serves them all, since a warm one is much quicker.
await (names.length > 1 ? withEmulators(runSuites) : runSuites());
console.log(`suites: ${names.length - failed.length} passed, ${failed.length} failed`);
process.exit(failed.length === 0 ? 0 : 1);
