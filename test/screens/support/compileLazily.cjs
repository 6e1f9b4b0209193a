// As under Metro, a module runs when it is first used. Jest then compiles only those, which is most of its time.
module.exports = require('babel-jest').createTransformer({
    presets: [['module:@react-native/babel-preset', { lazyImportExportTransform: () => true }]],
});
