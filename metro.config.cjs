const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// All are needed at the start. Put off, Redux Toolkit is bundled twice: as a module and as CommonJS.
const LOADED_AT_ONCE = [
    'react',
    'react/jsx-runtime',
    'react/jsx-dev-runtime',
    'react-native',
    '@reduxjs/toolkit',
];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    transformer: {
        // Told the runtime's version, Babel imports its helpers instead of copying them into each file.
        enableBabelRuntime: require('@babel/runtime/package.json').version,
        // These put off running a module until it is first used, so a screen loads when it opens.
        getTransformOptions: async () => ({
            transform: {
                experimentalImportSupport: true,
                inlineRequires: true,
                nonInlinedRequires: LOADED_AT_ONCE,
            },
        }),
    },
});
