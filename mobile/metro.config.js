const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');
const { readSettings } = require('./settings/readSettings');

const repositoryRoot = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [repositoryRoot],
  // Entry paths are relative to the repository root, because debug builds load dev/device/index.
  server: { unstable_serverRoot: repositoryRoot },
  // Babel inlines the settings, so a changed value must invalidate the transform cache.
  cacheVersion: JSON.stringify(readSettings()),
});
