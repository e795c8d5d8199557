const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/**
 * The app imports react-hook-form and @hookform/resolvers requires it, so its
 * `exports` field would put both of its builds into the bundle.
 */
const resolveRequest = (context, moduleName, platform) => {
  const moduleContext =
    moduleName === 'react-hook-form'
      ? {...context, unstable_enablePackageExports: false}
      : context;
  return context.resolveRequest(moduleContext, moduleName, platform);
};

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {resolveRequest},
});
