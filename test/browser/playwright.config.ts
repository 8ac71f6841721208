import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

function findChromium(): string {
  const script = 'command -v chromium || command -v chromium-browser || true';
  const path = process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', script], { encoding: 'utf8' }).trim();
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return path;
}

export default defineConfig({
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: ['../support/global-setup.ts', './support/build-app.ts'],
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 3),
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    actionTimeout: 20_000,
    // Precaching the whole app in every test is slow. A test that reloads offline sets this to 'allow'.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
