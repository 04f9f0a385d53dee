const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['.data', 'server', 'test-results'];

function createDirectoryPattern(directory) {
  const absolutePath = path.join(__dirname, directory);
  const escapedPath = absolutePath.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
  return new RegExp(`^${escapedPath}($|[/\\\\])`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...IGNORED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});
