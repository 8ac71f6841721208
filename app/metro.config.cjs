const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Terser took a quarter of a first build.
config.transformer.minifierPath = require.resolve('./scripts/minify-with-esbuild.cjs');
// Skips Metro's slow renaming of each module's parameters, which esbuild shortens anyway.
config.transformer.optimizationSizeLimit = 0;

module.exports = config;
