import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{domain,server,scenarios,simulation,dev}/**/*.test.{ts,tsx}'],
    globalSetup: 'test/support/global-setup.ts',
    // No test mocks a module, so a worker loads the server once for all its files.
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
