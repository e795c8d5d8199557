const {devDependencies} = require('./package.json');

const PRESET = 'module:@react-native/babel-preset';

const isNavigator = filePath => Boolean(filePath?.includes('/src/navigation/'));
const isScreen = importPath => importPath.includes('/screens/');

module.exports = {
  // Without the runtime's version, Babel copies its newer helpers into every module.
  presets: [[PRESET, {enableBabelRuntime: devDependencies['@babel/runtime']}]],
  // zod uses `export * as`, which React Native's preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  // Metro has no tree shaking; this keeps Paper's unused components out.
  env: {production: {plugins: ['react-native-paper/babel']}},
  overrides: [
    {
      // A test loads only the screens that it opens.
      test: isNavigator,
      env: {test: {presets: [[PRESET, {lazyImportExportTransform: isScreen}]]}},
    },
  ],
};
