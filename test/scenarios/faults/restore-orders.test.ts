import { items, orders } from '@aco/server/db/tables';
import { declareRestore } from '@aco/server/restore/detect-restore';
import { eq, sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { takeBackOrder } from '../../../app/src/core/orders/take-back-order';
import { updateRows } from '../../support/feed-files';
import { sampleFeeds } from '../../support/sample-feeds';
import { readOrder, readOrderList } from '../orders/order-fixtures';
import { sendOrder, useRestorableCompanyFactory } from './restore-fixture';

const createCompany = useRestorableCompanyFactory();

/** Makes one order of each kind around a backup, restores it, and lets every device sync again. */
async function runRestoreScenario(restore: 'restoreDatabase' | 'restoreEverything') {
  const fixture = await createCompany();
  const { agent, context, company, erp, signIn, createUser, importFeeds } = fixture;
  const waitingInBackup = await sendOrder(agent);
  const takenBack = await sendOrder(agent, 'C0043');
  await fixture.createBackup();

  await takeBackOrder(agent.account, takenBack);
  await importFeeds({ customers: updateRows(sampleFeeds.customers, { code: 'C0050' }, { agent_code: 'A1' }) });
  const sentLater = await sendOrder(agent);
  const forMovedCustomer = await sendOrder(agent, 'C0050');
  const takenBackTooLate = await sendOrder(agent);
  const newUser = await signIn('agent');
  const ofNewUser = await sendOrder(newUser);
  const queuedByNewUser = await newUser.submitOrder('C0042', [['VT-120', '1']]);
  const exportedIds = await erp.receiveOrderIds();

  await fixture[restore]();
  await takeBackOrder(agent.account, takenBackTooLate);
  await agent.sync();
  await newUser.signIn(await createUser('agent', { email: newUser.user.email }));
  await newUser.sync();

  const rows = await context.db.select().from(orders).where(eq(orders.companyId, company.id));
  return {
    agent,
    ids: { waitingInBackup, takenBack, sentLater, forMovedCustomer, takenBackTooLate, ofNewUser, queuedByNewUser },
    exportedIds,
    storedOrders: Object.fromEntries(rows.map((order) => [order.id, order])),
    erpOrders: await erp.receiveOrders(),
  };
}

describe.each([
  ['the database', 'restoreDatabase', { held: false, exportState: 'done' }],
  ['the database and the data directory', 'restoreEverything', { held: true, exportState: 'waiting' }],
] as const)('after a restore of %s', (_scope, restore, expectedState) => {
  let scenario: Awaited<ReturnType<typeof runRestoreScenario>>;
  beforeAll(async () => {
    scenario = await runRestoreScenario(restore);
  });

  test.each([
    ['that was waiting in the backup', 'waitingInBackup'],
    ['sent after the backup', 'sentLater'],
    ['for a customer assigned after the backup', 'forMovedCustomer'],
    ['of a user created after the backup', 'ofNewUser'],
  ])('the server has an exported order %s', (_description, name) => {
    expect(scenario.storedOrders[scenario.ids[name]]).toMatchObject({ status: 'sent', ...expectedState });
  });

  test('the ERP receives only the order that it did not have', () => {
    const { erpOrders, exportedIds, ids } = scenario;
    expect(erpOrders.map((order) => order.order_id)).toEqual([...exportedIds, ids.queuedByNewUser]);
  });

  test('no export number is used twice', () => {
    expect(new Set(scenario.erpOrders.map((order) => order.export_number)).size).toBe(6);
  });

  test('an order that was taken back stays cancelled', () => {
    expect(scenario.storedOrders[scenario.ids.takenBack].status).toBe('cancelled');
  });

  test('an exported order cannot be taken back by a device that has not noticed the restore', async () => {
    expect(await readOrderList(scenario.agent, { status: 'draft', customerRef: 'C0042' })).toEqual([]);
  });
});

test("the ERP's reply releases an order held by a restore, without exporting it", async () => {
  const { agent, context, erp } = await createCompany();
  const id = await sendOrder(agent);
  await declareRestore(context);
  await erp.acceptOrder(id);
  await agent.sync();

  expect(await readOrder(agent, id)).toMatchObject({ status: 'accepted', held: false });
  expect(await erp.receiveOrderIds()).toEqual([]);
});

test('rows restored from a cluster with higher transaction ids still reach devices', async () => {
  const { agent, context } = await createCompany();
  await context.db.update(items).set({ xid: sql`xid + 1000000000` });
  await declareRestore(context);
  await agent.sync();

  expect((await agent.dumpMirror()).items).toHaveLength(sampleFeeds.items.length);
});
