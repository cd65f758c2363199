const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBuildSettings } = require('./scripts/buildSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // dev/ is left out, so that nothing in it can reach a phone.
  watchFolders: ['../core', '../node_modules'].map(to => join(__dirname, to)),
  // Babel writes the address into the code, which Metro's cache cannot see.
  cacheVersion: String(readBuildSettings().API_URL),
});
