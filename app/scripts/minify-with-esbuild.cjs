const { transform } = require('esbuild');

/** Metro's minifier interface. The returned `map` leads back to the source that the given `map` does. */
module.exports = async function minifyWithEsbuild({ code, map }) {
  const mapUrl = `data:application/json;base64,${Buffer.from(JSON.stringify(map)).toString('base64')}`;
  const result = await transform(`${code}\n//# sourceMappingURL=${mapUrl}`, { minify: true, sourcemap: true });
  return { code: result.code.trimEnd(), map: JSON.parse(result.map) };
};
