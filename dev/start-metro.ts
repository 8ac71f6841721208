import { spawn, type ChildProcess } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { appDirectory, expoCliPath, expoEnvironment } from '../app/scripts/export-app';
import { writeVendorFiles } from '../app/scripts/write-vendor-files';

const projectDirectory = join(import.meta.dirname, 'app');

async function waitForIndexPage(url: string, metro: ChildProcess): Promise<string> {
  while (metro.exitCode === null && metro.signalCode === null) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return response.text();
    await sleep(250);
  }
  throw new Error(`Metro exited with ${metro.exitCode ?? metro.signalCode}`);
}

/** Starts Metro at the loopback `url`, and resolves once the first bundle is built. It stops when this process exits. */
export async function startMetro(url: string): Promise<void> {
  const publicDirectory = join(projectDirectory, 'public');
  await cp(join(appDirectory, 'public'), publicDirectory, { recursive: true });
  await writeVendorFiles(publicDirectory);

  const metro = spawn(process.execPath, [expoCliPath, 'start', '--web', '--localhost', '--port', new URL(url).port], {
    cwd: projectDirectory,
    // There is no service worker in development, so a lazily loaded chunk would be missing offline.
    env: { ...expoEnvironment, BROWSER: 'none', EXPO_NO_METRO_LAZY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => metro.kill());

  const bundlePath = /<script src="([^"]+)"/.exec(await waitForIndexPage(url, metro))?.[1];
  if (!bundlePath) throw new Error(`The index page at ${url} has no script`);
  // Metro prints a compilation error itself, and recovers when the file is corrected.
  await (await fetch(url + bundlePath)).arrayBuffer();
}
