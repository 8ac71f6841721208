// babel-jest with one cache for both platforms, because compiling the libraries takes longer than running the tests.
const { join } = require('node:path');
const babelJest = require('babel-jest');

const createBabelTransformer = (platform) =>
  babelJest.createTransformer({
    configFile: join(__dirname, 'babel.config.cjs'),
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });

function createTransformer({ platform }) {
  const sharedTransformer = createBabelTransformer(undefined);
  const platformTransformer = createBabelTransformer(platform);
  // Outside a production build, babel-preset-expo uses `platform` only to inline process.env.EXPO_OS.
  const selectTransformer = (source) => (source.includes('EXPO_OS') ? platformTransformer : sharedTransformer);
  return {
    process: (source, path, options) => selectTransformer(source).process(source, path, options),
    // `configString` is the Jest project's configuration, which differs by platform.
    getCacheKey: (source, path, options) =>
      selectTransformer(source).getCacheKey(source, path, { ...options, configString: '' }),
  };
}

module.exports = { createTransformer };
