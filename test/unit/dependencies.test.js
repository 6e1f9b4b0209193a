import fs from 'node:fs';
import { test } from 'node:test';
import { expect } from 'expect';
import { foundIn } from '../support/sourceText.js';

const PACKAGE = /['`](?:module:)?((?:@[\w-]+\/)?\w[\w.-]*)[/']/.source;
const IMPORTED = new RegExp(String.raw`(?:\bfrom |\bimport[ (]|\brequire\(|\.resolve\(\s*)${PACKAGE}`, 'g');
const NAMED = new RegExp(PACKAGE, 'g');

// Run as a command, or loaded by the tool beside it.
const TOOLS = {
    '@babel/core': 'jest',
    '@babel/runtime': '@react-native/babel-preset',
    '@react-native-community/cli': 'react-native',
    '@react-native-community/cli-platform-android': 'react-native',
    '@react-native-community/cli-platform-ios': 'react-native',
    eslint: 'command',
    jest: 'command',
    prettier: 'command',
};

const manifestIn = (folder) => JSON.parse(fs.readFileSync(`${folder}/package.json`));

const peersOf = (name) => {
    const { peerDependencies = {}, peerDependenciesMeta = {} } = manifestIn(`node_modules/${name}`);
    return Object.keys(peerDependencies).filter((peer) => !peerDependenciesMeta[peer]?.optional);
};

const without = (names, others) => [...new Set(names)].filter((name) => !others.includes(name));

const unusedOf = (declared, used) =>
    without(declared, [...used, ...declared.filter((name) => used.includes(name)).flatMap(peersOf)]);

const [app, tools] = ['dependencies', 'devDependencies'].map((part) => Object.keys(manifestIn('.')[part]));

test('the app declares the packages that it uses, and no others', () => {
    const used = foundIn(['index.js', 'src'], IMPORTED);
    expect({
        unused: unusedOf(app, [...used, ...foundIn(['functions/domain'], IMPORTED)]),
        undeclared: without(used, app),
    }).toEqual({ unused: [], undeclared: [] });
});

test('so does the server', () => {
    const declared = Object.keys(manifestIn('functions').dependencies);
    const used = foundIn(['functions'], IMPORTED);
    expect({
        unused: without(declared, foundIn(['functions'], NAMED)),
        undeclared: without(used, declared),
    }).toEqual({ unused: [], undeclared: [] });
});

test('every development package is used', () => {
    const configs = fs.readdirSync('.').filter((name) => /\.config\.c?js$/.test(name));
    const used = [
        ...foundIn(['backoffice', 'bench', 'dev', 'map', 'scripts', 'test'].filter(fs.existsSync), IMPORTED),
        ...foundIn(configs, NAMED),
    ];
    expect(unusedOf(tools, [...used, ...Object.keys(TOOLS)])).toEqual([]);
});
