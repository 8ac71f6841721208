import { randomBytes } from 'node:crypto';
import { dropDatabase, listDatabases } from '../../dev/local-postgres';

/** Runs once before a Vitest or Playwright run, and returns the teardown that drops the run's databases. */
export default async function setUpTestRun() {
  const prefix = `aco_test_${randomBytes(4).toString('hex')}_`;
  process.env.TEST_DATABASE_PREFIX = prefix;
  // Fails once, with instructions, if PostgreSQL cannot be reached.
  await listDatabases(prefix);

  return async () => {
    for (const name of await listDatabases(prefix)) await dropDatabase(name);
  };
}
