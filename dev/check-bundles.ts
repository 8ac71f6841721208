// `npm run check:bundles`: builds the iOS, Android and web bundles and traces the server's imports, then fails if any
// of them contains a module from dev/, test/ or bench/.
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'esbuild';
import { exportApp } from '../app/scripts/export-app';

const forbiddenPath = /^(dev|test|bench|node_modules\/@aco\/dev(-app)?)\//;
// The Hermes compiler has no build for Linux on Arm.
const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

/** Returns the modules of every chunk, read from the source maps, as paths relative to the repository. */
function listBundleModules(platform: string): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'aco-bundle-'));
  try {
    exportApp(outputDirectory, ['--platform', platform, '--source-maps', ...bytecodeOptions]);
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((path) => /\.(js|hbc)\.map$/.test(path))
      .map((path) => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8')) as { sources: string[] })
      .flatMap(({ sources }) => sources.map((source) => source.replace(/^\//, '')));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

async function listImportedModules(entryPoint: string): Promise<string[]> {
  const { metafile } = await build({
    entryPoints: [entryPoint],
    bundle: true,
    write: false,
    metafile: true,
    platform: 'node',
    format: 'esm',
    plugins: [
      {
        name: 'follow-only-workspaces',
        setup: (plugin) =>
          plugin.onResolve({ filter: /^[^./]/ }, ({ path }) => (path.startsWith('@aco/') ? null : { external: true })),
      },
    ],
  });
  return Object.keys(metafile.inputs);
}

function checkModules(label: string, entryPoint: string, modulePaths: string[]): void {
  // Guards the check itself: with another path format, forbiddenPath would match nothing.
  if (!modulePaths.includes(entryPoint)) throw new Error(`${label}: the module list lacks ${entryPoint}`);
  const forbiddenModules = modulePaths.filter((path) => forbiddenPath.test(path));
  if (forbiddenModules.length > 0) throw new Error(`${label} contains ${forbiddenModules.join(', ')}`);
  console.log(`${label}: ${modulePaths.length} modules, none from dev/, test/ or bench/`);
}

for (const entryPoint of ['server/main.ts', 'server/admin.ts', 'app/src/adapters/browser/sqlite-worker.ts']) {
  checkModules(entryPoint, entryPoint, await listImportedModules(`./${entryPoint}`));
}
checkModules('iOS bundle', 'app/main.ts', listBundleModules('ios'));
checkModules('Android bundle', 'app/main.ts', listBundleModules('android'));
checkModules('Web bundle', 'app/main.web.ts', listBundleModules('web'));
