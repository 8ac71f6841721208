import { onTestFinished } from 'vitest';
import { startTestEnvironment, type TestEnvironmentOptions } from './test-environment';

/** Starts an environment that is stopped when the current Vitest test finishes. */
export async function useTestEnvironment(options?: TestEnvironmentOptions) {
  const environment = await startTestEnvironment(options);
  onTestFinished(environment.stop);
  return environment;
}
