// Builds the release bundles of index.js through Metro and Hermes, into dist/bundle. It needs no phone SDK.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const HERMES = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };

const run = (command, ...args) => execFileSync(command, args, { stdio: 'inherit' });

const refuseDevelopmentCode = (sourceMap) => {
    const strays = JSON.parse(fs.readFileSync(sourceMap))
        .sources.map((source) => path.relative('.', source))
        .filter((source) => ['dev', 'test', 'bench'].includes(source.split(path.sep)[0]));
    if (strays.length > 0) {
        throw new Error(`The bundle holds development code: ${strays.join(', ')}`);
    }
};

const bundleBytes = (platform) => {
    const folder = `dist/bundle/${platform}`;
    const [script, bytecode] = [`${folder}/index.js`, `${folder}/index.hbc`];
    fs.rmSync(folder, { recursive: true, force: true });
    fs.mkdirSync(folder, { recursive: true });
    // Unminified, as in React Native's own release builds: Hermes does that work.
    run(
        process.execPath,
        ...['node_modules/react-native/cli.js', 'bundle', '--entry-file', 'index.js', '--platform', platform],
        ...['--dev', 'false', '--minify', 'false', '--assets-dest', folder],
        ...['--bundle-output', script, '--sourcemap-output', `${script}.map`],
    );
    refuseDevelopmentCode(`${script}.map`);
    const hermes = `node_modules/hermes-compiler/hermesc/${HERMES[process.platform]}`;
    run(hermes, '-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecode, script);
    return fs.statSync(bytecode).size;
};

console.log(JSON.stringify({ androidBytes: bundleBytes('android'), iosBytes: bundleBytes('ios') }));
