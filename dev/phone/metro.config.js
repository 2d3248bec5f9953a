const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../app/metro.config');

module.exports = mergeConfig(appConfig, {
  // Debug builds request /dev/phone/index.bundle, which is outside app/.
  server: { unstable_serverRoot: path.resolve(__dirname, '../..') },
});
