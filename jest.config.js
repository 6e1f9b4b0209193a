// Jest renders components and native adapters as a phone would.
const UNCOMPILED = [
    'react-native[^/]*',
    '@react-native[^/]*',
    '@react-navigation',
    'standard-navigation',
    '@reduxjs',
    'immer',
    'react-redux',
    'firebase',
    '@firebase',
];

export default {
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/test/screens'],
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/screens/support/setUp.js'],
    transform: {
        '\\.mjs$': 'babel-jest',
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
    // react-native-modal warns of a deprecation, with a long trace, each time it opens.
    silent: true,
    testTimeout: 120_000,
};
