import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/tryton/*.test.ts'],
    globalSetup: 'test/tryton/support/global-setup.ts',
    // All tests share one Tryton database.
    fileParallelism: false,
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
});
