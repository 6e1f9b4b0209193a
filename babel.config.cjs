module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: ['@babel/plugin-transform-export-namespace-from'],
    env: { production: { plugins: ['react-native-paper/babel'] } },
};
