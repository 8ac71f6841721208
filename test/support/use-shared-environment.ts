import { afterAll, beforeAll } from 'vitest';
import { startTestEnvironment, type TestEnvironment, type TestEnvironmentOptions } from './test-environment';

/** Starts one environment for all the tests of a Vitest file, and returns its getter. */
export function useSharedEnvironment(options?: TestEnvironmentOptions): () => TestEnvironment {
  let environment: TestEnvironment;
  beforeAll(async () => {
    environment = await startTestEnvironment(options);
  });
  afterAll(() => environment.stop());
  return () => environment;
}
