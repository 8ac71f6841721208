const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const entryPoints = ['^app/main(\\.web)?\\.ts$', '^server/(main|admin)\\.ts$'];

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('domain-stands-alone', { path: '^domain/' }, { path: '^(app|server)/' }),
    forbid('app-without-server', { path: '^app/' }, { path: '^server/' }),
    forbid('server-without-app', { path: '^server/' }, { path: '^app/' }),
    forbid('no-stand-in-ships', { path: '^(domain|app|server)/' }, { path: '^(dev|test|bench)/' }),
    forbid(
      'adapters-are-handed-in',
      { path: '^(app|server)/', pathNot: [...entryPoints, '/src/adapters/'] },
      { path: '^(app|server)/src/adapters/' },
    ),
    forbid(
      'core-has-no-screen',
      { path: '^app/src/core/' },
      { path: ['node_modules/(react|expo|@expo/|@react|jotai)', '^app/src/(ui|widgets|features|shell|hooks)/'] },
    ),
    forbid(
      'features-are-apart',
      { path: '^app/src/features/([^/]+)/' },
      { path: '^app/src/(features|shell)/', pathNot: '^app/src/features/$1/' },
    ),
    forbid(
      'shared-parts-know-no-feature',
      { path: '^app/src/(widgets|hooks)/' },
      { path: '^app/src/(features|shell)/' },
    ),
    forbid(
      'ui-knows-no-business',
      { path: '^app/src/ui/' },
      { path: '^(app|domain)/src/', pathNot: ['^app/src/ui/', '^domain/src/palette'] },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(app|dev/app|dev)/(dist|public|data|ios|android|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
