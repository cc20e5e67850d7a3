const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Matches a top-level directory of the repository, with either path separator. */
function createDirectoryPattern(directoryName) {
  const directoryPath = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${directoryPath.replace(/[^\w]/g, '\\$&')}`);
}

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...['server', 'tools', 'output'].map(createDirectoryPattern),
];

module.exports = config;
