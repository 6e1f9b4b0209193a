// Code style, and the direction in which the folders may import each other.
import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const folders = (names, message) => ({ regex: `^\\.[./]*/(src/)?(${names})/`, message });

const devCode = folders('dev|test|bench', 'Nothing that ships imports development code.');
const adapters = folders('device', 'Only entry points import the adapters; take them from useDevice().');
const serverCode = folders('functions|backoffice', 'Of these the app takes only @gongdao/functions/domain.');
const screens = folders('screens|navigation', 'Screens import this layer, never the reverse.');
const components = folders('components', 'Components import this layer, never the reverse.');
const state = folders('store|context|hooks', 'State imports services, never the reverse.');
const firebase = { regex: '^@?firebase', message: 'In the app only src/services imports Firebase.' };
const impure = { regex: '^(@?firebase|react|node:)|/src/', message: 'The domain is pure.' };
const wholeDateFns = { regex: '^date-fns(/locale)?$', message: 'Metro keeps all of it; import one file.' };

const forbid = (files, ...patterns) => ({
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [devCode, wholeDateFns, ...patterns] }] },
});

// Of what browsers and Node have in common, a phone has only these.
const PHONE_GLOBALS =
    `AbortController AbortSignal atob Blob btoa clearInterval clearTimeout console fetch FormData Headers
    performance queueMicrotask Request Response setInterval setTimeout TextEncoder`.split(/\s+/);

// Built-ins too new to count on in Hermes, or missing from React Native's own AbortSignal.
const NEWER_METHODS =
    `toSorted isWellFormed toWellFormed symmetricDifference isSubsetOf isSupersetOf isDisjointFrom
    throwIfAborted`.split(/\s+/);
const NEWER_STATICS = {
    AbortSignal: ['abort', 'any', 'timeout'],
    Array: ['fromAsync'],
    Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
    Map: ['groupBy'],
    Object: ['groupBy'],
    Promise: ['try', 'withResolvers'],
    RegExp: ['escape'],
};

const notOnPhones = (what) => ({ ...what, message: 'The browser tests have this, and a phone may not.' });

export default [
    { ignores: ['android/', 'ios/', 'map/assets/', '**/dist/', 'test-results/', '.dev-data/'] },
    js.configs.recommended,
    react.configs.flat.recommended,
    react.configs.flat['jsx-runtime'],
    {
        settings: { react: { version: '19.2' } },
        languageOptions: { globals: globals['shared-node-browser'] },
        rules: {
            curly: 'error',
            eqeqeq: ['error', 'always', { null: 'ignore' }],
            'no-console': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
            'react/prop-types': 'off',
        },
    },
    {
        files: ['src/**', 'backoffice/**', 'dev/browser/**', 'dev/panel/**'],
        plugins: { 'react-hooks': reactHooks, 'react-native': reactNative },
        rules: {
            'react-hooks/rules-of-hooks': 'error',
            'react-hooks/exhaustive-deps': 'error',
            'react-native/no-unused-styles': 'error',
            'react-native/no-color-literals': 'error',
        },
    },
    {
        files: ['dev/**', 'test/**', 'bench/**', 'scripts/**', 'map/**', '**/*.config.{js,cjs}'],
        languageOptions: { globals: { ...globals.node, ...globals.browser } },
        rules: { 'no-console': 'off' },
    },
    { files: ['test/screens/**'], languageOptions: { globals: globals.jest } },
    { files: ['backoffice/**'], languageOptions: { globals: globals.browser } },
    { files: ['functions/index.js', 'functions/src/**'], languageOptions: { globals: globals.nodeBuiltin } },
    {
        files: ['index.js', 'src/**', 'functions/domain/**'],
        rules: {
            'no-restricted-globals': [
                'error',
                ...[...Object.keys(globals['shared-node-browser']), 'FinalizationRegistry', 'Iterator']
                    .filter((name) => !PHONE_GLOBALS.includes(name))
                    .map((name) => notOnPhones({ name })),
            ],
            'no-restricted-properties': [
                'error',
                ...NEWER_METHODS.map((property) => notOnPhones({ property })),
                ...Object.entries(NEWER_STATICS).flatMap(([object, properties]) =>
                    properties.map((property) => notOnPhones({ object, property })),
                ),
            ],
        },
    },
    forbid(['index.js', 'functions/**', 'backoffice/**']),
    forbid(['src/**'], serverCode, adapters, firebase),
    forbid(['src/components/**'], serverCode, adapters, firebase, screens),
    forbid(
        ['src/{store,background,hooks,context,utils,i18n,theme,device}/**'],
        serverCode,
        adapters,
        firebase,
        screens,
        components,
    ),
    forbid(['src/services/**'], serverCode, adapters, screens, components, state),
    forbid(['functions/domain/**'], impure),
    {
        files: ['functions/domain/**', 'functions/src/**', 'src/**'],
        ignores: ['src/device/**'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
                    message: 'Take the time from the clock that is handed in.',
                },
            ],
        },
    },
];
