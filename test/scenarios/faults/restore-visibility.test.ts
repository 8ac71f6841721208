import { headers } from '@aco/domain/protocol/endpoint';
import { customers } from '@aco/server/db/tables';
import { PROVISIONAL_SOURCE } from '@aco/server/erp/import/connector';
import { declareRestore } from '@aco/server/restore/detect-restore';
import { and, eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { orders } from '../../../app/src/core/db/tables';
import { buildOrderBody, createApiClient } from '../../support/api-client';
import { updateRows } from '../../support/feed-files';
import { sampleFeeds } from '../../support/sample-feeds';
import { readOrder } from '../orders/order-fixtures';
import { useRestorableCompanyFactory } from './restore-fixture';

const createCompany = useRestorableCompanyFactory();

/** Agent A2's customer C0050 is blocked, over its credit limit, and has a reserved price for TE-100. */
const customerChanges = { vat_number: 'IT00743110157', credit_limit: '1', blocked: 'yes', vat_rate: '4' };

async function createRestoredCompany() {
  const fixture = await createCompany();
  const { agent, context, importFeeds } = fixture;
  await importFeeds({ customers: updateRows(sampleFeeds.customers, { code: 'C0050' }, customerChanges) });
  await declareRestore(context);
  const client = await createApiClient(agent.user);

  /** Posts an order as agent A1, claiming that it was first tried before the restore. */
  async function postEarlierOrder(customerCode: string) {
    const body = buildOrderBody({ itemCode: 'TE-100' }, { customerCode, customerName: 'Typed name', number: 'N-1' });
    const response = await client.post('/orders', body, { [headers.firstTriedIn]: 'earlier' });
    expect(response.status).toBe(200);
    return response.body;
  }

  return { ...fixture, postEarlierOrder };
}

test("the reply for another agent's customer equals the reply for an unknown code", async () => {
  const { postEarlierOrder } = await createRestoredCompany();
  const existingReply = await postEarlierOrder('C0050');
  const unknownReply = await postEarlierOrder('C9999');

  expect(existingReply).toEqual({ ...unknownReply, id: existingReply.id });
});

test("the pulled order for another agent's customer equals the one for an unknown code", async () => {
  const { agent, postEarlierOrder } = await createRestoredCompany();
  await postEarlierOrder('C0050');
  await postEarlierOrder('C9999');
  await agent.sync();

  const pulledOrders = await agent.read((db) => db.select().from(orders));
  const contents = pulledOrders.map(({ id, customerCode, receivedAt, ...content }) => content);
  expect(contents).toEqual([contents[0], contents[0]]);
});

test.each([
  ['keeps its code if the customer belongs to another agent', 'A2', 'C0050'],
  ["gets the ERP code if the customer is now its agent's", 'A1', 'E0050'],
])('when a provisional customer is merged, such an order %s', async (_description, agentCode, expectedCode) => {
  const { agent, company, context, importFeeds, postEarlierOrder } = await createRestoredCompany();
  await context.db
    .update(customers)
    .set({ source: PROVISIONAL_SOURCE })
    .where(and(eq(customers.companyId, company.id), eq(customers.code, 'C0050')));
  const { id } = await postEarlierOrder('C0050');

  const erpCustomer = { ...customerChanges, code: 'E0050', agent_code: agentCode };
  await importFeeds({ customers: updateRows(sampleFeeds.customers, { code: 'C0050' }, erpCustomer) });
  await agent.sync();

  expect(await readOrder(agent, id)).toMatchObject({ customerCode: expectedCode });
});
