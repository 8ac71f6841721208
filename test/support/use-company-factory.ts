import { afterAll, beforeAll } from 'vitest';
import type { Feeds } from './feed-files';
import { sampleFeeds } from './sample-feeds';
import { startTestEnvironment, type TestEnvironment } from './test-environment';

/**
 * Shares one server among the tests of a Vitest file, which is faster than a database for each.
 * The returned function adds a company with its own data and a signed-in agent A1.
 */
export function useCompanyFactory() {
  let environment: TestEnvironment;
  let companyCount = 0;
  beforeAll(async () => {
    environment = await startTestEnvironment({ feeds: {} });
  });
  afterAll(() => environment.stop());

  return async (feeds: Feeds = sampleFeeds) => {
    companyCount += 1;
    const company = await environment.createCompany(`company${companyCount}`, 'Acme Srl', feeds);
    return { ...company, context: environment.context, agent: await company.signIn('agent') };
  };
}
