import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './support/find-chromium';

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
    launchOptions: { executablePath: findChromium(), args: [`--disable-features=${disabledFeatures.join()}`] },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    actionTimeout: 20_000,
    // Precaching the whole app in every test is slow. A test that reloads offline sets this to 'allow'.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
