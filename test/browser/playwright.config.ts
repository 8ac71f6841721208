import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './support/find-chromium';
import { cameraVideoPath } from './support/set-up-camera';

// Chromium reads only the last --disable-features switch, so this list replaces Playwright's own.
const disabledFeatures = [
  // Extra renderers that cost over a second of CPU time in every new context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // Delayed input, redirects and background requests.
  'PaintHolding',
  'DestroyProfileOnBrowserClose',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'HttpsUpgrades',
  'MediaRouter',
  'OptimizationHints',
  'NetworkTimeServiceQuerying',
  'AimEnabled',
  'PreconnectToSearch',
];

// A test's page lives for seconds, so V8's optimizing compilers and GC threads cost more CPU time than they save.
const v8Flags = ['--max-opt=1', '--no-wasm-tier-up', '--no-wasm-dynamic-tiering', '--single-threaded-gc'];

export default defineConfig({
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: ['../support/global-setup.ts', './support/build-app.ts', './support/set-up-camera.ts'],
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 3),
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: [
        `--disable-features=${disabledFeatures.join()}`,
        `--js-flags=${v8Flags.join(' ')}`,
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${cameraVideoPath}`,
      ],
    },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    actionTimeout: 20_000,
    // Precaching the whole app in every test is slow. A test that reloads offline sets this to 'allow'.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
