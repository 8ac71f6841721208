import { newCustomers } from '@aco/server/db/tables';
import { declareRestore } from '@aco/server/restore/detect-restore';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { findUncodedCustomer } from '../../../app/src/core/customers/uncoded-customers';
import { sendDecision } from '../../../app/src/core/orders/decide-order';
import { countHeldOrders } from '../../../app/src/core/orders/list-orders';
import { createApiClient } from '../../support/api-client';
import { queueCustomer } from '../../support/customer-fixtures';
import { createOfficeClient } from '../../support/office-client';
import { readOrder } from '../orders/order-fixtures';
import { sendOrder, useRestorableCompanyFactory } from './restore-fixture';

const createRestorableCompany = useRestorableCompanyFactory();

async function createCompany() {
  const fixture = await createRestorableCompany();
  const office = await createOfficeClient(await fixture.createUser('admin'));
  return { ...fixture, office, manager: await fixture.signIn('manager') };
}

describe('an order held by a restore', () => {
  let fixture: Awaited<ReturnType<typeof createCompany>>;
  const orderIds: Record<string, string> = {};

  beforeAll(async () => {
    fixture = await createCompany();
    for (const name of ['approve', 'reject', 'forOffice']) orderIds[name] = await sendOrder(fixture.agent);
    await declareRestore(fixture.context);
    await fixture.manager.sync();
  });

  test("is not in a manager's approval count", async () => {
    expect(await fixture.manager.read(countHeldOrders)).toBe(0);
  });

  test.each(['approve', 'reject'] as const)("refuses a manager's decision to %s", async (decision) => {
    expect(await sendDecision(fixture.manager.account, { id: orderIds[decision], decision })).toBe('held-for-office');
  });

  test('is exported when the office approves it', async () => {
    await fixture.office.submitForm(`/office/orders/${orderIds.forOffice}/approve`);

    expect(await fixture.erp.receiveOrderIds()).toEqual([orderIds.forOffice]);
  });
});

describe('after a restore of the database to before a rejection', () => {
  let fixture: Awaited<ReturnType<typeof createCompany>>;
  const ids: Record<string, string> = {};
  const rejection = { status: 'rejected', reason: 'Entered twice' };

  beforeAll(async () => {
    fixture = await createCompany();
    const { agent, manager, office } = fixture;
    ids.inBackup = await sendOrder(agent);
    ids.inDryRun = await sendOrder(agent);
    ids.belowFloor = (await (await createApiClient(agent.user)).postOrder({ unitPrice: '7.00' })).id;
    await fixture.createBackup();

    ids.customer = await queueCustomer(agent);
    ids.sentLater = await sendOrder(agent);
    for (const id of [ids.inBackup, ids.sentLater]) {
      await office.submitForm(`/office/orders/${id}/answer`, { ...rejection, wasExported: 'false' });
    }
    await office.submitForm(`/office/customers/${ids.customer}`, rejection);
    await sendDecision(manager.account, { id: ids.belowFloor, decision: 'reject', reason: rejection.reason });
    await fixture.importFeeds({ order_replies: [{ order_id: ids.inDryRun, ...rejection }] }, { dryRun: true });

    await fixture.restoreDatabase();
    await agent.sync();
  });

  test.each([
    ['that was waiting in the backup', 'inBackup'],
    ['sent after the backup', 'sentLater'],
    ['that a manager rejected', 'belowFloor'],
  ])('an order %s stays rejected', async (_description, name) => {
    expect(await readOrder(fixture.agent, ids[name])).toMatchObject({ status: 'rejected', error: rejection.reason });
  });

  test('a new customer stays rejected', async () => {
    expect(await fixture.agent.read((db) => findUncodedCustomer(db, ids.customer))).toMatchObject(rejection);
  });

  test('a rejection in a dry run has no effect', async () => {
    expect(await readOrder(fixture.agent, ids.inDryRun)).toMatchObject({ status: 'sent' });
  });
});

test('the export restores the rejection of a new customer after an undetected restore', async () => {
  const { agent, office, erp, context } = await createCompany();
  const id = await queueCustomer(agent);
  await agent.sync();
  const selectCustomer = () => context.db.select().from(newCustomers).where(eq(newCustomers.id, id));
  const [rowInSnapshot] = await selectCustomer();
  const rejection = { status: 'rejected', reason: 'Entered twice' };
  await office.submitForm(`/office/customers/${id}`, rejection);
  await context.db.update(newCustomers).set(rowInSnapshot).where(eq(newCustomers.id, id));

  expect(await erp.receiveCustomers()).toEqual([]);
  expect(await selectCustomer()).toMatchObject([rejection]);
});
