import { expect, test } from 'vitest';
import { deleteNewCustomer } from '../../../app/src/core/customers/delete-new-customer';
import { takeBackOrder } from '../../../app/src/core/orders/take-back-order';
import { queueCustomer } from '../../support/customer-fixtures';
import { updateRows } from '../../support/feed-files';
import { getRelativeDay, sampleFeeds } from '../../support/sample-feeds';
import { useCompanyFactory } from '../../support/use-company-factory';
import { readOrder, readOrderList } from '../orders/order-fixtures';

const createCompany = useCompanyFactory();

test('an order whose upload always fails can be taken back', async () => {
  const { agent } = await createCompany();
  agent.controls.interceptor = async (path, forward) =>
    path === '/orders' ? new Response('<h1>Request too large</h1>', { status: 413 }) : forward();
  const id = await agent.submitOrder('C0042', [['VT-120', '3']]);
  await agent.sync();
  await takeBackOrder(agent.account, id);
  await agent.sync();

  expect(await readOrderList(agent)).toMatchObject([{ status: 'draft', totalNet: '24.00' }]);
});

test('an order says so when another device has deleted its new customer', async () => {
  const { agent, signIn } = await createCompany();
  const customerId = await queueCustomer(agent);
  await agent.sync();
  const otherDevice = await signIn('agent');
  const id = await agent.submitOrder(customerId, [['VT-120', '3']]);
  await deleteNewCustomer(otherDevice.account, customerId);
  await otherDevice.sync();
  await agent.sync();

  expect(await readOrder(agent, id)).toMatchObject({ status: 'sent', isCustomerRejected: true });
});

test('a clock that is reset while offline does not backdate an order', async () => {
  const dayBeforePull = getRelativeDay(0);
  const { agent } = await createCompany();
  agent.controls.clockSkewMs = Date.parse('2001-01-01') - Date.now();
  const id = await agent.submitOrder('C0042', [['VT-120', '3']]);

  expect([dayBeforePull, getRelativeDay(0)]).toContain((await readOrder(agent, id)).date);
});

test('of a customer who has moved away, an agent keeps only the orders that they wrote', async () => {
  const { agent, signIn, importFeeds } = await createCompany();
  const buyer = await signIn('customer');
  await buyer.submitOrder('C0042', [['VT-120', '1']]);
  await buyer.sync();
  const ownId = await agent.submitOrder('C0042', [['VT-120', '3']]);
  await agent.sync();
  expect(await readOrderList(agent)).toHaveLength(2);

  await importFeeds({ customers: updateRows(sampleFeeds.customers, { code: 'C0042' }, { agent_code: 'A2' }) });
  await agent.sync();
  expect(await readOrderList(agent)).toMatchObject([{ id: ownId }]);
});

test.each([
  ['agent', { agentCode: 'A2' }],
  ['customer', { customerCode: 'C0050' }],
] as const)("a first download that reuses another %s's cached pages has none of their rows", async (role, link) => {
  const { signIn } = await createCompany();
  await signIn(role);
  const secondDevice = await signIn(role, link);

  expect(JSON.stringify(await secondDevice.dumpMirror())).not.toContain('C0042');
});
