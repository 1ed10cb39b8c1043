const { resolver: presetResolverPath } = require('@react-native/jest-preset');
const resolveWorklets = require('react-native-worklets/jest/resolver');

const resolveReactNative = require(presetResolverPath);

/** Selects the entry that Metro bundles. Worklets do not compile correctly from a CommonJS build. */
function preferReactNativeEntry(manifest) {
  const entry = manifest['react-native'];
  return typeof entry === 'string' ? { ...manifest, main: entry } : manifest;
}

/** Jest takes one resolver, and both React Native and react-native-worklets supply one. */
module.exports = function resolveModule(request, options) {
  const { defaultResolver } = options;
  return resolveWorklets(request, {
    ...options,
    packageFilter: preferReactNativeEntry,
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, { ...workletOptions, defaultResolver }),
  });
};
