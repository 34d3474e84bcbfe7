const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults, with the repository watched so that edits in src/ show. */
module.exports = projectRoot => ({
  ...getDefaultConfig(projectRoot),
  watchFolders: [path.resolve(__dirname, '../..')],
});
