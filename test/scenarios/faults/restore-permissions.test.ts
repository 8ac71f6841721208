import { headers } from '@aco/domain/protocol/endpoint';
import { users } from '@aco/server/auth/tables';
import { orders } from '@aco/server/db/tables';
import { installation } from '@aco/server/pull/tables';
import { declareRestore } from '@aco/server/restore/detect-restore';
import { eq, sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildOrderBody, createApiClient } from '../../support/api-client';
import { queueCustomer } from '../../support/customer-fixtures';
import { updateRows } from '../../support/feed-files';
import { sampleFeeds } from '../../support/sample-feeds';
import { readOrder } from '../orders/order-fixtures';
import { sendOrder, useRestorableCompanyFactory } from './restore-fixture';

const createCompany = useRestorableCompanyFactory();
type Fixture = Awaited<ReturnType<typeof createCompany>>;

describe("after a restore, agent A1's order for agent A2's customer", () => {
  let fixture: Fixture;
  let client: Awaited<ReturnType<typeof createApiClient>>;
  beforeAll(async () => {
    fixture = await createCompany();
    await declareRestore(fixture.context);
    client = await createApiClient(fixture.agent.user);
  });

  const buildForeignOrder = (changes = {}) => buildOrderBody({}, { customerCode: 'C0050', ...changes });
  const offerAgain = (body: object, receipt = '') =>
    client.post('/orders', body, { [headers.firstTriedIn]: 'earlier', [headers.orderReceipt]: receipt });
  const deleteOrder = (id: string) => fixture.context.db.delete(orders).where(eq(orders.id, id));

  test('is refused and not stored', async () => {
    const body = buildForeignOrder();

    expect((await offerAgain(body)).status).toBe(404);
    expect(await fixture.context.db.$count(orders, eq(orders.id, body.id))).toBe(0);
  });

  test('gets the same answer as an order for an unknown code', async () => {
    const unknownResponse = await offerAgain(buildForeignOrder({ customerCode: 'C9999' }));

    expect(await offerAgain(buildForeignOrder())).toEqual(unknownResponse);
  });

  test('is refused with the receipt of a lost order that had the same id', async () => {
    const { id, receipt } = await client.postOrder();
    await deleteOrder(id);

    expect((await offerAgain(buildForeignOrder({ id }), receipt)).status).toBe(404);
  });

  test("is refused with another user's receipt for the same content", async () => {
    const manager = await createApiClient(await fixture.createUser('manager'));
    const body = buildForeignOrder();
    const { receipt } = (await manager.post('/orders', body)).body;
    await deleteOrder(body.id);

    expect((await offerAgain(body, receipt)).status).toBe(404);
  });

  test('is refused with the receipt of an id that was cancelled before the order arrived', async () => {
    const body = buildForeignOrder();
    await client.post('/orders/take-back', { id: body.id });
    const { receipt } = (await client.post('/orders', body)).body;
    await deleteOrder(body.id);

    expect((await offerAgain(body, receipt)).status).toBe(404);
  });

  test('gets a final refusal once 14 days have passed', async () => {
    await fixture.context.db.update(installation).set({ restoredAt: sql`now() - interval '15 days'` });
    const body = buildForeignOrder();

    expect(await offerAgain(body)).toMatchObject({ status: 404, body: { id: body.id } });
  });
});

test("an order for a pending customer is accepted on its receipt when a restore undoes its author's promotion", async () => {
  const { agent, context, createUser } = await createCompany();
  const newCustomerId = await queueCustomer(agent);
  await agent.sync();
  const author = await createUser('manager');
  const client = await createApiClient(author);
  const body = buildOrderBody({}, { customerCode: '', newCustomerId });
  const { receipt } = (await client.post('/orders', body)).body;
  await context.db.delete(orders).where(eq(orders.id, body.id));
  await context.db.update(users).set({ role: 'agent', agentCode: 'A2' }).where(eq(users.id, author.id));

  expect((await client.post('/orders', body, { [headers.orderReceipt]: receipt })).status).toBe(200);
});

describe('an order without a receipt, for a customer assigned after the backup', () => {
  const ids: Record<string, string> = {};
  const statusesBeforeImport: string[] = [];
  let fixture: Fixture;

  beforeAll(async () => {
    fixture = await createCompany();
    const { agent, erp, importFeeds } = fixture;
    const customers = updateRows(sampleFeeds.customers, { code: 'C0050' }, { agent_code: 'A1' });
    await fixture.createBackup();
    await importFeeds({ customers });
    await agent.sync();
    agent.dropNextResponse('/orders');
    ids.exported = await sendOrder(agent, 'C0050');
    await erp.receiveOrderIds();
    ids.neverUploaded = await agent.submitOrder('C0050', [['VT-120', '1']]);

    await fixture.restoreDatabase();
    await agent.sync();
    for (const id of Object.values(ids)) statusesBeforeImport.push((await readOrder(agent, id)).status);
    await importFeeds({ customers });
    await agent.sync();
  });

  test('stays queued until an import assigns the customer again', () => {
    expect(statusesBeforeImport).toEqual(['queued', 'queued']);
  });

  test.each(['exported', 'neverUploaded'])('then reaches the server (%s)', async (name) => {
    expect(await fixture.context.db.$count(orders, eq(orders.id, ids[name]))).toBe(1);
  });

  test('is not exported twice', async () => {
    expect((await fixture.erp.receiveOrderIds()).filter((id) => id === ids.exported)).toHaveLength(1);
  });
});
