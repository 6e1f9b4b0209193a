const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    transformer: {
        // Together these put off running a module until it is first used, so a screen loads when it opens.
        getTransformOptions: async () => ({
            transform: { experimentalImportSupport: true, inlineRequires: true },
        }),
    },
});
