const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const config = getDefaultConfig(__dirname);

// An import of development code cannot be resolved, so it fails the build instead of shipping.
for (const directory of ['dev', 'test', 'e2e']) {
  const escapedPath = path.join(__dirname, directory, path.sep).replaceAll(/\W/g, '\\$&');
  config.resolver.blockList.push(new RegExp(`^${escapedPath}`));
}

module.exports = withUniwindConfig(config, { cssEntryFile: './global.css' });
