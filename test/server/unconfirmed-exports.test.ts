import { exportToDirectory } from '@aco/server/erp/export/export-to-directory';
import { stageWaiting } from '@aco/server/erp/export/export-steps';
import { expect, test } from 'vitest';
import { createOfficeClient } from '../support/office-client';
import { useApiCompanyFactory } from './orders/order-fixtures';

const createCompany = useApiCompanyFactory();
const PAGE_PATH = '/office/connections/unconfirmed';

/** The company exports to its directory, and has one order that was fetched over HTTP before. */
async function createUnacknowledgedOrder() {
  const tenant = await createCompany();
  const order = await tenant.agent.postOrder();
  await stageWaiting(tenant.context, tenant.company, 'http');
  return { ...tenant, order, office: await createOfficeClient(await tenant.createUser('admin')) };
}

test('the overview leads to an order that the previous channel never acknowledged', async () => {
  const { office, order } = await createUnacknowledgedOrder();

  expect(office.landingPage.html).toContain(PAGE_PATH);
  expect((await office.getPage(PAGE_PATH)).html).toContain(order.id);
});

test.each([
  ['requeued', 1],
  ['confirmed', 0],
])('once it is %s, the current channel exports it %i times', async (decision, expectedCount) => {
  const { context, company, createDirectory, office, order, getOrder } = await createUnacknowledgedOrder();
  await office.submitForm(`${PAGE_PATH}/${order.id}`, { decision });

  expect((await exportToDirectory(context, company, createDirectory())).orderCount).toBe(expectedCount);
  expect((await getOrder(order.id)).exportState).toBe('done');
});
