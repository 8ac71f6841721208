module.exports = {
  extends: '../../app/babel.config.cjs',
  // Metro compiles `import()` too. Jest cannot run it.
  plugins: ['@babel/plugin-transform-dynamic-import'],
  // A library's module is compiled only when it is first used, so unused ones are skipped.
  overrides: [{ test: /node_modules/, presets: [['babel-preset-expo', { lazyImports: () => true }]] }],
};
