const PRESET = 'module:@react-native/babel-preset';

module.exports = {
    presets: [PRESET],
    plugins: ['@babel/plugin-transform-export-namespace-from'],
    env: {
        production: {
            // Told the runtime's version, Babel imports its helpers instead of copying them into each file.
            presets: [[PRESET, { enableBabelRuntime: require('@babel/runtime/package.json').version }]],
            plugins: ['react-native-paper/babel'],
        },
    },
};
