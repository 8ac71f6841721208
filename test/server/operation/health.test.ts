import { createLogger } from '@aco/server/create-logger';
import pg from 'pg';
import { expect, test } from 'vitest';
import { databaseUrl } from '../../../dev/local-postgres';
import { useSharedEnvironment } from '../../support/use-shared-environment';

const logLines: string[] = [];
const log = createLogger('error', { write: (line) => logLines.push(line) });
const getEnvironment = useSharedEnvironment({ context: { log } });

const getHealthStatus = async () => (await getEnvironment().server.inject('/health')).statusCode;

/** Ends every connection to the test's database and refuses new ones until `work` has finished. */
async function runDuringOutage<Result>(work: () => Promise<Result>): Promise<Result> {
  const databaseName = new URL(getEnvironment().databaseUrl).pathname.slice(1);
  const client = new pg.Client(databaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(`alter database ${databaseName} allow_connections false`);
    await client.query('select pg_terminate_backend(pid, 60000) from pg_stat_activity where datname = $1', [
      databaseName,
    ]);
    return await work();
  } finally {
    await client.query(`alter database ${databaseName} allow_connections true`);
    await client.end();
  }
}

test('the health check answers 503 while the database is down', async () => {
  expect(await runDuringOutage(getHealthStatus)).toBe(503);
});

test('the health check answers 200 again after an outage, without a restart', async () => {
  await runDuringOutage(getHealthStatus);
  expect(await getHealthStatus()).toBe(200);
});

test('a failed health check logs no warning when the log level is error', async () => {
  await runDuringOutage(getHealthStatus);
  expect(logLines).toEqual([]);
});

test('the health check answers 503 if the database does not answer', async () => {
  const status = await getEnvironment().context.db.transaction(async (transaction) => {
    await transaction.execute('lock table installation');
    return getHealthStatus();
  });
  expect(status).toBe(503);
});
