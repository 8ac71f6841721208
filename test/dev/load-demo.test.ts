import { orders, salesLines } from '@aco/server/db/tables';
import { expect, test } from 'vitest';
import * as mirror from '../../app/src/core/db/tables';
import { loadDemo } from '../../dev/demo/load-demo';
import { useTestEnvironment } from '../support/use-test-environment';

const size = { itemCount: 50, customerCount: 6, includeMedia: false };

test('the demo agent signs in and receives a demo order', async () => {
  const { context, serverUrl, createDevice } = await useTestEnvironment({ feeds: {} });
  const { accounts } = await loadDemo(context, size);
  const { email, password } = accounts.find(({ role }) => role === 'agent');

  const device = createDevice();
  await device.signIn({ serverUrl, email, password });
  await device.sync();

  expect(await device.read((db) => db.select().from(mirror.orders))).toMatchObject([
    { number: 'DEMO-1', status: 'accepted' },
  ]);
});

test('loading on a later day extends the history and repeats no order', async () => {
  const { context } = await useTestEnvironment({ feeds: {} });
  async function loadAndCount(day) {
    await loadDemo({ ...context, now: () => new Date(day) }, size);
    return { salesLineCount: await context.db.$count(salesLines), orderCount: await context.db.$count(orders) };
  }

  const first = await loadAndCount('2027-01-08');
  const second = await loadAndCount('2027-04-20');

  expect(second.salesLineCount).toBeGreaterThan(first.salesLineCount);
  expect(second.orderCount).toBe(first.orderCount);
});
