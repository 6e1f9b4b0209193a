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

const project = (platform, folder) => ({
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: [`<rootDir>/${folder}`],
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/screens/support/setUp.js'],
    transform: {
        // These are large, and need only their imports changed.
        '/node_modules/(@?firebase|immer|@reduxjs)/.+\\.m?js$': [
            'babel-jest',
            { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
        ],
        '^(?!.*/test/).+\\.(js|tsx?)$': '<rootDir>/test/screens/support/compileLazily.cjs',
        '\\.mjs$': 'babel-jest',
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
});

export default {
    // Each platform compiles everything afresh, so only the tests that tell them apart run on both.
    projects: [project('ios', 'test/screens'), project('android', 'test/screens/platforms')],
    // react-native-modal warns of a deprecation, with a long trace, each time it opens.
    silent: true,
    // With an empty cache, a file's first test waits for the compiler.
    testTimeout: 600_000,
};
