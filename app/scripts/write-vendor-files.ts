import { join } from 'node:path';
import { build } from 'esbuild';

/** Writes the browser files that Metro cannot bundle to `outputDirectory`/vendor. */
export async function writeVendorFiles(outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: join(import.meta.dirname, '..'),
    entryPoints: {
      'sqlite-worker': './src/adapters/browser/sqlite-worker.ts',
      'maplibre-gl': 'maplibre-gl',
      'maplibre-gl-worker': 'maplibre-gl/dist/maplibre-gl-worker.mjs',
      'maplibre-gl-style': 'maplibre-gl/dist/maplibre-gl.css',
      sqlite3: '@sqlite.org/sqlite-wasm/sqlite3.wasm',
      zxing_reader: 'zxing-wasm/reader/zxing_reader.wasm',
    },
    loader: { '.wasm': 'copy' },
    outdir: join(outputDirectory, 'vendor'),
    bundle: true,
    minify: true,
    format: 'esm',
    target: 'es2022',
  });
}
