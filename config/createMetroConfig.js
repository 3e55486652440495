const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.dirname(require.resolve('../package.json'));

/** Directories that hold no app code, so Metro need not crawl or watch them. */
const EXCLUDED_DIRECTORIES = ['server', 'screenshots', 'test-results'];

function toDirectoryPattern(directory) {
  const prefix = path.join(REPOSITORY_ROOT, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

/** @param {string} projectRoot The repository root, or a directory in it with its own entry point. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const { resolver } = config;

  config.watchFolders = [REPOSITORY_ROOT];
  resolver.blockList = [resolver.blockList, EXCLUDED_DIRECTORIES.map(toDirectoryPattern)].flat();

  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'global.css'),
    configPath: path.join(REPOSITORY_ROOT, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
