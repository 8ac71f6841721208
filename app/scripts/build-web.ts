// `npm run build [-- OUTPUT_DIRECTORY]`: builds the browser app, by default to app/dist, which `npm start` serves.
import { join, resolve } from 'node:path';
import { generateSW } from 'workbox-build';
import { appDirectory, exportApp } from './export-app';
import { writeCompressedFiles } from './write-compressed-files';
import { writeVendorFiles } from './write-vendor-files';

const outputDirectory = resolve(process.argv[2] ?? join(appDirectory, 'dist'));

exportApp(outputDirectory, ['--platform', 'web']);
await writeVendorFiles(outputDirectory);

const { count, size, warnings } = await generateSW({
  swDest: join(outputDirectory, 'service-worker.js'),
  globDirectory: outputDirectory,
  globPatterns: ['**/*'],
  // The default ignores node_modules, which is part of the path of every exported font.
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 20_000_000,
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(office|health|openapi|auth|files)\b/],
  // No skipWaiting: an open tab keeps its own version's lazy chunks, and the update starts at the next load.
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
});
// A warning means that a file was left out, so the app would fail offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`The service worker precaches ${count} files, ${(size / 1e6).toFixed(1)} MB`);

// Last, so that the service worker does not precache them.
await writeCompressedFiles(outputDirectory);
