import { execFile } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { items, orders } from '@aco/server/db/tables';
import { declareRestore, detectRestore } from '@aco/server/restore/detect-restore';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { queueCustomer } from '../support/customer-fixtures';
import { sampleFeeds } from '../support/sample-feeds';
import { useSharedEnvironment } from '../support/use-shared-environment';

const runCommand = promisify(execFile);
const getEnvironment = useSharedEnvironment({ feeds: {} });
let companyCount = 0;

async function createCompany() {
  companyCount += 1;
  const { context, databaseUrl, createDirectory, createCompany } = getEnvironment();
  const fixture = await createCompany(`company${companyCount}`, 'Acme Srl', sampleFeeds);
  const agent = await fixture.signIn('agent');
  const backupDirectory = createDirectory();
  const dumpPath = join(createDirectory(), 'database.dump');

  return {
    ...fixture,
    agent,
    async sendOrder() {
      const id = await agent.submitOrder('C0042', [['VT-120', '3']]);
      await agent.sync();
      return id;
    },
    listOrders: () =>
      context.db
        .select()
        .from(orders)
        .where(sql`company_id = ${fixture.company.id}`),
    async createBackup() {
      await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseUrl]);
      cpSync(context.dataDir, backupDirectory, { recursive: true });
    },
    restoreDataDirectory() {
      rmSync(context.dataDir, { recursive: true });
      cpSync(backupDirectory, context.dataDir, { recursive: true });
    },
    async restoreDatabase() {
      await runCommand('pg_restore', ['--clean', '--single-transaction', `--dbname=${databaseUrl}`, dumpPath]);
      await detectRestore(context);
    },
  };
}

test('an order and a customer exported after the backup are on the server once and at the ERP once', async () => {
  const { agent, erp, sendOrder, listOrders, createBackup, restoreDatabase } = await createCompany();
  await createBackup();
  await queueCustomer(agent);
  const id = await sendOrder();
  await erp.receiveOrders();

  await restoreDatabase();
  await agent.sync();
  expect(await listOrders()).toMatchObject([{ id, held: false, exportState: 'done', exportNumber: 1 }]);
  expect(await erp.receiveOrderIds()).toEqual([id]);
  expect(await erp.receiveCustomers()).toHaveLength(1);
});

test('orders that were waiting in the backup take the outcome that the journal records', async () => {
  const { erp, createUser, sendOrder, createBackup, restoreDatabase } = await createCompany();
  const client = await createApiClient(await createUser('agent'));
  const exportedId = await sendOrder();
  const { id: cancelledId } = await client.postOrder();
  await createBackup();
  await client.post('/orders/take-back', { id: cancelledId });
  await erp.receiveOrders();

  await restoreDatabase();
  expect(await erp.receiveOrderIds()).toEqual([exportedId]);
  expect((await client.postOrder({}, { id: cancelledId })).status).toBe('cancelled');
});

test('with the data directory restored too, a re-offered order is held and its export number is not reused', async () => {
  const { agent, erp, sendOrder, listOrders, createBackup, restoreDataDirectory, restoreDatabase } =
    await createCompany();
  await createBackup();
  const oldId = await sendOrder();
  await erp.receiveOrders();

  restoreDataDirectory();
  await restoreDatabase();
  await agent.sync();
  expect(await listOrders()).toMatchObject([{ id: oldId, held: true, holds: [{ code: 'server-restored' }] }]);

  const newId = await sendOrder();
  const [oldOrder, ...laterOrders] = await erp.receiveOrders();
  expect(laterOrders).toMatchObject([{ order_id: newId }]);
  expect(laterOrders[0].export_number).toBeGreaterThan(oldOrder.export_number);
});

test("the ERP's reply releases an order held by a restore, without exporting it", async () => {
  const { erp, sendOrder, listOrders } = await createCompany();
  const id = await sendOrder();
  await declareRestore(getEnvironment().context);
  await erp.acceptOrder(id);
  expect(await listOrders()).toMatchObject([{ status: 'accepted', held: false }]);
  expect(await erp.receiveOrderIds()).toEqual([]);
});

test('rows restored from a cluster with higher transaction ids still reach devices', async () => {
  const { agent } = await createCompany();
  const { context } = getEnvironment();
  await context.db.update(items).set({ xid: sql`xid + 1000000000` });
  await declareRestore(context);
  await agent.sync();
  expect((await agent.dumpMirror()).items).toHaveLength(sampleFeeds.items.length);
});
