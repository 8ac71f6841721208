import { officeSessions } from '@aco/server/auth/tables';
import { createLogger } from '@aco/server/create-logger';
import { addMilliseconds, DAY_MS } from '@aco/server/durations';
import { deleteExpiredData } from '@aco/server/jobs/delete-expired-data';
import { startJobs } from '@aco/server/jobs/start-jobs';
import { CURSOR_DAYS } from '@aco/server/pull/cursor';
import { tombstones } from '@aco/server/pull/tables';
import { expect, onTestFinished, test } from 'vitest';
import { createOfficeClient } from '../../support/office-client';
import { useSharedEnvironment } from '../../support/use-shared-environment';

const getEnvironment = useSharedEnvironment({ feeds: {} });

test('the cleanup deletes a tombstone only once no valid cursor can need it', async () => {
  const { context, company } = getEnvironment();
  const createTombstone = (ageDays: number) => ({
    companyId: company.id,
    record: 'items',
    row: { ageDays },
    deletedAt: addMilliseconds(new Date(), -ageDays * DAY_MS),
  });
  await context.db.insert(tombstones).values([CURSOR_DAYS, CURSOR_DAYS + 3].map(createTombstone));
  await deleteExpiredData(context);

  expect(await context.db.select().from(tombstones)).toMatchObject([{ row: { ageDays: CURSOR_DAYS } }]);
});

test('the cleanup deletes an expired office session', async () => {
  const { context, createUser } = getEnvironment();
  await createOfficeClient(await createUser('admin'));
  expect(await context.db.$count(officeSessions)).toBe(1);

  await deleteExpiredData({ ...context, now: () => addMilliseconds(new Date(), DAY_MS) });
  expect(await context.db.$count(officeSessions)).toBe(0);
});

test('a job that fails in a query is logged without the query’s parameters', async () => {
  const { context } = getEnvironment();
  const logLines: string[] = [];
  const jobs = await startJobs({ ...context, log: createLogger('error', { write: (line) => logLines.push(line) }) });
  await context.db.execute('alter table password_tokens rename to renamed_table');
  onTestFinished(async () => {
    await jobs.stop();
    await context.db.execute('alter table renamed_table rename to password_tokens');
  });
  await context.db.execute(`select graphile_worker.add_job('delete-expired-data')`);

  await expect.poll(() => logLines.join(), { timeout: 60_000 }).toContain('password_tokens');
  expect(logLines.join()).not.toContain('params:');
});
