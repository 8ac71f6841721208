import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { writeCompressedFiles } from '../../../app/scripts/write-compressed-files';
import { useSharedEnvironment } from '../../support/use-shared-environment';

const MODULE_CONTENT = 'module '.repeat(1_000);

const appDirectory = mkdtempSync(join(tmpdir(), 'aco-app-'));
const getEnvironment = useSharedEnvironment({ feeds: {}, appDirectory });

beforeAll(() => {
  mkdirSync(join(appDirectory, 'vendor'));
  writeFileSync(join(appDirectory, 'vendor', 'module.wasm'), MODULE_CONTENT);
  writeFileSync(join(appDirectory, 'index.html'), 'App');
  return writeCompressedFiles(appDirectory);
});
afterAll(() => rmSync(appDirectory, { recursive: true }));

const requestFile = (url: string, encodings: string) =>
  getEnvironment().server.inject({ url, headers: { accept: 'text/html, */*', 'accept-encoding': encodings } });

test('a browser gets the Brotli file of the build, with the type of the original', async () => {
  const { headers, rawPayload } = await requestFile('/vendor/module.wasm', 'gzip, deflate, br, zstd');
  expect(headers).toMatchObject({ 'content-encoding': 'br', 'content-type': 'application/wasm' });
  expect(brotliDecompressSync(rawPayload).toString()).toBe(MODULE_CONTENT);
});

test('a client without Brotli gets gzip', async () => {
  const { rawPayload } = await requestFile('/vendor/module.wasm', 'gzip');
  expect(gunzipSync(rawPayload).toString()).toBe(MODULE_CONTENT);
});

test.each(['/', '/orders', '/orders/'])(
  'a navigation to %s opens the app, whose page has no Brotli file',
  async (url) => {
    expect((await requestFile(url, 'br')).body).toBe('App');
  },
);
